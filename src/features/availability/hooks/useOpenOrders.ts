import { useMemo } from 'react';

import type { Order } from '../../../api/generated';
import { isTerminalStatus } from '../../../domain/orderStatus';
import { comparePickupTime } from '../../../domain/pickupOrder';
import { getSeoulDate, type DateRange } from '../../../domain/seoulTime';
import { selectOrders, useAppSelector } from '../../../store';

/** Returns a function that lists, by pickup time, the unfinished orders of a date range. */
export function useOpenOrders(): (range: DateRange) => Order[] {
  const orders = useAppSelector(selectOrders);

  return useMemo(() => {
    const entries = orders
      .filter(order => !isTerminalStatus(order.status))
      .sort(comparePickupTime)
      .map(order => ({ order, date: getSeoulDate(order.pickupAt) }));
    return ({ from, to }) =>
      entries.filter(({ date }) => from <= date && date <= to).map(({ order }) => order);
  }, [orders]);
}
