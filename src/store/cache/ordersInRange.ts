import type { ApiError } from '../../api/errors';
import { api, type ListOrdersApiResponse } from '../../api/generated';
import type { DateRange } from '../../domain/seoulTime';
import { ordersReceived } from './orders';

export const { useCacheOrdersInRangeQuery } = api.injectEndpoints({
  endpoints: build => ({
    /** Copies every page of a date range's orders into the cache. */
    cacheOrdersInRange: build.query<null, DateRange>({
      async queryFn(range, { dispatch }, _options, sendRequest) {
        let cursor: string | null = null;
        do {
          const params = { ...range, cursor };
          const result: { data?: unknown; error?: ApiError } = await sendRequest({
            url: '/orders',
            params,
          });
          if (result.error) {
            return { error: result.error };
          }
          const page = result.data as ListOrdersApiResponse;
          dispatch(ordersReceived(page.items));
          cursor = page.nextCursor;
        } while (cursor);
        return { data: null };
      },
    }),
  }),
});
