import isPlainObject from 'lodash/isPlainObject.js';
import sortBy from 'lodash/sortBy.js';
import { Refusal, invalid } from '../errors.js';
import { sha256 } from '../hash.js';
import { DAY_MS, timeAgo } from '../time.js';

/** @import { ShopWriter } from '../db/shop.js' */

const FIELD = 'Idempotency-Key';
const KEY_CHARACTERS = 255;
const KEPT_MS = 7 * DAY_MS;

/** The order of a request's fields is no part of what it asks. @param {string} _key @param {object} value */
const withSortedKeys = (_key, value) =>
  isPlainObject(value) ? Object.fromEntries(sortBy(Object.entries(value), 0)) : value;

/**
 * Runs a command that creates something, at most once for the request's `Idempotency-Key`.
 * The key is written in the command's own transaction: a refusal frees it, and a simultaneous repeat waits for it.
 * @template {{ id: string }} Created
 * @param {import('fastify').FastifyRequest} request
 * @param {unknown} input The checked input, which tells a repeat from another request.
 * @param {(shop: ShopWriter) => Promise<Created>} create
 * @returns {Promise<Created>}
 */
export async function createOnce(request, input, create) {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string') return request.shop.write(create);
  if (key === '') throw invalid([{ field: FIELD, code: 'required' }]);
  if (key.length > KEY_CHARACTERS) throw invalid([{ field: FIELD, code: 'too_long', limit: KEY_CHARACTERS }]);

  const fingerprint = sha256(JSON.stringify([request.routeOptions.url, input], withSortedKeys));
  return request.shop.write(async (shop) => {
    // On a conflict this changes nothing, and gives the first request's row.
    const claim = await shop
      .insertInto('idempotency_keys', [{ key, fingerprint }])
      .onConflict((conflict) => conflict.columns(['store_id', 'key']).doUpdateSet({ key }))
      .returning(['fingerprint', 'reply'])
      .executeTakeFirstOrThrow();

    if (claim.reply !== null) {
      const first = /** @type {Created} */ (JSON.parse(claim.reply));
      if (claim.fingerprint !== fingerprint) throw new Refusal('idempotency_mismatch', { id: first.id });
      return first;
    }

    const created = await create(shop);
    await shop
      .updateTable('idempotency_keys')
      .set({ reply: JSON.stringify(created) })
      .where('key', '=', key)
      .execute();
    return created;
  });
}

/** @param {import('../db/tables.js').Db} db */
export const removeOldKeys = (db) =>
  db.deleteFrom('idempotency_keys').where('created_at', '<', timeAgo(KEPT_MS)).execute();
