import AsyncStorage from '@react-native-async-storage/async-storage';
import takeWhile from 'lodash/takeWhile';
import { shallowEqual } from 'react-redux';
import { accountApi } from './accountApi';
import { api } from './api';
import { synced } from './connection';
import { cachedOrderLists } from './orderCache';
import { ordersApi } from './ordersApi';
import { productsApi } from './productsApi';

/** @import { AppDispatch, RootState } from './store' */

/** A copy in another shape needs another key. */
const COPY = 'account.offlineCopy.1';
const SYNCED_AT = 'account.syncedAt';

/** Android reads at most about 2 MB from one entry, and a character can take three bytes. */
const BUDGET_CHARACTERS = 600_000;

/**
 * The first pages of a list that fit, the last perhaps cut short. A restored list is fetched again from its start.
 * @param {import('./api').Pages<unknown>} list
 * @param {number} budget
 */
function fitted({ pages, pageParams }, budget) {
  let left = budget;
  const kept = [];
  for (const { items, nextCursor } of pages) {
    const fitting = takeWhile(items, (item) => (left -= JSON.stringify(item).length) >= 0);
    // An empty cursor still says that there is more.
    kept.push({ items: fitting, nextCursor: left < 0 ? '' : nextCursor });
    if (left < 0) break;
  }
  return { pages: kept, pageParams: pageParams.slice(0, kept.length) };
}

/** The only parts of the cache that reach the disk. @param {RootState} state */
function keptParts(state) {
  const products = productsApi.endpoints.products.select({})(state).data;
  return {
    lists: [
      ...cachedOrderLists(state).map(({ filter, list }) => ({
        endpointName: 'orders',
        arg: filter,
        value: list,
      })),
      ...(products ? [{ endpointName: 'products', arg: {}, value: products }] : []),
    ],
    others: [
      { endpointName: 'newOrders', value: ordersApi.endpoints.newOrders.select()(state).data },
      { endpointName: 'categories', value: productsApi.endpoints.categories.select()(state).data },
      { endpointName: 'store', value: accountApi.endpoints.store.select()(state).data },
    ].filter(({ value }) => value !== undefined),
  };
}

/** Gives the function that saves the copy. The lists are written only when one of them has changed. */
export function offlineCopyWriter() {
  /** @type {unknown[]} */
  let written = [];

  /** @param {RootState} state */
  return async (state) => {
    const { account } = state.session;
    if (!account) return;
    const { lists, others } = keptParts(state);
    const values = [...lists, ...others].map(({ value }) => value);
    const writes = [AsyncStorage.setItem(SYNCED_AT, JSON.stringify(state.connection.syncedAt))];

    if (!shallowEqual(values, written)) {
      written = values;
      const cut = lists.map((list) => ({
        ...list,
        value: fitted(list.value, BUDGET_CHARACTERS / lists.length),
      }));
      writes.push(
        AsyncStorage.setItem(
          COPY,
          JSON.stringify({ ownerId: account.profile.id, entries: [...cut, ...others] }),
        ),
      );
    }
    await Promise.all(writes);
  };
}

/** @param {AppDispatch} dispatch @param {string} ownerId */
export async function restoreOfflineCopy(dispatch, ownerId) {
  const [copy, syncedAt] = (await AsyncStorage.multiGet([COPY, SYNCED_AT])).map(([, json]) =>
    JSON.parse(json ?? 'null'),
  );
  if (copy?.ownerId !== ownerId) return;
  dispatch(api.util.upsertQueryEntries(copy.entries));
  dispatch(synced(syncedAt));
}
