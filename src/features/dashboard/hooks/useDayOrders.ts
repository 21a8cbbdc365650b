import { shallowEqual } from 'react-redux';

import type { ApiError } from '../../../api/errors';
import { api, type ListOrdersApiResponse } from '../../../api/generated';
import { addDays, type SeoulDate } from '../../../domain/seoulTime';
import {
  getFirstCachedDate,
  ordersReceived,
  selectHasFirstSync,
  selectOrdersOnDate,
  useAppSelector,
  useToday,
} from '../../../store';

const { useCacheOrdersInRangeQuery } = api.injectEndpoints({
  endpoints: build => ({
    /** Copies every page of a date range's orders into the cache. */
    cacheOrdersInRange: build.query<null, { from: SeoulDate; to: SeoulDate }>({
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

/** Returns the orders of `dayCount` days from `date`, fetched if `date` is older than the cache. */
export function useDayOrders(date: SeoulDate, dayCount = 1) {
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(date, index));
  const isCached = date >= getFirstCachedDate(useToday());
  const hasFirstSync = useAppSelector(selectHasFirstSync);
  const orders = useAppSelector(
    state => dates.flatMap(day => selectOrdersOnDate(state, day)),
    shallowEqual,
  );
  const { isFetching, error, refetch } = useCacheOrdersInRangeQuery(
    { from: date, to: dates[dayCount - 1] },
    { skip: isCached },
  );

  return { orders, isLoading: isCached ? !hasFirstSync : isFetching, error, refetch };
}
