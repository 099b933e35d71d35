import { api, tagged } from './api';

/** @import { NamedTown } from '../../../utils/places/towns.js' */
/** @import { Query } from './api' */

/** @typedef {{ url: string, darkUrl: string | null, credits: { name: string, url: string | null }[] }} Tiles */

export const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<{ tiles: Tiles | null }, void>} */
    config: build.query({ query: () => ({ url: '/config' }), providesTags: tagged('Store') }),

    /** @type {Query<{ items: NamedTown[] }, string>} */
    places: build.query({ query: (q) => ({ url: '/places', params: { q } }) }),
  }),
});

export const { useConfigQuery } = placesApi;
