// Tells a courier what has changed in their round, whether it came live or while the link was down.
import debounce from 'lodash/debounce';
import { isOpen } from '../../utils/orderStatus.js';
import { deliveryCache } from './cache/deliveryCache';
import { changes, listen } from './listen';
import { PAST, ROUND, deliveriesApi } from './requests/deliveriesApi';

/** @import { Delivery } from '../../utils/types.js' */
/** @import { AppDispatch, RootState } from './store' */

/** @typedef {'assigned' | 'unassigned' | 'ready' | 'slot' | 'cancelled'} NewsKind */
/** @typedef {Pick<Delivery, 'id' | 'number' | 'status' | 'slotStart' | 'slotEnd'> & { storeName: string }} Standing */
/** @typedef {Standing & { kind: NewsKind }} News */

/** A slow reply is in the cache for a moment before the events that overtook it are put back. */
const SETTLE_MS = 50;

const LISTS = [ROUND, PAST].map((filter) => deliveriesApi.endpoints.deliveries.select(filter));

/** It outlasts its delivery, so it holds nothing of the customer. @param {Delivery} delivery @returns {Standing} */
const standingOf = ({ id, number, status, slotStart, slotEnd, store }) => ({
  id,
  number,
  status,
  slotStart,
  slotEnd,
  storeName: store.name,
});

/** @param {Standing | undefined} before @param {Delivery | undefined} now @returns {NewsKind | undefined} */
function kindOf(before, now) {
  if (!now) return 'unassigned';
  if (!isOpen(now)) return before && now.status === 'cancelled' ? 'cancelled' : undefined;
  if (!before) return 'assigned';
  if (now.status === 'ready' && before.status !== 'ready') return 'ready';
  return now.slotStart === before.slotStart && now.slotEnd === before.slotEnd ? undefined : 'slot';
}

/**
 * Dispatched, it gives the function that stops it. What the app finds as it opens is no news.
 * @param {(news: News[]) => void} onNews
 */
export const watchRound =
  (onNews) => (/** @type {AppDispatch} */ dispatch, /** @type {() => RootState} */ getState) => {
    /** The open deliveries, as the courier last heard of them. @type {Map<string, Standing> | undefined} */
    let told;

    function look() {
      const state = getState();
      // Between the two lists' replies, one that was cancelled would seem to have been taken away.
      if (LISTS.some((select) => select(state).isLoading) || !LISTS[0](state).data) return;
      const known = deliveryCache.newest(state);
      const before = told;
      const open = new Map([...known.values()].filter(isOpen).map((row) => [row.id, standingOf(row)]));
      told = open;
      if (!before) return;

      const news = [...new Map([...before, ...open]).values()].flatMap((standing) => {
        const kind = kindOf(before.get(standing.id), known.get(standing.id));
        return kind ? [{ ...standing, kind }] : [];
      });
      if (news.length > 0) onNews(news);
    }

    look();
    const lookSoon = debounce(look, SETTLE_MS, { maxWait: 10 * SETTLE_MS });
    const stopListening = dispatch(
      listen({ predicate: changes((state) => state.api.queries), effect: () => void lookSoon() }),
    );
    return () => {
      lookSoon.cancel();
      stopListening();
    };
  };
