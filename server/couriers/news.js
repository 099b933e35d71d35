// What a change to an order means for the couriers that it names, or named.
import { isOpen } from '../../utils/orders/orderStatus.js';

/** @import { Order } from '../../utils/types.js' */
/** @import { ShopWriter } from '../db/shop.js' */

/** An order that was handed over names the owner, who is no courier. @param {ShopWriter} shop @param {Order} order */
export const courierOf = (shop, { courierId }) => (courierId === shop.ownerId ? null : courierId);

/** @param {Order} before @param {Order} after @returns {import('../push/kinds.js').PushKind | undefined} */
function pushToCourier(before, after) {
  if (after.courierId !== before.courierId) return 'courier_assigned';
  if (after.status !== before.status && after.status === 'ready') return 'delivery_ready';
  if (after.status === 'cancelled') return 'delivery_cancelled';
  if (after.slotStart !== before.slotStart || after.slotEnd !== before.slotEnd) return 'delivery_rescheduled';
}

/**
 * Whether a courier is still active is judged as each event or push leaves.
 * @param {ShopWriter} shop
 * @param {Order} before
 * @param {Order} after
 */
export async function tellCouriers(shop, before, after) {
  const [had, has] = [courierOf(shop, before), courierOf(shop, after)];
  const about = [after.id];
  if (had && had !== has) {
    shop.announceTo(had, 'delivery.removed', about);
    await shop.notify({ to: had, kind: 'courier_unassigned', about });
  }
  if (has) {
    shop.announceTo(has, 'delivery.updated', about);
    const kind = pushToCourier(before, after);
    if (kind) await shop.notify({ to: has, kind, about });
  }
  if (had !== has || (has && !isOpen(after))) shop.announce('couriers.changed', about);
}
