import { api } from './api';

/** @import { SignInInput, SignUpInput, StoreInput } from '../../utils/schemas.js' */
/** @import { Locale, Profile, Store } from '../../utils/types.js' */
/** @import { Mutation, Query } from './api' */
/** @import { Account } from './session' */

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<Account, SignUpInput>} */
    signUp: build.mutation({ query: (data) => ({ method: 'POST', url: '/auth/sign-up', data }) }),

    /** @type {Mutation<Account, SignInInput>} */
    signIn: build.mutation({ query: (data) => ({ method: 'POST', url: '/auth/sign-in', data }) }),

    /** @type {Mutation<Profile, Locale>} */
    setLocale: build.mutation({
      query: (locale) => ({ method: 'PATCH', url: '/profile', data: { locale } }),
    }),

    /** @type {Mutation<null, string>} */
    registerDevice: build.mutation({
      query: (token) => ({ method: 'PUT', url: '/device', data: { token, platform: 'android' } }),
    }),

    /** @type {Query<Store, void>} */
    store: build.query({ query: () => ({ url: '/store' }), providesTags: ['Store'] }),

    /** @type {Mutation<Store, StoreInput>} */
    createStore: build.mutation({ query: (data) => ({ method: 'POST', url: '/store', data }) }),

    /** @type {Mutation<Store, StoreInput>} */
    changeStore: build.mutation({ query: (data) => ({ method: 'PATCH', url: '/store', data }) }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useStoreQuery,
  useLazyStoreQuery,
  useCreateStoreMutation,
  useChangeStoreMutation,
} = accountApi;
