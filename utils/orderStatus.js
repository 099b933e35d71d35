/** @import { Order, OrderAction, OrderStatus } from './types.js' */

/** The statuses of an order that still needs work. */
export const OPEN_STATUSES = /** @type {const} */ ([
  'new',
  'accepted',
  'preparing',
  'ready',
  'out_for_delivery',
]);

export const ORDER_STATUSES = /** @type {const} */ ([...OPEN_STATUSES, 'delivered', 'rejected', 'cancelled']);

/** @typedef {Pick<Order, 'status' | 'courierId'>} OrderState */

/**
 * @typedef {object} ActionRule
 * @property {readonly OrderStatus[]} from
 * @property {OrderStatus} to
 * @property {'owner'} who
 * @property {(order: OrderState, actorId: string) => boolean} [guard] What must also hold.
 */

const IN_THE_SHOP = /** @type {const} */ (['accepted', 'preparing', 'ready']);

/**
 * Every way in which an order's status changes. The routes and the buttons both come from this table.
 * @satisfies {Record<string, ActionRule>}
 */
export const ORDER_ACTIONS = /** @type {const} */ ({
  accept: { from: ['new'], to: 'accepted', who: 'owner' },
  reject: { from: ['new'], to: 'rejected', who: 'owner' },
  prepare: { from: ['accepted'], to: 'preparing', who: 'owner' },
  ready: { from: ['preparing'], to: 'ready', who: 'owner' },
  'hand-over': { from: IN_THE_SHOP, to: 'delivered', who: 'owner', guard: hasNoOtherCourier },
  cancel: { from: IN_THE_SHOP, to: 'cancelled', who: 'owner' },
});

/** @param {Pick<Order, 'status'>} order */
export const isOpen = ({ status }) => OPEN_STATUSES.some((open) => open === status);

/** A delivery with no area that has not left the shop. @param {Pick<Order, 'status' | 'fulfilment' | 'areaId'>} order */
export const canBeGivenPlace = ({ status, fulfilment, areaId }) =>
  fulfilment === 'delivery' && areaId === null && ['new', ...IN_THE_SHOP].includes(status);

/** @param {OrderState} order @param {string} actorId */
function hasNoOtherCourier({ courierId }, actorId) {
  return courierId === null || courierId === actorId;
}

/** @param {OrderState} order @param {OrderAction} action @param {string} ownerId */
export function canTakeAction(order, action, ownerId) {
  /** @type {ActionRule} */
  const { from, who, guard } = ORDER_ACTIONS[action];
  return who === 'owner' && from.includes(order.status) && (guard?.(order, ownerId) ?? true);
}
