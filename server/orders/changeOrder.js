import { isOpen } from '../../utils/orders/orderStatus.js';
import { addToCashHeld } from '../couriers/cash.js';
import { courierOf, tellCouriers } from '../couriers/news.js';
import { countPurchase } from '../customers/purchases.js';
import { countGivenAway } from '../promotions/givenAway.js';
import { timeNow } from '../time.js';
import { pinAndSlotColumns, termColumns } from './placing.js';

/** @import { Order } from '../../utils/types.js' */

/**
 * A delivered order's lines carry its time, so that a report ranks products without reading each order.
 * @param {import('../db/shop.js').ShopWriter} shop
 * @param {Order} order
 */
const markSold = (shop, { id, createdAt }) =>
  shop.updateTable('order_items').set({ sold_at: createdAt }).where('order_id', '=', id).execute();

/**
 * The only code that changes a placed order's row. It raises the version, keeps the figures that follow from the
 * order, and tells the owner and the courier.
 * @param {import('../db/shop.js').ShopWriter} shop
 * @param {Order} order Locked.
 * @param {Partial<Omit<Order, 'id' | 'number' | 'source' | 'fulfilment' | 'customer' | 'address' | 'notes' | 'createdAt'>>} change
 * @returns {Promise<Order>}
 */
export async function changeOrder(shop, order, change) {
  const changed = { ...order, ...change, version: order.version + 1, updatedAt: timeNow() };
  if (!isOpen(changed)) changed.closedAt ??= changed.updatedAt;
  await shop
    .updateTable('orders')
    .set({
      status: changed.status,
      courier_id: changed.courierId,
      reject_reason: changed.rejectReason,
      failure_reason: changed.failureReason,
      brought_back: changed.broughtBack,
      closed_at: changed.closedAt,
      payment_method: changed.paymentMethod,
      ...pinAndSlotColumns(changed),
      ...termColumns(changed),
      version: changed.version,
      updated_at: changed.updatedAt,
    })
    .where('id', '=', order.id)
    .execute();
  if (change.status === 'delivered') {
    const courierId = courierOf(shop, changed);
    if (courierId && changed.paymentMethod === 'cash') await addToCashHeld(shop, courierId, changed.total);
    await markSold(shop, changed);
    await countPurchase(shop, changed);
    await countGivenAway(shop, changed);
  }
  shop.announce('order.updated', [order.id]);
  await tellCouriers(shop, order, changed);
  return changed;
}
