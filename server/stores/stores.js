import { randomUUID } from 'node:crypto';
import { Refusal } from '../errors.js';

/** @import { StoreInput } from '../../utils/schemas.js' */
/** @import { Store } from '../../utils/types.js' */
/** @import { ShopReader, ShopWriter } from '../db/shop.js' */

const COLUMNS = /** @type {const} */ (['id', 'name', 'business_type as businessType', 'phone', 'address']);

/** @param {Omit<Store, 'currency'>} row @returns {Store} */
const toStore = (row) => ({ ...row, currency: 'MAD' });

/** @param {import('../db/database.js').Transaction} tx @param {string} ownerId @param {StoreInput} input */
export async function createStore({ db }, ownerId, { businessType, ...details }) {
  const row = await db
    .insertInto('stores')
    .values({ id: randomUUID(), owner_id: ownerId, business_type: businessType, ...details })
    .onConflict((conflict) => conflict.column('owner_id').doNothing())
    .returning(COLUMNS)
    .executeTakeFirst();
  if (!row) throw new Refusal('store_exists');
  return toStore(row);
}

/** @param {ShopReader} shop */
export const readStore = async (shop) =>
  toStore(await shop.selectFrom('stores').select(COLUMNS).executeTakeFirstOrThrow());

/** @param {ShopWriter} shop @param {Partial<StoreInput>} change */
export async function changeStore(shop, { name, businessType, phone, address }) {
  if (name ?? businessType ?? phone ?? address) {
    await shop.updateTable('stores').set({ name, business_type: businessType, phone, address }).execute();
  }
  return readStore(shop);
}

/**
 * Takes the next `count` order numbers, and gives the first. The store's row stays locked until the commit,
 * so numbers appear in order and with no gap.
 * @param {ShopWriter} shop
 * @param {number} count
 */
export async function takeOrderNumbers(shop, count) {
  const { last } = await shop
    .updateTable('stores')
    .set((eb) => ({ last_order_number: eb('last_order_number', '+', count) }))
    .returning('last_order_number as last')
    .executeTakeFirstOrThrow();
  return last - count + 1;
}
