// A store's couriers and its invite code, as its owner sees them.
import { LIMITS } from '../../../utils/limits.js';
import { api, tagged } from './api';

/** @import { SettlementInput } from '../../../utils/couriers/schemas.js' */
/** @import { Courier, Invite, Page } from '../../../utils/types.js' */
/** @import { Keyed, Mutation, Query } from './api' */

/** @template Data @typedef {Promise<{ data: Data } | { error: import('../../../utils/failure.js').Failure }>} Answer */

export const couriersApi = api.injectEndpoints({
  endpoints: (build) => ({
    /**
     * Every page: they come in joining order, so an active courier can be on the last.
     * @type {Query<{ items: Courier[] }, void>}
     */
    couriers: build.query({
      /** @returns {Answer<{ items: Courier[] }>} */
      async queryFn(_arg, _api, _options, fetch) {
        const items = [];
        /** @type {string | null} */
        let cursor = null;
        do {
          const { data, error } = await fetch({
            url: '/couriers',
            params: { limit: LIMITS.pageMax, cursor },
          });
          if (error) return { error };
          const page = /** @type {Page<Courier>} */ (data);
          items.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: { items } };
      },
      providesTags: tagged('Couriers'),
    }),

    /**
     * Having no live code is an answer, not a failure.
     * @type {Query<{ live: Invite | null }, void>}
     */
    invite: build.query({
      /** @returns {Answer<{ live: Invite | null }>} */
      async queryFn(_arg, _api, _options, fetch) {
        const { data = null, error } = await fetch({ url: '/invite' });
        if (error && error.code !== 'not_found') return { error };
        return { data: { live: /** @type {Invite | null} */ (data) } };
      },
      providesTags: tagged('Invite'),
    }),

    /** @type {Mutation<Invite, { idempotencyKey: string }>} */
    renewInvite: build.mutation({
      query: (write) => ({ method: 'POST', url: '/invite', ...write }),
      invalidatesTags: ['Invite'],
    }),

    /** @type {Mutation<Courier, { id: string } & Keyed<{ active: boolean }>>} */
    changeCourier: build.mutation({
      query: ({ id, ...write }) => ({ method: 'PATCH', url: `/couriers/${id}`, ...write }),
      // Deactivation also takes back their orders.
      invalidatesTags: ['Couriers', 'Orders'],
    }),

    /** @type {Mutation<Courier, { id: string } & Keyed<SettlementInput>>} */
    settleCourier: build.mutation({
      query: ({ id, ...write }) => ({ method: 'POST', url: `/couriers/${id}/settle`, ...write }),
      invalidatesTags: ['Couriers'],
    }),
  }),
});

export const {
  useCouriersQuery,
  useInviteQuery,
  useRenewInviteMutation,
  useChangeCourierMutation,
  useSettleCourierMutation,
} = couriersApi;
