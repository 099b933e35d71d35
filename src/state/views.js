// What screens read: the server's answer, or the nearest thing in the cache until there is one.
import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { customerRules } from '../../utils/customers/listRules.js';
import { useStoreQuery } from './requests/accountApi';
import { AS_KEPT, failureIn } from './requests/api';
import { useCouriersQuery } from './requests/couriersApi';
import {
  customersApi,
  useCustomerMatchesQuery,
  useCustomerQuery,
  useCustomersInfiniteQuery,
} from './requests/customersApi';
import { useAppSelector } from './hooks';
import { listedCustomers } from './cache/customerCache';
import { MOST_PAGES } from './cache/listCache';
import { orderCache, orderRules } from './cache/orderCache';
import {
  OPEN_ORDERS,
  ordersApi,
  useNewOrdersQuery,
  useOrderQuery,
  useOrdersInfiniteQuery,
} from './requests/ordersApi';
import { itemsOf } from './cache/pages';
import { productCache, productRules } from './cache/productCache';
import {
  BEST_SELLERS,
  productsApi,
  useCategoriesQuery,
  useMovementsInfiniteQuery,
  useProductQuery,
  useProductsByIdQuery,
  useProductsInfiniteQuery,
} from './requests/productsApi';
import { useAreasQuery, usePromotionsQuery } from './requests/termsApi';

/** @import { Area, OrderStatus, Promotion, Store } from '../../utils/types.js' */
/** @import { Pages } from './requests/api' */
/** @import { ProductFilter } from './requests/productsApi' */
/** @import { RootState } from './store' */

/** What a screen shows in place of something that has not come. @param {Parameters<typeof failureIn>[0] & { refetch: () => PromiseLike<unknown> }} query */
const waitingFor = (query) => ({ failure: failureIn(query), refetch: query.refetch });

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
 * @param {import('./cache/listCache').ListRules<Item>} [rules] Draws this list from that one, until the server answers.
 */
