import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../utils/limits.js';
import { areaSchema } from '../../utils/places/areaSchema.js';
import { withoutDeleted } from '../db/withoutDeleted.js';
import { invalid } from '../errors.js';
import { valid } from '../http/input.js';
import { dropFromPromotions } from '../promotions/commands.js';
import { requireSeen } from '../seen.js';
import { changeTerms } from '../stores/terms.js';
import { timeNow } from '../time.js';
import { liveAreas, readArea } from './areas.js';

/** @import { AreaChange, AreaInput } from '../../utils/places/areaSchema.js' */
/** @import { ShopWriter } from '../db/shop.js' */

/** @param {AreaInput} area */
const columnsOf = (area) => ({
  name: area.name,
  shape: area.shape,
  center_lat: area.centerLat ?? null,
  center_lng: area.centerLng ?? null,
  radius_km: area.radiusKm ?? null,
  points: area.points ? JSON.stringify(area.points) : null,
  delivery_fee: area.deliveryFee,
  min_order: area.minOrder,
  active: area.active ?? true,
});

/** @param {ShopWriter} shop @param {AreaInput} input */
export async function createArea(shop, input) {
  await changeTerms(shop, 'areas.changed');
  const others = await liveAreas(shop).select('position').execute();
  if (others.length >= LIMITS.areas)
    throw invalid([{ field: 'areas', code: 'too_many', limit: LIMITS.areas }]);

  const id = randomUUID();
  const position = Math.max(0, ...others.map((other) => other.position)) + 1;
  await shop.insertInto('areas', [{ id, position, ...columnsOf(input) }]).execute();
  return readArea(shop, id);
}

/** @param {ShopWriter} shop @param {string} id @param {AreaChange} change */
export async function changeArea(shop, id, { seen, ...change }) {
  await changeTerms(shop, 'areas.changed');
  const current = await readArea(shop, id);
  await requireSeen(seen, async () => current);
  await shop
    .updateTable('areas')
    .set({ ...columnsOf(valid(areaSchema, { ...current, ...change })), version: current.version + 1 })
    .where('id', '=', id)
    .execute();
  return readArea(shop, id);
}

/** @param {ShopWriter} shop @param {string} id */
export async function deleteArea(shop, id) {
  await changeTerms(shop, 'areas.changed');
  await readArea(shop, id);
  await shop
    .updateTable('areas')
    .set({ active: false, deleted_at: timeNow() })
    .where('id', '=', id)
    .execute();
  await dropFromPromotions(shop, 'area_ids', id);
  return {};
}

/** @param {ShopWriter} shop @param {string[]} ids Every area, each once. */
export async function orderAreas(shop, ids) {
  await changeTerms(shop, 'areas.changed');
  const named = await withoutDeleted(shop, 'areas', ids);
  const areas = await liveAreas(shop).select(['id', 'position']).execute();
  if (named.length !== ids.length || named.length !== areas.length)
    throw invalid([{ field: 'ids', code: 'not_allowed' }]);

  for (const area of areas) {
    const position = ids.indexOf(area.id) + 1;
    if (position !== area.position)
      await shop.updateTable('areas').set({ position }).where('id', '=', area.id).execute();
  }
  return {};
}
