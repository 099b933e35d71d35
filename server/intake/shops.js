import { ShopWriter } from '../db/shop.js';

/** The channel can name a store that does not exist. @param {import('../db/database.js').Transaction} tx @param {string} storeId */
export async function findShop(tx, storeId) {
  const store = await tx.db
    .selectFrom('stores')
    .select('owner_id')
    .where('id', '=', storeId)
    .executeTakeFirst();
  return store && new ShopWriter(tx, { storeId, ownerId: store.owner_id });
}
