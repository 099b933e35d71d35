// A store's couriers, as its owner sees them.
import { LIMITS } from '../../../utils/limits.js';
import { api, tagged } from './api';

/** @import { Courier, Page } from '../../../utils/types.js' */
/** @import { Query } from './api' */

export const couriersApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<Page<Courier>, void>} */
    couriers: build.query({
      query: () => ({ url: '/couriers', params: { limit: LIMITS.pageMax } }),
      providesTags: tagged('Couriers'),
    }),
  }),
});

export const { useCouriersQuery } = couriersApi;
