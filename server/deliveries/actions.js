import { lockLink } from '../couriers/links.js';
import { Refusal, found } from '../errors.js';
import { carryOut } from '../orders/actions.js';
import { lockOrder } from '../orders/orders.js';
import { findDelivery } from './deliveries.js';

/**
 * A reassignment waits for the order's lock and a deactivation for the link's, so neither comes in between.
 * @param {import('../db/courier.js').CourierWriter} courier
 * @param {string} id
 * @param {import('../orders/actions.js').Command} command
 */
export async function takeCourierAction(courier, id, command) {
  const shop = await courier.shopOf(id);
  const order = await lockOrder(shop, id);
  if (order.courierId !== courier.id || !(await lockLink(shop, courier.id)).active)
    throw new Refusal('not_found');

  await carryOut(shop, order, 'courier', command);
  return found(await findDelivery(courier, id));
}
