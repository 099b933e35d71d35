import { AS_KEPT, BY_CURSOR, api, tagged } from './api';

/** @import { Conversation, Message, Page } from '../../../utils/types.js' */
/** @import { List, Mutation, Query } from './api' */

/** @param {string} customerId */
export const threadUrl = (customerId) => `/customers/${encodeURIComponent(customerId)}/messages`;

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {List<Conversation, void>} */
    conversations: build.infiniteQuery({
      query: ({ pageParam }) => ({ url: '/conversations', params: { cursor: pageParam } }),
      infiniteQueryOptions: BY_CURSOR,
      providesTags: tagged('Conversations'),
    }),

    /**
     * Screens read these pages from `threads`, which joins them.
     * @type {Query<Page<Message>, string>}
     */
    newestMessages: build.query({
      query: (customerId) => ({ url: threadUrl(customerId) }),
      providesTags: tagged('Messages'),
      keepUnusedDataFor: 0,
    }),

    /** @type {Query<Page<Message>, { customerId: string, cursor: string }>} */
    olderMessages: build.query({
      query: ({ customerId, cursor }) => ({ url: threadUrl(customerId), params: { cursor } }),
      providesTags: (_page, failure) => (failure ? ['Unanswered'] : []),
      keepUnusedDataFor: 0,
    }),

    /** @type {Mutation<null, { customerId: string, upTo: string }>} */
    markRead: build.mutation({
      query: ({ customerId, upTo }) => ({
        method: 'POST',
        url: `${threadUrl(customerId)}/read`,
        data: { upTo },
      }),
    }),
  }),
});

export const { useConversationsInfiniteQuery, useNewestMessagesQuery, useOlderMessagesQuery } = chatApi;

/**
 * The store's unread messages, which the inbox's first page counts.
 * @param {import('./api').Pages<Conversation> | undefined} inbox
 */
export const unreadIn = (inbox) =>
  /** @type {{ unreadCount?: number } | undefined} */ (inbox?.pages[0])?.unreadCount ?? 0;

export const useUnreadCount = () =>
  useConversationsInfiniteQuery(undefined, {
    ...AS_KEPT,
    selectFromResult: ({ data }) => ({ count: unreadIn(data) }),
  }).count;
