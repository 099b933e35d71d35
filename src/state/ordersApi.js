import { BY_CURSOR, api } from './api';

/** @import { OrderInput } from '../../utils/schemas.js' */
/** @import { Customer, Order, OrderAction, OrderStatus, Page } from '../../utils/types.js' */
/** @import { Create, List, Mutation, Query } from './api' */

const DAY_SECONDS = 24 * 60 * 60;
const CUSTOMERS_SHOWN = 5;

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {List<Order, { status?: OrderStatus }>} */
    orders: build.infiniteQuery({
      query: ({ queryArg, pageParam }) => ({ url: '/orders', params: { ...queryArg, cursor: pageParam } }),
      infiniteQueryOptions: BY_CURSOR,
      providesTags: ['Orders'],
      keepUnusedDataFor: DAY_SECONDS,
    }),

    /**
     * The badge's count and the newest of those orders. It is small, so it also tests the link.
     * @type {Query<Page<Order> & { newCount: number }, void>}
     */
    newOrders: build.query({
      query: () => ({ url: '/orders', params: { status: 'new', limit: 1 } }),
      providesTags: ['NewOrders'],
    }),

    /** @type {Query<Order, string>} */
    order: build.query({
      query: (id) => ({ url: `/orders/${encodeURIComponent(id)}` }),
      providesTags: ['Orders'],
    }),

    /** @type {Mutation<Order, Create<OrderInput>>} */
    createOrder: build.mutation({
      query: (create) => ({ method: 'POST', url: '/orders', ...create }),
      invalidatesTags: ['Customers'],
    }),

    /** @type {Mutation<Order, { id: string, action: OrderAction, data?: { reason: string } }>} */
    actOnOrder: build.mutation({
      query: ({ id, action, data }) => ({ method: 'POST', url: `/orders/${id}/${action}`, data }),
      invalidatesTags: (_order, failure) =>
        failure?.code === 'invalid_transition' ? ['Orders', 'NewOrders'] : [],
    }),

    /** @type {Query<Page<Customer>, string>} */
    customers: build.query({
      query: (q) => ({ url: '/customers', params: { q: q || undefined, limit: CUSTOMERS_SHOWN } }),
      providesTags: ['Customers'],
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
