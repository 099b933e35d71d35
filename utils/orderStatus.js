/** @import { Order, OrderAction, OrderStatus } from './types.js' */

/** An order only ever moves further down this list. */
export const ORDER_STATUSES = /** @type {const} */ ([
  'new',
  'accepted',
  'preparing',
  'ready',
  'out_for_delivery',
  'delivered',
  'rejected',
  'cancelled',
]);

/** @type {Record<OrderStatus, OrderStatus[]>} */
const TRANSITIONS = {
  new: ['accepted', 'rejected'],
  accepted: ['preparing', 'cancelled'],
  preparing: ['ready', 'cancelled'],
  ready: ['out_for_delivery', 'cancelled'],
  out_for_delivery: ['delivered'],
  delivered: [],
  rejected: [],
  cancelled: [],
};

/** What the owner can do, and the status in which each leaves the order. */
export const ORDER_ACTIONS = /** @type {const} */ ({
  accept: 'accepted',
  reject: 'rejected',
  prepare: 'preparing',
  ready: 'ready',
  'hand-over': 'delivered',
  cancel: 'cancelled',
});

/** Hand over walks the remaining legal steps from these, with the owner as courier. @type {OrderStatus[]} */
const IN_THE_SHOP = ['accepted', 'preparing', 'ready'];

export const OPEN_STATUSES = ORDER_STATUSES.filter((status) => TRANSITIONS[status].length > 0);

/** @param {Pick<Order, 'status' | 'courierId'>} order @param {OrderAction} action @param {string} ownerId */
export function canTakeAction({ status, courierId }, action, ownerId) {
  if (action !== 'hand-over') return TRANSITIONS[status].includes(ORDER_ACTIONS[action]);
  return IN_THE_SHOP.includes(status) && (courierId === null || courierId === ownerId);
}

/**
 * Tells two copies of an order apart without trusting any clock.
 * @param {OrderStatus} status
 * @param {OrderStatus} other
 */
export const isLaterStatus = (status, other) =>
  ORDER_STATUSES.indexOf(status) > ORDER_STATUSES.indexOf(other);
