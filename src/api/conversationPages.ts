import { baseApi } from './baseApi';
import type { ConversationPage } from './generated';

// The generator writes no infinite queries.
export const { useListConversationPagesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listConversationPages: build.infiniteQuery<ConversationPage, { q: string }, number>({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: '/conversations',
        params: { ...queryArg, cursor: pageParam },
      }),
    }),
  }),
});
