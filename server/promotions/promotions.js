// Reading promotions.
import { expressionBuilder, sql } from 'kysely';
import { found } from '../errors.js';
import { readNumberCursor, readPage } from '../http/paging.js';

/** @import { Promotion } from '../../utils/types.js' */
/** @import { ShopReader } from '../db/shop.js' */

/** @type {import('kysely').ExpressionBuilder<import('../db/tables.js').Tables, 'promotions'>} */
const eb = expressionBuilder();

/** The status is written into the SQL, so that the index of these orders answers alone. */
const GIVEN_AWAY = eb
  .selectFrom('orders')
  .select(({ fn }) =>
    fn('json_build_object', [
      sql.lit('orderCount'),
      fn.countAll(),
      sql.lit('saved'),
      fn.coalesce(fn.sum('discount_total'), sql.lit(0)),
    ]).as('json'),
  )
  .whereRef('promotion_id', '=', 'promotions.id')
  .where('status', '=', sql.lit('delivered'))
  .as('givenAway');

/** @param {ShopReader} shop */
const termRows = (shop) => shop.selectFrom('promotions').selectAll('promotions');

/** @param {ShopReader} shop */
const promotionRows = (shop) => termRows(shop).select(GIVEN_AWAY);

/**
 * @param {import('kysely').Selectable<import('../db/tables.js').Promotions>} row
 * @returns {Omit<Promotion, 'orderCount' | 'saved'>}
 */
const toTerms = (row) => ({
  id: row.id,
  version: row.version,
  title: row.title,
  kind: row.kind,
  value: row.value,
  minBasket: row.min_basket,
  startsAt: row.starts_at,
  endsAt: row.ends_at,
  areaIds: JSON.parse(row.area_ids),
  productIds: JSON.parse(row.product_ids ?? 'null'),
  active: Boolean(row.active),
  createdAt: row.created_at,
});

/** @param {import('kysely').InferResult<ReturnType<typeof promotionRows>>[number]} row @returns {Promotion} */
const toPromotion = (row) => ({ ...toTerms(row), ...JSON.parse(String(row.givenAway)) });

/** @param {ShopReader} shop @param {string} id */
export const readPromotion = async (shop, id) =>
  toPromotion(found(await promotionRows(shop).where('id', '=', id).executeTakeFirst()));

/** Those that have ended too, since an order is judged at the time when it was placed. @param {ShopReader} shop */
export const readActivePromotions = async (shop) =>
  (await termRows(shop).where('active', '=', true).orderBy('created_at').execute()).map(toTerms);

/** Newest first. @param {ShopReader} shop @param {import('../http/paging.js').PageQuery} page */
export function listPromotions(shop, { cursor, limit }) {
  let query = promotionRows(shop).orderBy('created_at', 'desc');
  if (cursor) {
    const before = Math.min(readNumberCursor(cursor), Date.UTC(9999, 0));
    query = query.where('created_at', '<', new Date(before).toISOString());
  }
  return readPage((count) => query.limit(count).execute(), {
    limit,
    toItem: toPromotion,
    toCursor: (row) => Date.parse(row.created_at),
  });
}
