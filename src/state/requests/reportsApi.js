import { isUnanswered } from '../../../utils/failure.js';
import { api, tagged } from './api';

/** @import { Report, Takings } from '../../../utils/types.js' */
/** @import { Query } from './api' */

/** @typedef {{ report: Report, readAt: number }} LoadedReport */

export const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<Takings, void>} */
    takings: build.query({ query: () => ({ url: '/reports/today' }), providesTags: tagged('Takings') }),

    /**
     * It has no tag of its own: a long one is costly, so `useReport` sets the pace at which it is read again.
     * @type {Query<Report, import('../../../utils/periods.js').Period>}
     */
    report: build.query({
      query: (params) => ({ url: '/reports', params }),
      providesTags: (_report, failure) => (isUnanswered(failure) ? ['Unanswered'] : []),
    }),

    /**
     * The last reports that came, newest first. It asks the server nothing, and is a query so as to join the offline copy.
     * @type {Query<LoadedReport[], void>}
     */
    loadedReports: build.query({
      /** @returns {{ data: LoadedReport[] }} */
      queryFn: (_arg, { getState }) => ({
        data: reportsApi.endpoints.loadedReports.select()(/** @type {any} */ (getState())).data ?? [],
      }),
    }),
  }),
});

export const { useTakingsQuery, useReportQuery, useLoadedReportsQuery } = reportsApi;