function useList(query, selectWhole, rules) {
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

const selectAllOrders = ordersApi.endpoints.orders.select({});
const selectOpenOrders = ordersApi.endpoints.orders.select(OPEN_ORDERS);
const selectAllProducts = productsApi.endpoints.products.select({});
const selectAllCustomers = customersApi.endpoints.customers.select({});
const selectBestSellers = productsApi.endpoints.products.select(BEST_SELLERS);

/** Every order that the device keeps: the newest, and all that are open. */
const selectKeptOrders = createSelector(
  [(/** @type {RootState} */ state) => selectAllOrders(state).data, (state) => selectOpenOrders(state).data],
  (newest, open) => {
    const items = uniqBy([...itemsOf(newest), ...itemsOf(open)], 'id');
    return {
      data: newest && { ...newest, pages: [{ items, nextCursor: newest.pages.at(-1)?.nextCursor ?? null }] },
    };
  },
);

/** @param {{ status?: OrderStatus, customerId?: string, q?: string }} filter @param {{ skip: boolean }} [options] */
export function useOrders({ status, customerId, q }, options) {
  const rules = useMemo(() => orderRules({ status, customerId, q }), [status, customerId, q]);
  return useList(useOrdersInfiniteQuery({ status, customerId, q }, options), selectKeptOrders, rules);
}

export const useHasNoOrders = () =>
  useAppSelector((state) => selectAllOrders(state).data?.pages[0].items.length === 0);

const OPEN_RULES = orderRules(OPEN_ORDERS);

/** The open orders, and how many there are in each stage. */
export function useOpenOrders() {
  const query = useOrdersInfiniteQuery(OPEN_ORDERS, AS_KEPT);
  const list = useList(query, selectKeptOrders, OPEN_RULES);
  const { items, complete } = list;
  const counted = useMemo(() => countBy(items, 'status'), [items]);
  const told = useNewOrdersQuery(undefined, { ...AS_KEPT, skip: complete }).data?.openCounts;
  return {
    ...list,
    isCutShort: list.hasMore && (query.data?.pages.length ?? 0) >= MOST_PAGES,
    counts: /** @type {Partial<Record<OrderStatus, number>> | undefined} */ (complete ? counted : told),
  };
}

/** @param {ProductFilter} filter Keep it the same object while it means the same. */
export function useProducts(filter) {
  const rules = useMemo(() => productRules(filter), [filter]);
  return useList(
    useProductsInfiniteQuery(filter),
    filter.sort ? selectBestSellers : selectAllProducts,
    rules,
  );
}

/** @type {string[]} */
const NO_CATEGORIES = [];

export const useCategories = () => useCategoriesQuery().data?.items ?? NO_CATEGORIES;

/** @param {string} productId */
export const useMovements = (productId) => useList(useMovementsInfiniteQuery(productId));

/** @param {string | undefined} id */
export const useCachedOrder = (id) =>
  useAppSelector((state) => (id ? orderCache.newest(state).get(id) : undefined));

/** @param {string} id */
export const useOrder = (id) => ({ ...waitingFor(useOrderQuery(id)), order: useCachedOrder(id) });

/** @param {string} id */
export const useProduct = (id) => ({
  ...waitingFor(useProductQuery(id)),
  product: useAppSelector((state) => productCache.newest(state).get(id)),
  deleted: useAppSelector((state) => id in state.deletedProducts),
});

/**
 * The products with these ids, as far as they are known. Once `complete`, one that is missing has been deleted.
 * @param {string[]} ids
 */
export function useProductsById(ids) {
  const cached = useAppSelector(productCache.newest);
  const missing = ids.filter((id) => !cached.has(id));
  const query = useProductsByIdQuery({ ids: missing }, { skip: missing.length === 0 });
  const byId = useMemo(
    () =>
      new Map([
        ...(query.data ?? []).map((product) => /** @type {const} */ ([product.id, product])),
        ...cached,
      ]),
    [query.data, cached],
  );
  return { ...waitingFor(query), byId, complete: missing.length === 0 || query.currentData !== undefined };
}

export function useStore() {
  const query = useStoreQuery(undefined, AS_KEPT);
  return { ...waitingFor(query), store: query.data };
}

export function useAreas() {
  const query = useAreasQuery(undefined, AS_KEPT);
  return { ...waitingFor(query), areas: query.data?.items };
}

export function usePromotions() {
  const query = usePromotionsQuery(undefined, AS_KEPT);
  return { ...waitingFor(query), promotions: query.data?.items };
}

export function useCouriers() {
  const query = useCouriersQuery(undefined, AS_KEPT);
  return { ...waitingFor(query), couriers: query.data?.items };
}

/** @typedef {{ store: Store, areas: Area[], promotions: Promotion[] }} Terms */

/** All that a delivery is priced and scheduled by, once all of it is at hand. */
export function useTerms() {
  const parts = /** @type {const} */ ([useStore(), useAreas(), usePromotions()]);
  const [{ store }, { areas }, { promotions }] = parts;
  return {
    terms: store && areas && promotions && { store, areas, promotions },
    failure: parts.find(({ failure }) => failure)?.failure,
    refetch: () => Promise.all(parts.map(({ refetch }) => refetch())),
  };
}

/** The customers whose name or phone holds `search`; none while it is empty. @param {string} search */
export function useCustomerMatches(search) {
  const query = useCustomerMatchesQuery(search, { skip: search === '' });
  return {
    failure: failureIn(query),
    searching: query.isFetching,
    found: (search && query.data?.items) || [],
  };
}

/** @param {import('../../utils/customers/listRules.js').CustomerFilter} filter Keep it the same object while it means the same. */
export function useCustomers(filter) {
  const rules = useMemo(() => customerRules(filter), [filter]);
  return useList(useCustomersInfiniteQuery(filter), selectAllCustomers, rules);
}

/** `record` is as much of the `customer` as a list holds, which is there sooner, and offline. @param {string | undefined} id */
export function useCustomer(id) {
  const query = useCustomerQuery(id ?? '', { skip: !id });
  const customer = query.currentData;
  const listed = useAppSelector((state) => (id && !customer ? listedCustomers(state).get(id) : undefined));
  return { ...waitingFor(query), customer, record: customer ?? listed };
}
