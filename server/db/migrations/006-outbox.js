import { runAll } from './steps.js';

/**
 * Adds the outbox of pushes, and lets intake find each store's waiting rows by themselves.
 * A push has no foreign key to its session, or a sign-out could fail the command that writes it.
 * @type {import('../migrate.js').Migration}
 */
export const outbox = (db, { types: { id, time, whole }, serialKey, tableOptions }) =>
  runAll(db, [
    `alter table devices add column platform text not null default 'android'`,
    `create table pushes (
      seq ${serialKey},
      session_id text not null,
      kind text not null,
      subject_id ${id} not null,
      created_at ${time} not null,
      attempts ${whole} not null default 0,
      held_until ${time}
    ) ${tableOptions}`,
    `create index pushes_by_session on pushes (session_id, seq)`,

    `drop index orders_waiting`,
    `create index orders_waiting on orders (store_id, created_at) where number is null and set_aside_reason is null`,
    `drop index customers_waiting`,
    `create index customers_waiting on customers (store_id, created_at) where name_key is null`,
  ]);
