import { BY_CURSOR, api, tagged } from './api';

/** @import { Customer, CustomerDetail, CustomerRecord, Page } from '../../../utils/types.js' */
/** @import { Keyed, List, Mutation, Query } from './api' */

/** With no `sort`, by name. @typedef {{ q?: string, sort?: 'recent' | 'spent' }} CustomerFilter */
/** @typedef {Pick<Customer, 'name' | 'phone'>} Identity */

const MATCHES_SHOWN = 5;

/** @param {string} id */
const urlOf = (id) => `/customers/${encodeURIComponent(id)}`;

export const customersApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {List<CustomerRecord, CustomerFilter>} */
    customers: build.infiniteQuery({
      query: ({ queryArg, pageParam }) => ({ url: '/customers', params: { ...queryArg, cursor: pageParam } }),
      infiniteQueryOptions: BY_CURSOR,
      providesTags: tagged('Customers'),
    }),

    /**
     * The few whom a name or a phone finds best.
     * @type {Query<Page<CustomerRecord>, string>}
     */
    customerMatches: build.query({
      query: (q) => ({ url: '/customers', params: { q, limit: MATCHES_SHOWN } }),
      providesTags: tagged('Customers'),
    }),

    /** @type {Query<CustomerDetail, string>} */
    customer: build.query({
      query: (id) => ({ url: urlOf(id) }),
      providesTags: tagged('Customers'),
    }),

    /** @type {Mutation<CustomerDetail, Keyed<Identity>>} */
    createCustomer: build.mutation({
      query: (write) => ({ method: 'POST', url: '/customers', ...write }),
    }),

    /** @type {Mutation<CustomerDetail, { id: string } & Keyed<Partial<Identity> & { seen: Partial<Identity> }>>} */
    changeCustomer: build.mutation({
      query: ({ id, ...write }) => ({ method: 'PATCH', url: urlOf(id), ...write }),
    }),
  }),
});

export const {
  useCustomersInfiniteQuery,
  useCustomerMatchesQuery,
  useCustomerQuery,
  useCreateCustomerMutation,
  useChangeCustomerMutation,
} = customersApi;
