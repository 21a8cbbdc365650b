import { useIsFocused } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { useListPickupDaysQuery } from '../../../api/generated';
import { isActiveStatus } from '../../../domain/orderStatus';
import type { SeoulDate } from '../../../domain/seoulTime';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRefetchOnChange } from '../../../hooks/useRefetchOnChange';
import {
  getFirstCachedDate,
  selectOrdersOnDate,
  selectSyncRevision,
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

/**
 * Summarizes consecutive `dates`. Counts come from the cache, so they include pending changes.
 * Date overrides come from the server; until it answers, the weekly hours and cap apply.
 */
export function useDaySummaries(dates: SeoulDate[]): DaySummary[] {
  const shop = useShop();
  const firstCachedDate = getFirstCachedDate(useToday());
  const cachedCounts = useAppSelector(
    state => dates.map(date => countActiveOrders(state, date)),
    shallowEqual,
  );
  const query = useListPickupDaysQuery(
    { from: dates[0], to: dates[dates.length - 1] },
    { skip: !useIsFocused() },
  );
  const revision = useAppSelector(selectSyncRevision);
  useRefetchOnChange(query, useDebouncedValue(revision, REFETCH_DELAY_MS));

  return dates.map((date, index) => {
    const serverDay = query.data?.items.find(day => day.date === date);
    const weekdayHours = getUsualHours(shop, date);
    // `status` reports the lead time first, so it does not reveal a closed day that is near.
    const isClosed = serverDay ? serverDay.slots.length === 0 : weekdayHours === null;
    const dailyCap = serverDay ? serverDay.dailyCap : shop.dailyCap;
    const orderCount = date < firstCachedDate ? serverDay?.orderCount ?? null : cachedCounts[index];
    const isFull = dailyCap !== null && orderCount !== null && orderCount >= dailyCap;
    return { date, orderCount, dailyCap, state: isClosed ? 'closed' : isFull ? 'full' : null };
  });
}
