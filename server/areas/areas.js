// Reading service areas.
import { found } from '../errors.js';
import { readNumberCursor, readPage } from '../http/paging.js';

/** @import { Area } from '../../utils/types.js' */
/** @import { ShopReader } from '../db/shop.js' */

/** A deleted area keeps its row, so that its id can be told from another store's. @param {ShopReader} shop */
export const liveAreas = (shop) => shop.selectFrom('areas').where('deleted_at', 'is', null);

/** @param {ShopReader} shop */
const areaRows = (shop) => liveAreas(shop).selectAll().orderBy('position');

/** @param {import('kysely').Selectable<import('../db/tables.js').Areas>} row @returns {Area} */
const toArea = (row) => ({
  id: row.id,
  version: row.version,
  name: row.name,
  shape: row.shape,
  centerLat: row.center_lat,
  centerLng: row.center_lng,
  radiusKm: row.radius_km,
  points: JSON.parse(row.points ?? 'null'),
  deliveryFee: row.delivery_fee,
  minOrder: row.min_order,
  active: Boolean(row.active),
});

/** @param {ShopReader} shop @param {string} id */
export const readArea = async (shop, id) =>
  toArea(found(await areaRows(shop).where('id', '=', id).executeTakeFirst()));

/** In matching order. @param {ShopReader} shop */
export const readActiveAreas = async (shop) =>
  (await areaRows(shop).where('active', '=', true).execute()).map(toArea);

/** @param {ShopReader} shop @param {import('../http/paging.js').PageQuery} page */
export function listAreas(shop, { cursor, limit }) {
  const query = areaRows(shop).where('position', '>', cursor ? readNumberCursor(cursor) : 0);
  return readPage((count) => query.limit(count).execute(), {
    limit,
    toItem: toArea,
    toCursor: (row) => row.position,
  });
}
