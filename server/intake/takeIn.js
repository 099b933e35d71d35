import groupBy from 'lodash/groupBy.js';
import { LIMITS } from '../../utils/limits.js';
import { ShopWriter } from '../db/shop.js';
import { itemColumns, totalColumns } from '../orders/placing.js';
import { readShelf } from '../stock/shelf.js';
import { takeOrderNumbers } from '../stores/stores.js';
import { timeNow } from '../time.js';
import { judgeOrder } from './judge.js';

/** @import { Transaction } from '../db/database.js' */
/** @import { Db } from '../db/tables.js' */

/** @typedef {{ takenIn: string[], setAside: { orderId: string, reason: string }[] }} Outcome */

/** @param {Db} db */
export const waitingOrders = (db) =>
  db.selectFrom('orders').where('number', 'is', null).where('set_aside_reason', 'is', null);

/** Locks the orders that no other server has, or is busy with. @param {Db} db @param {string[]} ids */
async function claim(db, ids) {
  const rows = await waitingOrders(db)
    .select(['id', 'customer_id as customerId', 'fulfilment', 'payment_method as paymentMethod'])
    .select(['address', 'notes', 'created_at as createdAt'])
    .select((eb) =>
      eb
        .selectFrom('customers')
        .select('customers.id')
        .whereRef('customers.id', '=', 'customer_id')
        .whereRef('customers.store_id', '=', 'orders.store_id')
        .as('ownCustomerId'),
    )
    .where('id', 'in', ids)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

/** @param {Db} db @param {string[]} orderIds */
async function readLines(db, orderIds) {
  const rows = await db
    .selectFrom('order_items')
    .select([
      'seq',
      'order_id',
      'product_id as productId',
      'qty',
      'unit_price as unitPrice',
      'line_discount as lineDiscount',
    ])
    .where('order_id', 'in', orderIds)
    .orderBy('seq')
    .execute();
  const byOrder = groupBy(rows, 'order_id');
  // One line past the limit is enough to set an order aside.
  return orderIds.map((id) => byOrder[id]?.slice(0, LIMITS.orderLines + 1) ?? []);
}

/**
 * Takes in one store's waiting orders, in the order given, and sets the bad ones aside.
 * These rows are not yet known to be the store's, so they are read and written without its `Shop`.
 * @param {Transaction} tx
 * @param {{ storeId: string, ownerId: string | null, orderIds: string[] }} batch
 * @returns {Promise<Outcome>}
 */
export async function takeIn(tx, { storeId, ownerId, orderIds }) {
  const { db } = tx;
  /** @type {Outcome} */
  const outcome = { takenIn: [], setAside: [] };
  /** @param {string} orderId @param {string} reason */
  async function setAside(orderId, reason) {
    await db.updateTable('orders').set({ set_aside_reason: reason }).where('id', '=', orderId).execute();
    outcome.setAside.push({ orderId, reason });
  }

  const claimed = await claim(db, orderIds);
  if (ownerId === null) for (const { id } of claimed) await setAside(id, 'storeId: not_found');
  if (ownerId === null || claimed.length === 0) return outcome;

  const shop = new ShopWriter(tx, { storeId, ownerId });
  const linesByOrder = await readLines(
    db,
    claimed.map(({ id }) => id),
  );
  const shelf = await readShelf(shop, linesByOrder.flat(), { lock: false });

  const sound = [];
  for (const [index, written] of claimed.entries()) {
    const lines = linesByOrder[index];
    const { order, reason } = judgeOrder(written, lines, shelf);
    if (!order) {
      await setAside(written.id, reason);
      continue;
    }
    for (const [position, item] of order.items.entries()) {
      const frozen = { store_id: storeId, ...itemColumns(item) };
      await db.updateTable('order_items').set(frozen).where('seq', '=', lines[position].seq).execute();
    }
    sound.push({ id: written.id, ...order });
  }
  if (sound.length === 0) return outcome;

  const first = await takeOrderNumbers(shop, sound.length);
  const now = timeNow();
  for (const [index, { id, address, notes, createdAt, totals }] of sound.entries()) {
    await shop
      .updateTable('orders')
      .set({ number: first + index, address, notes, ...totalColumns(totals) })
      .set({
        version: 1,
        courier_id: null,
        reject_reason: null,
        created_at: createdAt,
        updated_at: now,
        taken_in_at: now,
      })
      .where('id', '=', id)
      .where('number', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow();
    shop.announce('order.created', [id]);
    outcome.takenIn.push(id);
  }
  return outcome;
}
