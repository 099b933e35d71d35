// What screens read: the server's answer, or the nearest thing in the cache until there is one.
import { useCallback, useMemo } from 'react';
import { categoryKey, nameMatcher } from '../../utils/search.js';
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
/** @import { Order, OrderStatus, Product } from '../../utils/types.js' */
/** @import { Pages } from './api' */
/** @import { ProductFilter } from './productsApi' */
/** @import { RootState } from './store' */

/**
 * RTK Query also allows for an error thrown by the app's own code.
 * @param {Failure | import('@reduxjs/toolkit').SerializedError | undefined} error
 * @returns {Failure | undefined}
 */
export const asFailure = (error) =>
  error && ('message' in error ? { code: 'internal' } : /** @type {Failure} */ (error));

/**
 * @template Item
 * @typedef {object} ListQuery
 * @property {Pages<Item>} [currentData]
 * @property {Pages<Item>} [data] The last answer, perhaps to another filter.
 * @property {Parameters<typeof asFailure>[0]} [error]
 * @property {boolean} isFetching
 * @property {boolean} hasNextPage
 * @property {() => unknown} fetchNextPage
 * @property {() => PromiseLike<unknown>} refetch
 */

/**
 * @template Item
 * @param {ListQuery<Item>} query
 * @param {(state: RootState) => { data?: Pages<Item> }} [selectWhole] The list with no filter.
 * @param {(item: Item) => boolean} [passes] Filters that list here, until the server answers.
 */
function useList(
  { currentData, data, error, isFetching, hasNextPage, fetchNextPage, refetch },
  selectWhole,
  passes,
) {
  const whole = useAppSelector((state) => (currentData ? undefined : selectWhole?.(state).data));
  const failure = asFailure(error);
  const wholeIsHere = whole?.pages.at(-1)?.nextCursor === null;

  const lastAnswer = useMemo(() => itemsOf(data), [data]);
  const matches = useMemo(() => {
    if (currentData || !passes) return lastAnswer;
    // Narrowing the last answer keeps the rows that will stay, as a search grows letter by letter.
    const narrowed = wholeIsHere ? [] : lastAnswer.filter(passes);
    return narrowed.length > 0 ? narrowed : itemsOf(whole).filter(passes);
  }, [currentData, lastAnswer, whole, wholeIsHere, passes]);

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

const selectAllOrders = ordersApi.endpoints.orders.select({});
const selectAllProducts = productsApi.endpoints.products.select({});

/** @param {OrderStatus | undefined} status */
export function useOrders(status) {
  const hasStatus = useCallback((/** @type {Order} */ order) => order.status === status, [status]);
  return useList(useOrdersInfiniteQuery({ status }), selectAllOrders, hasStatus);
}

/** @param {ProductFilter} filter */
function productTest({ q = '', category, lowStock }) {
  const isFound = nameMatcher(q);
  return (/** @type {Product} */ product) =>
    (!lowStock || isLowStock(product)) &&
    (category === undefined || categoryKey(product.category ?? '') === categoryKey(category)) &&
    isFound(product.name);
}

/** @param {ProductFilter} filter Keep it the same object while it means the same. */
export function useProducts(filter) {
  const isWanted = useMemo(() => productTest(filter), [filter]);
  return useList(useProductsInfiniteQuery(filter), selectAllProducts, isWanted);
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
