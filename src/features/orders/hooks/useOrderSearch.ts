import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import { useListOrdersQuery } from '../../../api/generated';
import { addDays, toSeoulTimestamp } from '../../../domain/seoulTime';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import {
  getFirstCachedDate,
  selectCustomers,
  selectIsOnline,
  selectOrders,
  useAppSelector,
  useToday,
} from '../../../store';
import { filterOrders, sortOrders, type OrderFilters } from '../orderFilters';

/** Progress of the orders that precede the cached range. `idle` means that more can be loaded. */
export type OlderOrdersState = 'idle' | 'loading' | 'complete' | 'offline' | 'failed';

interface Page {
  filters: OrderFilters;
  cursor: string;
  /** The pickup time of the last order on the previous page. */
  previousPickupAt: string;
}

/** Fetches, one page at a time, the matches before `firstCachedDate`. The cache stores them. */
function useOlderOrders(filters: OrderFilters, firstCachedDate: string, isSettled: boolean) {
  const isOnline = useAppSelector(selectIsOnline);
  const [storedPage, setPage] = useState<Page>();
  const page = storedPage?.filters === filters ? storedPage : undefined;

  const isRangeCached = filters.from !== undefined && filters.from >= firstCachedDate;
  const to = filters.to && filters.to < firstCachedDate ? filters.to : addDays(firstCachedDate, -1);
  const { currentData, error, isError, refetch } = useListOrdersQuery(
    isOnline && isSettled && !isRangeCached ? { ...filters, to, cursor: page?.cursor } : skipToken,
  );
  const nextCursor = currentData?.nextCursor;
  const loadedPickupAt =
    currentData?.items.at(-1)?.pickupAt ??
    page?.previousPickupAt ??
    toSeoulTimestamp(firstCachedDate, '00:00');

  const getState = (): OlderOrdersState => {
    if (isRangeCached || nextCursor === null) {
      return 'complete';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (nextCursor) {
      return 'idle';
    }
    return isError ? 'failed' : 'loading';
  };

  const loadMore = () => {
    if (nextCursor) {
      setPage({ filters, cursor: nextCursor, previousPickupAt: loadedPickupAt });
    }
  };
  return { state: getState(), loadedPickupAt, error, loadMore, retry: refetch };
}

/**
 * Lists the orders that match `filters`, which must keep its identity between renders. The cache
 * covers the last 30 days and everything ahead; the server pages in the rest.
 * `isSettled` is false while the filters are still changing, as between keystrokes.
 */
export function useOrderSearch(filters: OrderFilters) {
  const today = useToday();
  const cachedOrders = useAppSelector(selectOrders);
  const customers = useAppSelector(selectCustomers);
  const isSettled = useDebouncedValue(filters) === filters;
  const { loadedPickupAt, ...olderOrders } = useOlderOrders(
    filters,
    getFirstCachedDate(today),
    isSettled,
  );
  // Orders that earlier searches cached stay hidden until paging reaches them, so rows never jump.
  const hasPagesLeft = olderOrders.state === 'idle' || olderOrders.state === 'loading';
  const oldestShownMs = hasPagesLeft ? Date.parse(loadedPickupAt) : 0;

  const orders = useMemo(
    () =>
      sortOrders(filterOrders(cachedOrders, filters, customers), today).filter(
        order => Date.parse(order.pickupAt) >= oldestShownMs,
      ),
    [cachedOrders, customers, filters, today, oldestShownMs],
  );
  return { filters, isSettled, orders, olderOrders };
}

export type OrderSearch = ReturnType<typeof useOrderSearch>;
