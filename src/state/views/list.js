// What screens read: the server's answer, or the nearest thing in the cache until there is one.
import { useMemo } from 'react';
import { itemsOf } from '../cache/pages';
import { useAppSelector } from '../hooks';
import { failureIn } from '../requests/api';

/** @import { Pages } from '../requests/api' */
/** @import { RootState } from '../store' */

/** What a screen shows in place of something that has not come. @param {Parameters<typeof failureIn>[0] & { refetch: () => PromiseLike<unknown> }} query */
export const waitingFor = (query) => ({ failure: failureIn(query), refetch: query.refetch });

/**
 * @template Item
 * @typedef {object} ListQuery
 * @property {Pages<Item>} [currentData]
 * @property {Pages<Item>} [data] The last answer, perhaps to another filter.
 * @property {Parameters<typeof failureIn>[0]['error']} [error]
 * @property {boolean} isFetching
 * @property {boolean} hasNextPage
 * @property {() => unknown} fetchNextPage
 * @property {() => PromiseLike<unknown>} refetch
 */

/**
 * @template Item
 * @param {ListQuery<Item>} query
 * @param {(state: RootState) => { data?: Pages<Item> }} [selectWhole] A kept list that holds this one.
 * @param {import('../cache/listCache').ListRules<Item>} [rules] Draws this list from that one, until the server answers.
 */
export function useList(query, selectWhole, rules) {
  const { currentData, data, isFetching, hasNextPage, fetchNextPage } = query;
  const { failure, refetch } = waitingFor(query);
  const whole = useAppSelector((state) => (currentData ? undefined : selectWhole?.(state).data));
  const wholeIsHere = whole?.pages.at(-1)?.nextCursor === null;

  const lastAnswer = useMemo(() => itemsOf(data), [data]);
  const matches = useMemo(() => {
    if (currentData || !rules) return lastAnswer;
    // Narrowing the last answer keeps the rows that will stay, as a search grows letter by letter.
    const narrowed = wholeIsHere ? [] : lastAnswer.filter(rules.passes);
    const rows = narrowed.length > 0 ? narrowed : itemsOf(whole).filter(rules.passes);
    return rules.compare ? rows.sort(rules.compare) : rows;
  }, [currentData, lastAnswer, whole, wholeIsHere, rules]);

  // With nothing to show yet, the last rows stay for the next to reuse: that costs far less than drawing new ones.
  const outdated = !currentData && !failure && matches.length === 0 && lastAnswer.length > 0;

  return {
    items: outdated ? lastAnswer : matches,
    outdated,
    complete: currentData ? !hasNextPage : failure?.code === 'offline' && wholeIsHere,
    hasMore: currentData !== undefined && hasNextPage,
    fetching: isFetching,
    failure,
    fetchMore: fetchNextPage,
    refetch,
  };
}
