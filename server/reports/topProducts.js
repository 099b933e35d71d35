import keyBy from 'lodash/keyBy.js';
import { sumOf } from '../db/sums.js';

/** What was paid for a line, after its discount and its share of the promotion. */
const PAID = 'unit_price * qty - line_discount - promotion_share';

/**
 * The products of these lines by quantity, then by revenue. Each has its present name, also once it is deleted.
 * @param {import('../db/shop.js').ShopReader} shop
 * @param {import('kysely').SelectQueryBuilder<import('../db/tables.js').Tables, 'order_items', {}>} lines The store's own.
 * @param {number} count
 * @returns {Promise<import('../../utils/types.js').Report['topProducts']>}
 */
export async function rankProducts(shop, lines, count) {
  const best = await lines
    .select(['product_id as productId', sumOf('qty').as('sold'), sumOf(PAID).as('revenue')])
    .groupBy('product_id')
    .orderBy('sold', 'desc')
    .orderBy('revenue', 'desc')
    .orderBy('product_id')
    .limit(count)
    .execute();
  if (best.length === 0) return [];

  const ids = best.map(({ productId }) => productId);
  const named = await shop.selectFrom('products').select(['id', 'name']).where('id', 'in', ids).execute();
  const products = keyBy(named, 'id');
  return best.map(({ productId, sold, revenue }) => ({
    productId,
    name: products[productId].name,
    unit: 'piece',
    qty: sold,
    revenue,
  }));
}
