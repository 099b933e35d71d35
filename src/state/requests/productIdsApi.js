import { LIMITS } from '../../../utils/limits.js';
import { api } from './api';

/** @import { Page, Product } from '../../../utils/types.js' */
/** @import { ProductFilter } from './productsApi' */

export const { useLazyProductIdsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /**
     * The ids of the products that pass a filter. Reading stops once there are more than `most`.
     * @type {import('./api').Query<string[], { filter: ProductFilter, most: number }>}
     */
    productIds: build.query({
      /** @returns {Promise<{ data: string[] } | { error: import('../../../utils/failure.js').Failure }>} */
      async queryFn(
        /** @type {{ filter: ProductFilter, most: number }} */ { filter, most },
        _api,
        _options,
        ask,
      ) {
        const ids = [];
        /** @type {string | null} */
        let cursor = null;
        do {
          const { data, error } = await ask({
            url: '/products',
            params: { ...filter, limit: LIMITS.pageMax, cursor },
          });
          if (error) return { error };
          const page = /** @type {Page<Product>} */ (data);
          ids.push(...page.items.map(({ id }) => id));
          cursor = page.nextCursor;
        } while (cursor !== null && ids.length <= most);
        return { data: ids };
      },
    }),
  }),
});
