import { ORDER_ACTIONS, canTakeAction } from '../../utils/orderStatus.js';
import { Refusal } from '../errors.js';
import { readShelf, returnStock, takeStock } from '../stock/shelf.js';
import { timeNow } from '../time.js';
import { lockOrder } from './orders.js';

/** @import { Order, OrderAction } from '../../utils/types.js' */

/**
 * @param {import('../db/shop.js').ShopWriter} shop
 * @param {{ id: string, action: OrderAction, rejectReason: string | null }} command
 * @returns {Promise<Order>}
 */
export async function takeAction(shop, { id, action, rejectReason }) {
  const order = await lockOrder(shop, id);
  if (!canTakeAction(order, action, shop.ownerId))
    throw new Refusal('invalid_transition', { status: order.status });

  if (action === 'accept') await takeStock(shop, order, await readShelf(shop, order.items, { lock: true }));
  if (action === 'cancel') await returnStock(shop, order);

  const status = ORDER_ACTIONS[action];
  const courierId = action === 'hand-over' ? shop.ownerId : order.courierId;
  const updatedAt = timeNow();
  await shop
    .updateTable('orders')
    .set({ status, courier_id: courierId, reject_reason: rejectReason, updated_at: updatedAt })
    .where('id', '=', id)
    .execute();

  const changed = { ...order, status, courierId, rejectReason, updatedAt };
  await shop.announce('order.updated', changed);
  return changed;
}
