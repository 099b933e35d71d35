import { compareKeys } from '../text.js';

/** @typedef {Pick<import('../types.js').Delivery, 'id' | 'number' | 'slotStart' | 'createdAt'>} Due */

/**
 * Gives the comparator of a courier's open deliveries. One with no slot is due now, and the longest wait breaks a tie.
 * @param {number} now
 * @returns {(a: Due, b: Due) => number}
 */
export function bySoonest(now) {
  const dueAt = (/** @type {Due} */ { slotStart }) => (slotStart ? Date.parse(slotStart) : now);
  return (a, b) =>
    dueAt(a) - dueAt(b) ||
    Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
    a.number - b.number ||
    compareKeys(a.id, b.id);
}
