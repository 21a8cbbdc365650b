import { useMemo } from 'react';

import type { Order } from '../../../api/generated';
import { isTerminalStatus } from '../../../domain/orderStatus';
import { getSeoulDate } from '../../../domain/seoulTime';
import { selectOrders, useAppSelector } from '../../../store';
import type { DateRange } from '../periods';

/** Returns a function that lists, by pickup time, the unfinished orders of a date range. */
export function useOpenOrders(): (range: DateRange) => Order[] {
  const orders = useAppSelector(selectOrders);

  return useMemo(() => {
    const entries = orders
      .filter(order => !isTerminalStatus(order.status))
      .sort((first, second) => Date.parse(first.pickupAt) - Date.parse(second.pickupAt))
      .map(order => ({ order, date: getSeoulDate(order.pickupAt) }));
    return ({ from, to }) =>
      entries.filter(({ date }) => from <= date && date <= to).map(({ order }) => order);
  }, [orders]);
}
