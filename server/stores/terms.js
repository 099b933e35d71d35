// A store's terms are the active areas and promotions, which price its deliveries. They can run to megabytes, so each
// server keeps them in memory, and a stamp on the store's row says whether that copy is still true.
import sumBy from 'lodash/sumBy.js';
import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import { readActiveAreas } from '../areas/areas.js';
import { readActivePromotions } from '../promotions/promotions.js';

/** @import { ShopWriter } from '../db/shop.js' */

/** @typedef {Required<Pick<import('../../utils/quote.js').Circumstances, 'areas' | 'promotions'>>} Terms */

/** About 50 MB, and twice what a store at every limit holds. */
const MOST_VALUES = 500_000;
const VALUES_A_ROW = 10;

/** By store. @type {LRUCache<string, Terms & { stamp: string }>} */
const kept = new LRUCache({
  maxSize: MOST_VALUES,
  sizeCalculation: ({ areas, promotions }) =>
    VALUES_A_ROW * (1 + areas.length + promotions.length) +
    sumBy(areas, ({ points }) => 2 * (points?.length ?? 0)) +
    sumBy(promotions, ({ areaIds, productIds }) => areaIds.length + (productIds?.length ?? 0)),
});

/**
 * Starts every change to an area or a promotion. The store's row stays locked until the commit, so limits hold, and
 * an order is priced wholly before the change or wholly after it.
 * @param {ShopWriter} shop
 * @param {import('../../utils/types.js').TermsEvent['type']} event
 */
export async function changeTerms(shop, event) {
  await shop.updateTable('stores').set({ terms_stamp: randomUUID() }).execute();
  shop.announce(event, [shop.id]);
}

/**
 * @param {ShopWriter} shop
 * @param {string | null} stamp Read with the store's row locked. Null for a store that never had any terms.
 * @returns {Promise<Terms>} Shared between requests: never change it.
 */
export async function readTerms(shop, stamp) {
  if (stamp === null) return { areas: [], promotions: [] };
  const known = kept.get(shop.id);
  if (known?.stamp === stamp) return known;

  const terms = { stamp, areas: await readActiveAreas(shop), promotions: await readActivePromotions(shop) };
  kept.set(shop.id, terms);
  return terms;
}
