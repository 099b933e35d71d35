// Takes in the channel's orders. Until then they are not known to be sound, so they are read without a shop's view.
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { LIMITS } from '../../utils/limits.js';
import { ShopWriter } from '../db/shop.js';
import { itemColumns, totalColumns } from '../orders/placing.js';
import { notify } from '../push/outbox.js';
import { readShelf } from '../stock/shelf.js';
import { takeOrderNumbers } from '../stores/stores.js';
import { timeNow } from '../time.js';
import { judgeOrder } from './judge.js';

/** @import { Transaction } from '../db/database.js' */
/** @import { Db } from '../db/tables.js' */

/** @param {Db} db */
const waitingOrders = (db) =>
  db.selectFrom('orders').where('number', 'is', null).where('set_aside_reason', 'is', null);

/** @param {Db} db */
const firstLine = (db) =>
  db
    .selectFrom('order_items')
    .select('seq')
    .where('order_id', '=', sql.ref('orders.id').$castTo())
    .orderBy('seq')
    .limit(1);

/** An order with no lines yet is passed over. @param {Db} db */
const readyOrders = (db) => waitingOrders(db).where((eb) => eb.exists(firstLine(db)));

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
 * Numbers the orders in the order given, which makes them visible, and tells the owner.
 * @param {Transaction} tx
 * @param {ShopWriter} shop
 * @param {(import('./judge.js').SoundOrder & { id: string })[]} orders
 */
async function admit(tx, shop, orders) {
  const first = await takeOrderNumbers(shop, orders.length);
  const now = timeNow();
  for (const [index, { id, address, notes, createdAt, totals }] of orders.entries()) {
    await shop
      .updateTable('orders')
      .set({ number: first + index, version: 1, address, notes, ...totalColumns(totals) })
      .set({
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
  }
  const ids = orders.map(({ id }) => id);
  shop.announce('order.created', ids);
  await notify(tx, { to: shop.ownerId, kind: 'new_order', about: ids });
}

/**
 * Prices the sound orders and admits them. Gives the others, each with its fault.
 * @param {Transaction} tx
 * @param {string} storeId
 * @param {Awaited<ReturnType<typeof claim>>} claimed
 */
async function admitSound(tx, storeId, claimed) {
  const { db } = tx;
  const store = await db.selectFrom('stores').select('owner_id').where('id', '=', storeId).executeTakeFirst();
  if (!store) return claimed.map(({ id }) => ({ id, reason: 'storeId: not_found' }));

  const shop = new ShopWriter(tx, { storeId, ownerId: store.owner_id });
  const linesByOrder = await readLines(
    db,
    claimed.map(({ id }) => id),
  );
  const shelf = await readShelf(shop, linesByOrder.flat(), { lock: false });

  const sound = [];
  const bad = [];
  for (const [index, written] of claimed.entries()) {
    const lines = linesByOrder[index];
    const { order, reason } = judgeOrder(written, lines, shelf);
    if (!order) {
      bad.push({ id: written.id, reason });
      continue;
    }
    for (const [position, item] of order.items.entries()) {
      const frozen = { store_id: storeId, ...itemColumns(item) };
      await db.updateTable('order_items').set(frozen).where('seq', '=', lines[position].seq).execute();
    }
    sound.push({ id: written.id, ...order });
  }
  if (sound.length > 0) await admit(tx, shop, sound);
  return bad;
}

/** @type {import('./intake.js').IntakeJob} */
export const ordersJob = {
  row: 'An online order',

  // Stores are listed before lines are looked for, so that a long backlog costs one look and not one for each order.
  findStores: (db) =>
    db
      .selectFrom(waitingOrders(db).select('store_id as storeId').distinct().as('waiting'))
      .select('storeId')
      .where((eb) =>
        eb(readyOrders(db).select('id').where('store_id', '=', eb.ref('storeId')).limit(1), 'is not', null),
      )
      .execute(),

  findWaiting: (db, storeId, limit) =>
    readyOrders(db)
      .select('id')
      .where('store_id', '=', storeId)
      .orderBy('created_at')
      .orderBy(firstLine(db))
      .limit(limit)
      .execute(),

  async takeIn(tx, storeId, ids) {
    const claimed = await claim(tx.db, ids);
    const setAside = claimed.length > 0 ? await admitSound(tx, storeId, claimed) : [];
    for (const { id, reason } of setAside)
      await tx.db.updateTable('orders').set({ set_aside_reason: reason }).where('id', '=', id).execute();
    return { claimed: claimed.length, setAside };
  },
};
