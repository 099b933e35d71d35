import { timeNow } from '../time.js';

/** @import { Order } from '../../utils/types.js' */

/**
 * The only code that changes a placed order. It raises the version and tells the owner's devices.
 * @param {import('../db/shop.js').ShopWriter} shop
 * @param {Order} order Locked.
 * @param {Partial<Pick<Order, 'status' | 'courierId' | 'rejectReason'>>} change
 * @returns {Promise<Order>}
 */
export async function changeOrder(shop, order, change) {
  const changed = { ...order, ...change, version: order.version + 1, updatedAt: timeNow() };
  await shop
    .updateTable('orders')
    .set({
      status: changed.status,
      courier_id: changed.courierId,
      reject_reason: changed.rejectReason,
      version: changed.version,
      updated_at: changed.updatedAt,
    })
    .where('id', '=', order.id)
    .execute();
  shop.announce('order.updated', [order.id]);
  return changed;
}
