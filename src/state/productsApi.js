import { BY_CURSOR, api } from './api';

/** @import { MovementInput, ProductChange, ProductInput } from '../../utils/schemas.js' */
/** @import { Movement, Photo, Product } from '../../utils/types.js' */
/** @import { Create, List, Mutation, Query } from './api' */

/** @typedef {{ q?: string, category?: string, lowStock?: true }} ProductFilter */

/** @param {string} id */
const productUrl = (id) => `/products/${encodeURIComponent(id)}`;

export const productsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {List<Product, ProductFilter>} */
    products: build.infiniteQuery({
      query: ({ queryArg, pageParam }) => ({ url: '/products', params: { ...queryArg, cursor: pageParam } }),
      infiniteQueryOptions: BY_CURSOR,
      providesTags: ['Products'],
    }),

    /** Once no screen shows it, a list's copy is the fresher one. @type {Query<Product, string>} */
    product: build.query({
      query: (id) => ({ url: productUrl(id) }),
      providesTags: ['Products'],
      keepUnusedDataFor: 0,
    }),

    /** @type {Query<{ items: string[] }, void>} */
    categories: build.query({ query: () => ({ url: '/categories' }), providesTags: ['Categories'] }),

    /** @type {Mutation<Product, Create<ProductInput>>} */
    createProduct: build.mutation({
      query: (create) => ({ method: 'POST', url: '/products', ...create }),
      invalidatesTags: ['Products', 'Categories'],
    }),

    /** @type {Mutation<Product, { id: string, data: ProductChange }>} */
    changeProduct: build.mutation({
      query: ({ id, data }) => ({ method: 'PATCH', url: productUrl(id), data }),
      invalidatesTags: ['Products', 'Categories'],
    }),

    /** @type {Mutation<{ outcome: 'deleted' | 'deactivated' }, string>} */
    deleteProduct: build.mutation({
      query: (id) => ({ method: 'DELETE', url: productUrl(id) }),
      invalidatesTags: ['Products', 'Categories'],
    }),

    /** @type {Mutation<Photo, NonNullable<import('./http').Request['photo']>>} */
    uploadPhoto: build.mutation({ query: (photo) => ({ url: '/images', photo }) }),

    /** @type {List<Movement, string>} */
    movements: build.infiniteQuery({
      query: ({ queryArg, pageParam }) => ({
        url: `${productUrl(queryArg)}/stock-movements`,
        params: { cursor: pageParam },
      }),
      infiniteQueryOptions: BY_CURSOR,
      providesTags: ['Products'],
    }),

    /** @type {Mutation<Movement & { stock: number }, Create<MovementInput> & { id: string }>} */
    adjustStock: build.mutation({
      query: ({ id, ...create }) => ({ method: 'POST', url: `${productUrl(id)}/stock-movements`, ...create }),
      invalidatesTags: ['Products'],
    }),
  }),
});

export const {
  useProductsInfiniteQuery,
  useProductQuery,
  useCategoriesQuery,
  useCreateProductMutation,
  useChangeProductMutation,
  useDeleteProductMutation,
  useUploadPhotoMutation,
  useMovementsInfiniteQuery,
  useAdjustStockMutation,
} = productsApi;
