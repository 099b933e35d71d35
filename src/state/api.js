import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './http';

export const TAGS = /** @type {const} */ ([
  'Store',
  'Orders',
  'NewOrders',
  'Products',
  'Categories',
  'Customers',
]);

/** Each subject adds its endpoints. What is cached shows at once, and is fetched again behind it. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** How every list of the API is paged. */
export const BY_CURSOR = {
  initialPageParam: /** @type {string | null} */ (null),
  /** @param {import('../../utils/types.js').Page<any>} page */
  getNextPageParam: (page) => page.nextCursor,
};

/** @typedef {{ api: ReturnType<typeof api.reducer> }} ApiState */
/**
 * @typedef {import('@reduxjs/toolkit').ThunkAction<void, ApiState, unknown, import('@reduxjs/toolkit').UnknownAction>} Thunk
 */

/**
 * @template Item
 * @typedef {import('@reduxjs/toolkit/query').InfiniteData<import('../../utils/types.js').Page<Item>, string | null>} Pages
 */

/**
 * @template Result, Arg
 * @typedef {import('@reduxjs/toolkit/query').QueryDefinition<Arg, typeof baseQuery, (typeof TAGS)[number], Result, 'api'>} Query
 */
/**
 * @template Result, Arg
 * @typedef {import('@reduxjs/toolkit/query').MutationDefinition<Arg, typeof baseQuery, (typeof TAGS)[number], Result, 'api'>} Mutation
 */
/**
 * @template Item, Arg
 * @typedef {import('@reduxjs/toolkit/query').InfiniteQueryDefinition<Arg, string | null, typeof baseQuery, (typeof TAGS)[number], import('../../utils/types.js').Page<Item>, 'api'>} List
 */

/**
 * The body of a create, and the key that makes its repeat harmless.
 * @template Body
 * @typedef {{ data: Body, idempotencyKey: string }} Create
 */
