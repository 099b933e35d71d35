// Keeps the cached lists of a subject, and its cached details, in step with changes to its rows.
import { createSelector } from '@reduxjs/toolkit';
import { api } from '../requests/api';
import { itemsOf } from './pages';

/** @import { ApiState, Pages, Thunk } from '../requests/api' */
/** @typedef {{ id: string, version: number }} Row */

/** A larger backlog would not fit the offline copy. */
export const MOST_PAGES = 5;

/**
 * Which rows a list holds, and in what order. Without `compare`, only the server knows the order.
 * @template Item
 * @typedef {{ passes: (item: Item) => boolean, compare?: (a: Item, b: Item) => number }} ListRules
 */

/**
 * Events and replies overtake each other, so of two copies the higher version stays.
 * @template {Row} Item
 * @param {Item | undefined} known
 * @param {Item} other
 */
export const newer = (known, other) => (known && known.version >= other.version ? known : other);

/** @template {Row} Item @param {Item[]} rows */
function newestById(rows) {
  /** @type {Map<string, Item>} */
  const byId = new Map();
  for (const row of rows) byId.set(row.id, newer(byId.get(row.id), row));
  return byId;
}

/**
 * The comparator that leaves a list's rows where they are, and puts newcomers last.
 * @param {Pages<{ id: string }>} list
 * @returns {(a: { id: string }, b: { id: string }) => number}
 */
function asListed(list) {
  const places = new Map(itemsOf(list).map(({ id }, index) => [id, index]));
  return (a, b) =>
    (places.get(a.id) ?? Number.MAX_SAFE_INTEGER) - (places.get(b.id) ?? Number.MAX_SAFE_INTEGER);
}

/**
 * Puts each changed row where a fresh list would have it, once. One that lies beyond the
 * pages loaded so far is left for its page to bring.
 * @template {{ id: string }} Item
 * @param {Pages<Item>} list
 * @param {ListRules<Item>} rules
 * @param {Map<string, Item | null>} changed Null for a deleted row.
 * @returns {Pages<Item>}
 */
export function placeRows(list, { passes, compare = asListed(list) }, changed) {
  let unplaced = [...changed.values()].filter((row) => row !== null).filter(passes);
  const pages = list.pages.map((page) => {
    const last = page.items.at(-1);
    const placed = unplaced.filter((row) => page.nextCursor === null || (last && compare(row, last) <= 0));
    const staying = page.items.filter((row) => !changed.has(row.id));
    if (placed.length === 0 && staying.length === page.items.length) return page;
    unplaced = unplaced.filter((row) => !placed.includes(row));
    return { ...page, items: [...staying, ...placed].sort(compare) };
  });
  return pages.every((page, index) => page === list.pages[index]) ? list : { ...list, pages };
}

/**
 * @template {Row} Item
 * @template Filter
 * @param {object} subject
 * @param {{ name: string, select: (filter: Filter) => (state: ApiState) => { data?: Pages<Item> } }} subject.list
 * @param {{ name: string, select: (id: string) => (state: ApiState) => { data?: Item | null } }} subject.detail
 * @param {(filter: Filter) => ListRules<Item>} subject.rulesOf
 */
export function listCache({ list, detail, rulesOf }) {
  // RTK Query types these by an endpoint's name, which here is an argument.
  const { selectCachedArgsForQuery: cachedArgs, updateQueryData: update } = /** @type {any} */ (api.util);

  /** @param {ApiState} state */
  const lists = (state) =>
    /** @type {Filter[]} */ (cachedArgs(state, list.name)).flatMap((filter) => {
      const { data } = list.select(filter)(state);
      return data ? [{ filter, data }] : [];
    });

  /** The newest cached copy of each row, by id. It is worked out once for each state of the cache. */
  const newest = createSelector([(/** @type {ApiState} */ state) => state.api], (cache) => {
    const state = { api: cache };
    /** @type {string[]} */
    const ids = cachedArgs(state, detail.name);
    return newestById([
      ...lists(state).flatMap(({ data }) => itemsOf(data)),
      ...ids.flatMap((id) => detail.select(id)(state).data ?? []),
    ]);
  });

  /** @param {Item[]} rows @param {string[]} [deletedIds] @returns {Thunk} */
  const writeNow =
    (rows, deletedIds = []) =>
    (dispatch, getState) => {
      const known = newest(getState());
      /** @type {Map<string, Item | null>} */
      const changed = new Map();
      // A cached copy that is as new stays, so that its row is not drawn again.
      for (const [id, row] of newestById(rows)) changed.set(id, newer(known.get(id), row));
      for (const id of deletedIds) changed.set(id, null);

      for (const { filter, data } of lists(getState())) {
        const placed = placeRows(data, rulesOf(filter), changed);
        if (placed !== data) dispatch(update(list.name, filter, () => placed));
      }
      for (const id of cachedArgs(getState(), detail.name)) {
        const row = changed.get(id);
        if (row) dispatch(update(detail.name, id, () => row));
      }
    };

  return {
    newest,
    writeNow,
    /** @param {Item[]} rows @param {string[]} [deletedIds] */
    write: (rows, deletedIds) => overReplies([list.name, detail.name], writeNow(rows, deletedIds)),
  };
}

/**
 * Writes into the cache now, and again after each reply on its way: that may have been read before the change.
 * @param {string[]} endpointNames
 * @param {Thunk} write
 * @returns {Thunk}
 */
export const overReplies = (endpointNames, write) => (dispatch) => {
  dispatch(write);
  for (const query of dispatch(api.util.getRunningQueriesThunk())) {
    if (endpointNames.includes(query.queryCacheKey.split('(')[0])) query.then(() => dispatch(write));
  }
};

/**
 * Fetches the next pages of a list by itself, where all of it must open offline.
 * @param {import('../effects').On} on
 * @param {{ matchFulfilled: (action: any) => action is any, initiate: Function }} list
 * @param {(filter: any) => boolean | undefined} isWanted
 */
export const fetchWholeList = (on, list, isWanted) =>
  on({
    matcher: list.matchFulfilled,
    async effect({ payload: { pages }, meta }, { dispatch, delay }) {
      const filter = meta.arg.originalArgs;
      if (!isWanted(filter) || !pages.at(-1)?.nextCursor || pages.length >= MOST_PAGES) return;
      // Until this turn ends the query counts as running, and another would be dropped.
      await delay(0);
      dispatch(list.initiate(filter, { direction: 'forward', subscribe: false }));
    },
  });
