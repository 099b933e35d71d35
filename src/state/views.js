// What screens read: the server's answer, or the nearest thing in the cache until there is one.
import { useMemo } from 'react';
import { categoryKey, matchesSearch } from '../../utils/search.js';
import { isLowStock } from '../../utils/stock.js';
import { useAppSelector } from './hooks';
import { cachedOrder } from './orderCache';
import { ordersApi, useOrderQuery, useOrdersInfiniteQuery } from './ordersApi';
import { itemsOf } from './pages';
import { cachedProduct } from './productCache';
import {
  productsApi,
  useCategoriesQuery,
  useMovementsInfiniteQuery,
  useProductQuery,
  useProductsInfiniteQuery,
} from './productsApi';

/** @import { Failure } from '../../utils/failure.js' */
/** @import { OrderStatus, Product } from '../../utils/types.js' */
/** @import { Pages } from './api' */
/** @import { ProductFilter } from './productsApi' */

/** RTK Query also allows for an error thrown by the app's own code. @param {Failure | import('@reduxjs/toolkit').SerializedError | undefined} error @returns {Failure | undefined} */
export const asFailure = (error) =>
  error && ('message' in error ? { code: 'internal' } : /** @type {Failure} */ (error));

/**
 * @template Item
 * @param {{ currentData?: Pages<Item>, error?: Parameters<typeof asFailure>[0], isFetching: boolean, hasNextPage: boolean, fetchNextPage: () => unknown, refetch: () => PromiseLike<unknown> }} query
 * @param {Item[]} [standIn] Shown until the server answers.
 */
function useList({ currentData, error, isFetching, hasNextPage, fetchNextPage, refetch }, standIn) {
  const items = useMemo(() => (currentData ? itemsOf(currentData) : (standIn ?? [])), [currentData, standIn]);
  return {
    items,
    complete: currentData !== undefined && !hasNextPage,
    hasMore: currentData !== undefined && hasNextPage,
    fetching: isFetching,
    failure: asFailure(error),
    fetchMore: fetchNextPage,
    refetch,
  };
}

const selectAllOrders = ordersApi.endpoints.orders.select({});
const selectAllProducts = productsApi.endpoints.products.select({});

/** @param {OrderStatus | undefined} status */
export function useOrders(status) {
  const query = useOrdersInfiniteQuery({ status });
  const all = useAppSelector((state) => (query.currentData ? undefined : selectAllOrders(state).data));
  return useList(
    query,
    useMemo(() => all && itemsOf(all).filter((order) => order.status === status), [all, status]),
  );
}

/** @param {Product} product @param {ProductFilter} filter */
const passes = (product, { q = '', category, lowStock }) =>
  (!lowStock || isLowStock(product)) &&
  (category === undefined || categoryKey(product.category ?? '') === categoryKey(category)) &&
  matchesSearch(product.name, q);

/** @param {ProductFilter} filter Keep it the same object while it means the same. */
export function useProducts(filter) {
  const query = useProductsInfiniteQuery(filter);
  const all = useAppSelector((state) => (query.currentData ? undefined : selectAllProducts(state).data));
  return useList(
    query,
    useMemo(() => all && itemsOf(all).filter((product) => passes(product, filter)), [all, filter]),
  );
}

/** @type {string[]} */
const NO_CATEGORIES = [];

export const useCategories = () => useCategoriesQuery().data?.items ?? NO_CATEGORIES;

/** @param {string} productId */
export const useMovements = (productId) => useList(useMovementsInfiniteQuery(productId));

/** @param {string} id */
export function useOrder(id) {
  const { error, refetch } = useOrderQuery(id);
  return { order: useAppSelector((state) => cachedOrder(state, id)), failure: asFailure(error), refetch };
}

/** @param {string} id */
export function useProduct(id) {
  const { currentData, error, refetch } = useProductQuery(id);
  const product = useAppSelector((state) => currentData ?? cachedProduct(state, id));
  return { product, failure: asFailure(error), refetch };
}
