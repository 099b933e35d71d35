// Tells a courier what has changed in their round, whether it came live or while the link was down.
import debounce from 'lodash/debounce';
import { isOpen } from '../../utils/orders/orderStatus.js';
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

/** @param {RootState} state */
const openIn = (state) =>
  new Map([...deliveryCache.newest(state).values()].filter(isOpen).map((row) => [row.id, standingOf(row)]));

/** @param {Standing | undefined} before @param {Delivery | undefined} now @returns {NewsKind | undefined} */
function kindOf(before, now) {
  if (!now) return 'unassigned';
  if (!isOpen(now)) return before && now.status === 'cancelled' ? 'cancelled' : undefined;
  if (!before) return 'assigned';
  if (now.status === 'ready' && before.status !== 'ready') return 'ready';
  return now.slotStart === before.slotStart && now.slotEnd === before.slotEnd ? undefined : 'slot';
}

/**
 * Dispatched, it gives the function that stops it. News is whatever differs from the first whole list that the
 * device had, be that the offline copy.
 * @param {(news: News[]) => void} onNews
 */
export const watchRound =
  (onNews) => (/** @type {AppDispatch} */ dispatch, /** @type {() => RootState} */ getState) => {
    /** The open deliveries, as the courier last heard of them. @type {Map<string, Standing> | undefined} */
    let told;

    function begin() {
      const { data, hasNextPage } = LISTS[0](getState());
      if (data && !hasNextPage) told ??= openIn(getState());
    }

    function look() {
      const state = getState();
      // Between the two lists' replies, one that was cancelled would seem to have been taken away.
      if (!told || LISTS.some((select) => select(state).isLoading)) return;
      const [before, open, known] = [told, openIn(state), deliveryCache.newest(state)];
      told = open;
      const news = [...new Map([...before, ...open]).values()].flatMap((standing) => {
        const kind = kindOf(before.get(standing.id), known.get(standing.id));
        return kind ? [{ ...standing, kind }] : [];
      });
      if (news.length > 0) onNews(news);
    }

    begin();
    const lookSoon = debounce(look, SETTLE_MS, { maxWait: 10 * SETTLE_MS });
    const stopListening = dispatch(
      listen({
        predicate: changes((state) => state.api.queries),
        effect() {
          begin();
          lookSoon();
        },
      }),
    );
    return () => {
      lookSoon.cancel();
      stopListening();
    };
  };
