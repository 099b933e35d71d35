// What a courier holds is one figure on their link, so that reading it never adds up their history.
import { Refusal } from '../errors.js';
import { timeNow } from '../time.js';
import { announceLink, lockLink, readCourier } from './links.js';

/** @import { ShopWriter } from '../db/shop.js' */

/** @param {ShopWriter} shop @param {string} courierId @param {number} amount */
export const addToCashHeld = (shop, courierId, amount) =>
  shop
    .updateTable('courier_links')
    .set((eb) => ({ cash_held: eb('cash_held', '+', amount) }))
    .where('courier_id', '=', courierId)
    .execute();

/**
 * Records what the owner received. What is short stays held, unless it is written off.
 * @param {ShopWriter} shop
 * @param {string} courierId
 * @param {import('../../utils/couriers/schemas.js').SettlementInput} settlement
 */
export async function settle(shop, courierId, settlement) {
  const { cashHeld } = await lockLink(shop, courierId);
  if (settlement.amount !== cashHeld) throw new Refusal('amount_changed', { amount: cashHeld });

  const received = settlement.received ?? cashHeld;
  const writtenOff = settlement.writeOff ? cashHeld - received : 0;
  if (received + writtenOff > 0) {
    const row = { courier_id: courierId, received, written_off: writtenOff, at: timeNow() };
    await shop.insertInto('settlements', [row]).execute();
    await addToCashHeld(shop, courierId, -(received + writtenOff));
    announceLink(shop, courierId);
  }
  return readCourier(shop, courierId);
}
