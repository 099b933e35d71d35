import { randomUUID } from 'node:crypto';
import { phoneSearchDigits } from '../../utils/phone.js';
import { byName, holds, nameColumns } from '../db/names.js';
import { found } from '../errors.js';
import { nameCursor, readNameCursor, readPage } from '../http/paging.js';

/** @import { ShopReader, ShopWriter } from '../db/shop.js' */

/** @param {ShopReader} shop */
const customers = (shop) => shop.selectFrom('customers').select(['id', 'name', 'phone']);

/** @param {ShopReader} shop @param {string} id */
export const readCustomer = async (shop, id) =>
  found(await customers(shop).where('id', '=', id).executeTakeFirst());

/**
 * One phone number is one customer, who is never renamed.
 * @param {ShopWriter} shop
 * @param {{ name: string, phone: string }} customer
 */
export async function findOrAddCustomer(shop, { name, phone }) {
  await shop
    .insertInto('customers', [{ id: randomUUID(), name, ...nameColumns(name), phone }])
    .onConflict((conflict) => conflict.columns(['store_id', 'phone']).doNothing())
    .execute();
  return customers(shop).where('phone', '=', phone).executeTakeFirstOrThrow();
}

/** @param {ShopReader} shop @param {import('../http/paging.js').PageQuery & { q?: string | null }} filters */
export function listCustomers(shop, { q, cursor, limit }) {
  const records = customers(shop)
    .select(['last_address as lastAddress', 'last_lat as lastLat', 'last_lng as lastLng'])
    // An area that can no longer be chosen is left out.
    .select((eb) =>
      eb
        .selectFrom('areas')
        .select('areas.id')
        .whereRef('areas.id', '=', 'last_area_id')
        .where('active', '=', eb.lit(true))
        .as('lastAreaId'),
    );
  const read = byName(records.where('name_key', 'is not', null), {
    q: q ?? '',
    after: readNameCursor(cursor),
    alsoFound: phoneSearchDigits(q ?? '').map((digits) => holds('phone', digits)),
  });
  return readPage(read, {
    limit,
    toItem: ({ rank: _rank, nameKey: _nameKey, ...customer }) => customer,
    toCursor: nameCursor,
  });
}
