import { LIMITS } from '../../utils/limits.js';
import { BY_CURSOR, api, tagged } from './api';

/** @import { OrderInput } from '../../utils/schemas.js' */
/** @import { Customer, Order, OrderAction, OrderStatus, Page } from '../../utils/types.js' */
/** @import { Keyed, List, Mutation, Query } from './api' */

/** @typedef {{ status?: OrderStatus, open?: true, limit?: number }} OrderFilter */

/** @type {OrderFilter} */
export const OPEN_ORDERS = { open: true, limit: LIMITS.pageMax };

const DAY_SECONDS = 24 * 60 * 60;
const CUSTOMERS_SHOWN = 5;

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {List<Order, OrderFilter>} */
    orders: build.infiniteQuery({
      query: ({ queryArg, pageParam }) => ({ url: '/orders', params: { ...queryArg, cursor: pageParam } }),
      infiniteQueryOptions: BY_CURSOR,
      providesTags: tagged('Orders'),
      keepUnusedDataFor: DAY_SECONDS,
    }),

    /**
     * The badge's count and the newest of those orders.
     * @type {Query<Page<Order> & { newCount: number }, void>}
     */
    newOrders: build.query({
      query: () => ({ url: '/orders', params: { status: 'new', limit: 1 } }),
      providesTags: tagged('NewOrders'),
    }),

    /** @type {Query<Order, string>} */
    order: build.query({
      query: (id) => ({ url: `/orders/${encodeURIComponent(id)}` }),
      providesTags: tagged('Orders'),
    }),

    /** @type {Mutation<Order, Keyed<OrderInput>>} */
    createOrder: build.mutation({
      query: (write) => ({ method: 'POST', url: '/orders', ...write }),
    }),

    /** @type {Mutation<Order, { id: string, action: OrderAction } & Keyed<{ reason: string } | undefined>>} */
    actOnOrder: build.mutation({
      query: ({ id, action, ...write }) => ({ method: 'POST', url: `/orders/${id}/${action}`, ...write }),
      invalidatesTags: (_order, failure) =>
        failure?.code === 'invalid_transition' ? ['Orders', 'NewOrders'] : [],
    }),

    /** @type {Query<Page<Customer>, string>} */
    customers: build.query({
      query: (q) => ({ url: '/customers', params: { q: q || undefined, limit: CUSTOMERS_SHOWN } }),
      providesTags: tagged('Customers'),
    }),
  }),
});

export const {
  useOrdersInfiniteQuery,
  useNewOrdersQuery,
  useOrderQuery,
  useCreateOrderMutation,
  useActOnOrderMutation,
  useCustomersQuery,
} = ordersApi;
