import { addColumns, runAll } from './steps.js';

const OPEN = `number is not null and brought_back = false
  and status in ('new', 'accepted', 'preparing', 'ready', 'out_for_delivery')`;
/** A counter sale names the owner as its courier. It is a pickup, so it costs the couriers' indexes nothing. */
const CARRIED = `fulfilment = 'delivery' and courier_id is not null`;

/**
 * Adds couriers with their invites and cash, and how and when an order closed.
 * A stored order has not changed since it closed, so it closed at its last change.
 * @type {import('../migrate.js').Migration}
 */
export const couriers = (db, { types: { id, time, whole, flag }, serialKey, tableOptions }) =>
  runAll(db, [
    ...addColumns('profiles', ['phone text', `is_courier ${flag} not null default false`]),

    `create table invites (
      store_id ${id} primary key references stores (id),
      code text not null unique,
      expires_at ${time} not null
    ) ${tableOptions}`,

    `create table courier_links (
      seq ${serialKey},
      store_id ${id} not null references stores (id),
      courier_id ${id} not null references profiles (id),
      active ${flag} not null,
      cash_held ${whole} not null default 0 check (cash_held >= 0),
      unique (courier_id, store_id)
    ) ${tableOptions}`,
    `create index courier_links_by_store on courier_links (store_id, seq)`,

    `create table settlements (
      seq ${serialKey},
      store_id ${id} not null,
      courier_id ${id} not null,
      received ${whole} not null check (received >= 0),
      written_off ${whole} not null check (written_off >= 0),
      at ${time} not null,
      foreign key (courier_id, store_id) references courier_links (courier_id, store_id)
    ) ${tableOptions}`,
    `create index settlements_by_time on settlements (store_id, at)`,

    `drop index orders_open`,
    `drop index orders_by_status`,
    ...addColumns('orders', [
      'failure_reason text',
      `brought_back ${flag} not null default false`,
      `closed_at ${time}`,
    ]),
    `update orders set closed_at = updated_at where status in ('delivered', 'rejected', 'cancelled')`,

    `create index orders_open on orders (store_id, number) where ${OPEN}`,
    `create index orders_by_status on orders (store_id, status, number)
      where number is not null and brought_back = false`,
    `create index orders_cancelled on orders (store_id, number)
      where number is not null and (status = 'cancelled' or brought_back = true)`,
    `create index orders_by_customer on orders (customer_id, store_id, number)
      where number is not null and customer_id is not null`,
    `create index deliveries_open on orders (courier_id, store_id) where ${CARRIED} and ${OPEN}`,
    `create index deliveries_closed on orders (courier_id, closed_at, id) where ${CARRIED} and closed_at is not null`,
  ]);
