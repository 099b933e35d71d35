import AsyncStorage from '@react-native-async-storage/async-storage';
import takeWhile from 'lodash/takeWhile';
import { accountApi } from './accountApi';
import { api } from './api';
import { synced } from './connection';
import { cachedOrderLists } from './orderCache';
import { ordersApi } from './ordersApi';
import { productsApi } from './productsApi';

/** @import { AppDispatch, RootState } from './store' */

/** A copy in another shape needs another key. */
const KEY = 'account.offlineCopy.1';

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
function entriesToKeep(state) {
  const products = productsApi.endpoints.products.select({})(state).data;
  const lists = [
    ...cachedOrderLists(state).map(({ filter, list }) => ({ endpointName: 'orders', arg: filter, list })),
    ...(products ? [{ endpointName: 'products', arg: {}, list: products }] : []),
  ];
  return [
    ...lists.map(({ list, ...entry }) => ({
      ...entry,
      value: fitted(list, BUDGET_CHARACTERS / lists.length),
    })),
    { endpointName: 'newOrders', value: ordersApi.endpoints.newOrders.select()(state).data },
    { endpointName: 'categories', value: productsApi.endpoints.categories.select()(state).data },
    { endpointName: 'store', value: accountApi.endpoints.store.select()(state).data },
  ].filter(({ value }) => value !== undefined);
}

/** @param {RootState} state */
export async function saveOfflineCopy(state) {
  const { account } = state.session;
  if (!account) return;
  const copy = {
    ownerId: account.profile.id,
    syncedAt: state.connection.syncedAt,
    entries: entriesToKeep(state),
  };
  await AsyncStorage.setItem(KEY, JSON.stringify(copy));
}

/** @param {AppDispatch} dispatch @param {string} ownerId */
export async function restoreOfflineCopy(dispatch, ownerId) {
  const copy = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
  if (copy?.ownerId !== ownerId) return;
  dispatch(api.util.upsertQueryEntries(copy.entries));
  dispatch(synced(copy.syncedAt));
}
