import { Refusal } from '../errors.js';

/**
 * These ids, each once, less those that were deleted. One that was never the store's is refused.
 * @param {import('./shop.js').ShopReader} shop
 * @param {'areas' | 'products'} table
 * @param {string[]} ids
 */
export async function withoutDeleted(shop, table, ids) {
  const wanted = new Set(ids);
  if (wanted.size === 0) return [];
  const own = await shop
    .selectFrom(table)
    .select(['id', 'deleted_at'])
    .where('id', 'in', [...wanted])
    .execute();
  if (own.length < wanted.size) throw new Refusal('not_found');
  for (const { id, deleted_at } of own) if (deleted_at !== null) wanted.delete(id);
  return [...wanted];
}
