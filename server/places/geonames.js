// GeoNames' postal code search. Whatever goes wrong there, the caller only gets no places.
import { LRUCache } from 'lru-cache';
import { messageOf } from '../errors.js';

/** @import { NamedTown } from '../../utils/places/towns.js' */

/** Less than the app waits before it doubts its own link. */
const TIMEOUT_MS = 2_000;
const KEPT_MS = 24 * 60 * 60_000;
const KEPT_ANSWERS = 5_000;
const MOST_ROWS = 8;
/** "No result found" and "postal code not found" come as errors, and are answers. */
const NOTHING_FOUND = [15, 17];

/** @param {any} row @returns {NamedTown[]} */
function townsIn(row) {
  const [lat, lng] = [row?.lat, row?.lng].map(Number.parseFloat);
  if (typeof row?.placeName !== 'string' || !(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) return [];
  return [
    {
      placeName: row.placeName,
      arabicName: null,
      adminName1: String(row.adminName1 ?? ''),
      postalCode: row.postalCode ? String(row.postalCode) : null,
      lat,
      lng,
    },
  ];
}

/** An error is a `status` in the body, whatever the HTTP status. @param {string} url */
async function ask(url) {
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS), redirect: 'error' });
  const body = await response.json().catch(() => null);
  if (NOTHING_FOUND.includes(body?.status?.value)) return [];
  // Its message is left out: it names the account.
  if (body?.status) throw new Error(`error code ${Number(body.status.value)}`);
  if (!response.ok || !Array.isArray(body?.postalCodes))
    throw new Error(`unreadable reply, HTTP ${response.status}`);
  return /** @type {unknown[]} */ (body.postalCodes).flatMap(townsIn).slice(0, MOST_ROWS);
}

/**
 * A free account has 1,000 calls an hour, so answers are kept, and searches that come together share one call.
 * @param {{ url: string, username: string }} account
 * @param {import('fastify').FastifyBaseLogger} log
 * @returns {(search: { postalcode: string } | { placename: string }) => Promise<NamedTown[]>}
 */
export function connectToGeoNames({ url, username }, log) {
  /** @type {LRUCache<string, NamedTown[]>} */
  const answers = new LRUCache({ max: KEPT_ANSWERS, ttl: KEPT_MS, fetchMethod: ask });
  /** @type {LRUCache<string, true>} */
  const logged = new LRUCache({ max: 20, ttl: 60 * 60_000 });

  return async (search) => {
    const query = new URLSearchParams({ ...search, country: 'MA', maxRows: String(MOST_ROWS), username });
    try {
      return await answers.forceFetch(`${url.replace(/\/+$/, '')}/postalCodeSearchJSON?${query}`);
    } catch (error) {
      const cause = messageOf(error);
      if (!logged.has(cause)) {
        logged.set(cause, true);
        log.warn(`GeoNames failed (${cause}), so the shipped towns answer.`);
      }
      return [];
    }
  };
}
