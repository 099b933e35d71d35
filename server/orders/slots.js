import { slotError } from '../../utils/hours/slots.js';
import { isOpen } from '../../utils/orders/orderStatus.js';
import { invalid, wrongState } from '../errors.js';
import { readStore } from '../stores/stores.js';
import { changeOrder } from './changeOrder.js';
import { lockOrder } from './orders.js';

/** @import { Slot } from '../../utils/types.js' */
/** @import { ShopWriter } from '../db/shop.js' */

/** The store is not locked: hours that change a moment later keep the slot too. @param {ShopWriter} shop @param {Slot} slot */
export async function requireBookable(shop, slot) {
  const error = slotError(slot, await readStore(shop), Date.now());
  if (error) throw invalid([error]);
}

/** @param {ShopWriter} shop @param {string} id @param {Slot | null} slot Null is as soon as possible. */
export async function setSlot(shop, id, slot) {
  const order = await lockOrder(shop, id);
  if (!isOpen(order)) throw wrongState(order);
  if (slot) await requireBookable(shop, slot);
  return changeOrder(shop, order, slot ?? { slotStart: null, slotEnd: null });
}
