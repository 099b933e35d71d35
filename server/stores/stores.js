import { randomUUID } from 'node:crypto';
import { lockRole } from '../accounts/profiles.js';
import { announceStoreCard } from '../couriers/links.js';
import { ShopWriter } from '../db/shop.js';
import { Refusal } from '../errors.js';
import { requireSeen } from '../seen.js';

/** @import { StoreChange, StoreInput } from '../../utils/schemas.js' */
/** @import { Store } from '../../utils/types.js' */
/** @import { Transaction } from '../db/database.js' */
/** @import { ShopReader } from '../db/shop.js' */

const SEEN_BY_COURIERS = /** @type {const} */ (['name', 'phone', 'address', 'lat', 'lng']);

/** @param {ShopReader} shop @returns {Promise<Store>} */
export async function readStore(shop) {
  const row = await shop
    .selectFrom('stores')
    .select(['id', 'version', 'name', 'business_type as businessType', 'phone', 'address'])
    .select(['postal_code as postalCode', 'lat', 'lng', 'hours', 'special_hours as specialHours'])
    .executeTakeFirstOrThrow();
  const [hours, specialHours] = [JSON.parse(row.hours ?? 'null'), JSON.parse(row.specialHours)];
  return { ...row, hours, specialHours, currency: 'MAD' };
}

/** What is left out is undefined, which a query skips. @param {StoreChange} store */
const placeAndHoursColumns = ({ postalCode, lat, lng, hours, specialHours }) => ({
  postal_code: postalCode,
  lat,
  lng,
  hours: hours && JSON.stringify(hours),
  special_hours: specialHours && JSON.stringify(specialHours),
});

/** The lock keeps two new stores from each being counted without the other. @param {Transaction} tx */
async function countStores({ db, lock }) {
  await lock('counting stores');
  const { count } = await db
    .selectFrom('stores')
    .select(db.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

/**
 * @param {Transaction} tx
 * @param {{ ownerId: string, maxStores: number }} opening
 * @param {StoreInput} input
 */
export async function createStore(
  tx,
  { ownerId, maxStores },
  { name, businessType, phone, address, ...more },
) {
  if ((await lockRole(tx, ownerId)) === 'courier') throw new Refusal('role_taken');
  const created = await tx.db
    .insertInto('stores')
    .values({
      id: randomUUID(),
      owner_id: ownerId,
      name,
      business_type: businessType,
      phone,
      address,
      ...placeAndHoursColumns(more),
    })
    .onConflict((conflict) => conflict.column('owner_id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw new Refusal('store_exists');
  if ((await countStores(tx)) > maxStores) throw new Refusal('stores_closed');

  const shop = new ShopWriter(tx, { storeId: created.id, ownerId });
  shop.announce('store.updated', [shop.id]);
  return readStore(shop);
}

/** @param {ShopWriter} shop */
export const lockStore = (shop) =>
  shop.selectFrom('stores').select('terms_stamp as termsStamp').forNoKeyUpdate().executeTakeFirstOrThrow();

/** @param {ShopWriter} shop @param {StoreChange} change */
export async function changeStore(shop, { name, businessType, phone, address, seen, ...more }) {
  await lockStore(shop);
  const before = await readStore(shop);
  await requireSeen(seen, async () => before);
  await shop
    .updateTable('stores')
    .set({ name, business_type: businessType, phone, address, ...placeAndHoursColumns(more) })
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .execute();
  shop.announce('store.updated', [shop.id]);
  const after = await readStore(shop);
  if (SEEN_BY_COURIERS.some((field) => after[field] !== before[field])) await announceStoreCard(shop);
  return after;
}

/**
 * Takes the next `count` order numbers, and gives the first. The store's row stays locked until the commit,
 * so numbers appear in order and with no gap, and `termsStamp` stays true.
 * @param {ShopWriter} shop
 * @param {number} count
 */
export async function takeOrderNumbers(shop, count) {
  const { last, termsStamp } = await shop
    .updateTable('stores')
    .set((eb) => ({ last_order_number: eb('last_order_number', '+', count) }))
    .returning(['last_order_number as last', 'terms_stamp as termsStamp'])
    .executeTakeFirstOrThrow();
  return { first: last - count + 1, termsStamp };
}
