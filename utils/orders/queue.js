// The order in which a shop works through its open orders, and what each needs next.
import { OPEN_STATUSES, canTakeAction, isOpen } from './orderStatus.js';
import { compareKeys } from '../text.js';
import { MINUTE_MS, dayOf, endOfDay } from '../time.js';

/** @import { ActionOf, Courier, Order } from '../types.js' */

const STAGES = /** @type {const} */ ([...OPEN_STATUSES, 'later']);

/** @typedef {(typeof STAGES)[number]} Stage */
/** @typedef {ActionOf<'owner'> | 'call' | 'change-payment'} Step An action, a call to the courier, or the other way of paying. */

/** Late in the evening, a slot just after midnight is tonight's work. */
const SOON_MS = 180 * MINUTE_MS;

/** @param {Order} order */
const dueAt = ({ slotStart, createdAt }) => slotStart ?? createdAt;

/** @param {Order} order @param {number} now */
export const isLate = (order, now) =>
  isOpen(order) && order.slotEnd !== null && Date.parse(order.slotEnd) < now;

/** The earliest slot or the longest wait first. @param {Order} a @param {Order} b */
export const byUrgency = (a, b) => compareKeys(dueAt(a), dueAt(b)) || a.number - b.number;

/**
 * Open orders by stage. Those for a later day come last, unless they wait for an answer or have left the shop.
 * @param {Order[]} orders
 * @param {number} now
 * @returns {{ stage: Stage, orders: Order[] }[]}
 */
export function queueOf(orders, now) {
  const laterFrom = Math.max(Date.parse(endOfDay(dayOf(now))), now + SOON_MS);

  /** @param {Order} order */
  function stageOf({ status, slotStart }) {
    const canWait = status !== 'new' && status !== 'out_for_delivery';
    return canWait && slotStart !== null && Date.parse(slotStart) >= laterFrom ? 'later' : status;
  }

  const sorted = [...orders].sort(byUrgency);
  return STAGES.map((stage) => ({
    stage,
    orders: sorted.filter((order) => stageOf(order) === stage),
  })).filter((group) => group.orders.length > 0);
}

/**
 * The step that an order's main button takes. On the road that is a call, unless its courier can no longer finish it.
 * @param {Order} order
 * @param {Courier[]} couriers The store's.
 * @returns {Step | undefined}
 */
export function nextStep(order, couriers) {
  /** @param {ActionOf<'owner'>} action */
  const can = (action) => canTakeAction(order, action, 'owner');
  const active = couriers.filter((courier) => courier.active);
  if (can('deliver')) return active.some(({ id }) => id === order.courierId) ? 'call' : 'deliver';
  const isForCourier = order.courierId !== null || (active.length > 0 && can('assign'));
  return /** @type {const} */ (['accept', 'prepare', 'ready', isForCourier ? 'assign' : 'hand-over']).find(
    can,
  );
}

/** @param {Order} order @param {Step} step */
export const canTakeStep = (order, step) =>
  step === 'call' || step === 'change-payment' ? isOpen(order) : canTakeAction(order, step, 'owner');
