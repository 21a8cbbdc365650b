import { shallowEqual } from 'react-redux';

import { addDays, type SeoulDate } from '../../../domain/seoulTime';
import {
  getFirstCachedDate,
  selectHasFirstSync,
  selectOrdersOnDate,
  useAppSelector,
  useCacheOrdersInRangeQuery,
  useToday,
} from '../../../store';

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
