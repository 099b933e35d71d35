import { countGivenAway } from '../promotions/givenAway.js';
import { timeNow } from '../time.js';
import { pinAndSlotColumns, termColumns } from './placing.js';

/** @import { Order } from '../../utils/types.js' */

/**
 * The only code that changes a placed order's row. It raises the version and tells the owner's devices.
 * @param {import('../db/shop.js').ShopWriter} shop
 * @param {Order} order Locked.
 * @param {Partial<Omit<Order, 'id' | 'number' | 'source' | 'fulfilment' | 'customer' | 'address' | 'notes' | 'createdAt'>>} change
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
      payment_method: changed.paymentMethod,
      ...pinAndSlotColumns(changed),
      ...termColumns(changed),
      version: changed.version,
      updated_at: changed.updatedAt,
    })
    .where('id', '=', order.id)
    .execute();
  if (change.status === 'delivered') await countGivenAway(shop, changed);
  shop.announce('order.updated', [order.id]);
  return changed;
}
