import { ORDER_ACTIONS, canTakeAction } from '../../utils/orderStatus.js';
import { Refusal } from '../errors.js';
import { readShelf, returnStock, takeStock } from '../stock/shelf.js';
import { changeOrder } from './changeOrder.js';
import { lockOrder } from './orders.js';

/**
 * @param {import('../db/shop.js').ShopWriter} shop
 * @param {{ id: string, action: import('../../utils/types.js').OrderAction, reason?: string }} command
 */
export async function takeAction(shop, { id, action, reason }) {
  const order = await lockOrder(shop, id);
  if (!canTakeAction(order, action, 'owner'))
    throw new Refusal('invalid_transition', { status: order.status });

  if (action === 'accept') await takeStock(shop, order, await readShelf(shop, order.items, { lock: true }));
  if (action === 'cancel') await returnStock(shop, id);

  return changeOrder(shop, order, {
    status: ORDER_ACTIONS[action].to,
    ...(action === 'reject' && { rejectReason: reason }),
    ...(action === 'hand-over' && { courierId: shop.ownerId }),
  });
}
