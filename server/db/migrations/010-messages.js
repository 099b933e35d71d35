import { runAll } from './steps.js';

/**
 * Adds chat. A message has no foreign key and few constraints, so that a bad one from the channel is set aside with its
 * cause, and does not undo the transaction that holds good ones.
 * @type {import('../migrate.js').Migration}
 */
export const messages = (db, { types: { id, time, whole }, serialKey, now, checkedId, tableOptions }) =>
  runAll(db, [
    `create table messages (
      entry ${serialKey},
      id ${checkedId} not null unique,
      store_id ${id} not null,
      customer_id ${id},
      seq ${whole},
      sender text,
      sent_at ${time} not null default ${now},
      read_at ${time},
      known_read_at ${time},
      taken_in_at ${time},
      set_aside_reason text,
      text text,
      constraint server_gives_the_seq check ((seq is null) = (taken_in_at is null))
    ) ${tableOptions}`,
    `create unique index messages_by_seq on messages (store_id, seq) where seq is not null`,
    `create index messages_by_customer on messages (customer_id, store_id, seq)`,
    `create index messages_waiting on messages (store_id, entry) where seq is null and set_aside_reason is null`,
    `create index messages_newly_read on messages (store_id, entry)
      where sender = 'store' and taken_in_at is not null and read_at is not null and known_read_at is null`,

    `create table conversations (
      store_id ${id} not null,
      customer_id ${id} not null,
      last_message_id ${id} not null,
      last_seq ${whole} not null,
      read_seq ${whole} not null default 0,
      unread_count ${whole} not null check (unread_count >= 0),
      primary key (customer_id, store_id),
      foreign key (customer_id, store_id) references customers (id, store_id)
    ) ${tableOptions}`,
    `create index conversations_by_latest on conversations (store_id, last_seq)`,

    `create table inboxes (
      store_id ${id} primary key references stores (id),
      last_seq ${whole} not null default 0,
      unread_count ${whole} not null default 0 check (unread_count >= 0)
    ) ${tableOptions}`,

    // Without `source` in its key, SQLite would prefer the index of all of a customer's orders.
    `create index orders_online on orders (customer_id, store_id, source, number)
      where source = 'online' and number is not null`,
  ]);
