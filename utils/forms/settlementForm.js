import { settlementSchema } from '../couriers/schemas.js';
import { parseAmount } from '../money.js';
import { readForm, withErrors } from './readForm.js';

/**
 * @typedef {object} SettlementValues
 * @property {string} received
 * @property {number | null} writeOffOf The cash held when the owner chose to write off the rest. The choice does not
 *   carry over to another figure, or a delivery made meanwhile would be written off unseen.
 */

/** What the courier would still hold; 0 while the field gives no less than `held`. @param {SettlementValues} values @param {number} held */
export function restOf({ received }, held) {
  const { value = held } = parseAmount(received);
  return value < 0 ? 0 : Math.max(0, held - value);
}

/** @param {SettlementValues} values @param {number} held */
export const writesOff = (values, held) => values.writeOffOf === held && restOf(values, held) > 0;

/** @param {SettlementValues} values @param {number} held */
export function readSettlement(values, held) {
  const received = parseAmount(values.received);
  const writeOff = writesOff(values, held);
  const reading = readForm(settlementSchema, (number) => ({
    amount: held,
    received: number('received', received),
    writeOff,
  }));
  const recordsNothing = received.value === 0 && !writeOff;
  return withErrors(reading, recordsNothing ? [{ field: 'received', code: 'too_small', limit: 1 }] : []);
}
