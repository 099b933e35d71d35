import { expressionBuilder, sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../utils/limits.js';
import { Refusal } from '../errors.js';
import { lockStore } from '../stores/stores.js';
import { DAY_MS, timeAgo, timeNow } from '../time.js';

/** @import { ShopWriter } from '../db/shop.js' */
/** @import { Db } from '../db/tables.js' */

/** @type {import('kysely').ExpressionBuilder<import('../db/tables.js').Tables, 'images'>} */
const eb = expressionBuilder();

const IS_UNUSED = eb.not(
  eb.exists(eb.selectFrom('product_images').select('image_id').whereRef('image_id', '=', 'images.id')),
);

/** Written as in the index `images_by_store`, which then answers without reading a photo. */
const BYTES = sql`length(picture) + length(thumbnail)`;

/** @param {string} id @returns {import('../../utils/types.js').Photo} */
export const toPhoto = (id) => ({
  id,
  url: `/api/images/${id}`,
  thumbnailUrl: `/api/images/${id}/thumbnail`,
});

/**
 * Refuses one more photo where the store has too many bytes of them, or too many that no product uses.
 * @param {import('../db/shop.js').ShopReader} shop
 * @param {number} addedBytes
 */
export async function requireQuota(shop, addedBytes) {
  const { bytes, unused } = await shop
    .selectFrom('images')
    .select(({ fn }) => [fn.sum(BYTES).as('bytes'), fn.countAll().filterWhere(IS_UNUSED).as('unused')])
    .executeTakeFirstOrThrow();
  if (Number(bytes) + addedBytes > LIMITS.storePhotoBytes) throw new Refusal('photo_quota');
  if (Number(unused) >= LIMITS.unusedPhotos) throw new Refusal('too_many_photos');
}

/** @param {ShopWriter} shop @param {{ picture: Buffer, thumbnail: Buffer }} sizes */
export async function savePhoto(shop, sizes) {
  await lockStore(shop);
  await requireQuota(shop, sizes.picture.length + sizes.thumbnail.length);
  const id = randomUUID();
  await shop.insertInto('images', [{ id, touched_at: timeNow(), ...sizes }]).execute();
  return toPhoto(id);
}

/**
 * Open to anyone who has the id, which cannot be guessed.
 * @param {Db} db
 * @param {string} id
 * @param {'picture' | 'thumbnail'} size
 */
export async function readPhoto(db, id, size) {
  const row = await db.selectFrom('images').select(size).where('id', '=', id).executeTakeFirst();
  return row?.[size];
}

/**
 * Replaces a product's photos.
 * @param {ShopWriter} shop
 * @param {string} productId
 * @param {string[]} imageIds
 */
export async function setProductPhotos(shop, productId, imageIds) {
  const wanted = [...new Set(imageIds)];
  const before = await shop
    .deleteFrom('product_images')
    .where('product_id', '=', productId)
    .returning('image_id')
    .execute();
  const dropped = before.map((row) => row.image_id).filter((id) => !wanted.includes(id));
  const involved = [...wanted, ...dropped];
  if (involved.length === 0) return;

  // The lock keeps the clean-up away from a photo that is being put to use.
  const own = await shop
    .selectFrom('images')
    .select('id')
    .where('id', 'in', involved)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (own.length < involved.length) throw new Refusal('not_found');

  if (dropped.length > 0) {
    await shop.updateTable('images').set({ touched_at: timeNow() }).where('id', 'in', dropped).execute();
  }
  if (wanted.length > 0) {
    const rows = wanted.map((id, position) => ({ product_id: productId, position, image_id: id }));
    await shop.insertInto('product_images', rows).execute();
  }
}

/** Removes photos that no product has used for a day. @param {Db} db */
export function removeUnusedPhotos(db) {
  const unused = db
    .selectFrom('images')
    .select('id')
    .where('touched_at', '<', timeAgo(DAY_MS))
    .where(IS_UNUSED)
    .forUpdate()
    .skipLocked();
  return db.deleteFrom('images').where('id', 'in', unused);
}
