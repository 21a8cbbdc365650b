import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import { api } from '../../../api/generated';
import { isActiveStatus } from '../../../domain/orderStatus';
import type { SeoulDate } from '../../../domain/seoulTime';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import {
  getFirstCachedDate,
  selectOrdersOnDate,
  selectPickupDay,
  selectSyncRevision,
  useAppDispatch,
  useAppSelector,
  useShop,
  useToday,
  type RootState,
} from '../../../store';
import { getUsualHours } from '../../availability/calendarDays';

const REFETCH_DELAY_MS = 2_000;

export interface DaySummary {
  date: SeoulDate;
  /** Excludes cancelled and rejected orders. Null until the server counts an uncached date. */
  orderCount: number | null;
  dailyCap: number | null;
  state: 'closed' | 'full' | null;
}

function countActiveOrders(state: RootState, date: SeoulDate): number {
  return selectOrdersOnDate(state, date).filter(order => isActiveStatus(order.status)).length;
}

/** Keeps a range of the cached pickup days current, without rendering for the request's state. */
function useFetchPickupDays(from: SeoulDate, to: SeoulDate): void {
  const dispatch = useAppDispatch();
  const revision = useDebouncedValue(useAppSelector(selectSyncRevision), REFETCH_DELAY_MS);
  useFocusEffect(
    useCallback(() => {
      const query = api.endpoints.listPickupDays.initiate({ from, to }, { forceRefetch: true });
      return dispatch(query).unsubscribe;
      // eslint-disable-next-line react-hooks/exhaustive-deps -- each revision needs a refetch
    }, [dispatch, from, to, revision]),
  );
}

/**
 * Summarizes consecutive `dates`. Counts come from the cache, so they include pending changes.
 * Date overrides come from the last response; without one, the weekly hours and cap apply.
 */
export function useDaySummaries(dates: SeoulDate[]): DaySummary[] {
  const shop = useShop();
  const firstCachedDate = getFirstCachedDate(useToday());
  const cachedCounts = useAppSelector(
    state => dates.map(date => countActiveOrders(state, date)),
    shallowEqual,
  );
  const serverDays = useAppSelector(
    state => dates.map(date => selectPickupDay(state, date)),
    shallowEqual,
  );
  useFetchPickupDays(dates[0], dates[dates.length - 1]);

  return dates.map((date, index) => {
    const serverDay = serverDays[index];
    const weekdayHours = getUsualHours(shop, date);
    const isClosed = serverDay ? serverDay.isClosed : weekdayHours === null;
    const dailyCap = serverDay ? serverDay.dailyCap : shop.dailyCap;
    const orderCount = date < firstCachedDate ? serverDay?.orderCount ?? null : cachedCounts[index];
    const isFull = dailyCap !== null && orderCount !== null && orderCount >= dailyCap;
    return { date, orderCount, dailyCap, state: isClosed ? 'closed' : isFull ? 'full' : null };
  });
}
