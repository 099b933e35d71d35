// Reading promotions.
import { found } from '../errors.js';
import { readNumberCursor, readPage } from '../http/paging.js';

/** @import { Promotion } from '../../utils/types.js' */
/** @import { ShopReader } from '../db/shop.js' */

/** @param {ShopReader} shop */
const promotionRows = (shop) => shop.selectFrom('promotions').selectAll();

/** @param {import('kysely').Selectable<import('../db/tables.js').Promotions>} row @returns {Promotion} */
const toPromotion = (row) => ({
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
  orderCount: row.order_count,
  saved: row.saved,
});

/** @param {ShopReader} shop @param {string} id */
export const readPromotion = async (shop, id) =>
  toPromotion(found(await promotionRows(shop).where('id', '=', id).executeTakeFirst()));

/** Those that have ended too, since an order is judged at the time when it was placed. @param {ShopReader} shop */
export const readActivePromotions = async (shop) =>
  (await promotionRows(shop).where('active', '=', true).orderBy('created_at').execute()).map(toPromotion);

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
