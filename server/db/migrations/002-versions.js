import { runAll } from './steps.js';

/**
 * Adds versions, and the indexes that find a store's open orders and an order's movements.
 * @type {import('../migrate.js').Migration}
 */
export const versions = (db, { types: { whole } }) =>
  runAll(db, [
    ...['stores', 'products', 'orders'].map(
      (table) => `alter table ${table} add column version ${whole} not null default 1`,
    ),
    `create index orders_open on orders (store_id, number)
      where number is not null and status in ('new', 'accepted', 'preparing', 'ready', 'out_for_delivery')`,
    `create index stock_movements_by_order on stock_movements (order_id) where order_id is not null`,
  ]);
