import { shallowEqual } from 'react-redux';

import type { ApiError } from '../../../api/errors';
import { api, type ListOrdersApiResponse } from '../../../api/generated';
import type { SeoulDate } from '../../../domain/seoulTime';
import {
  getFirstCachedDate,
  ordersReceived,
  selectHasFirstSync,
  selectOrdersOnDate,
  useAppSelector,
  useToday,
} from '../../../store';

const { useCacheOrdersOnDateQuery } = api.injectEndpoints({
  endpoints: build => ({
    /** Copies every page of a date's orders into the cache. */
    cacheOrdersOnDate: build.query<null, SeoulDate>({
      async queryFn(date, { dispatch }, _options, sendRequest) {
        let cursor: string | null = null;
        do {
          const params = { from: date, to: date, cursor };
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

/** Returns the orders of `date`, and fetches them when the date is older than the cache. */
export function useDayOrders(date: SeoulDate) {
  const isCached = date >= getFirstCachedDate(useToday());
  const hasFirstSync = useAppSelector(selectHasFirstSync);
  const orders = useAppSelector(state => selectOrdersOnDate(state, date), shallowEqual);
  const { isFetching, error, refetch } = useCacheOrdersOnDateQuery(date, { skip: isCached });

  return { orders, isLoading: isCached ? !hasFirstSync : isFetching, error, refetch };
}
