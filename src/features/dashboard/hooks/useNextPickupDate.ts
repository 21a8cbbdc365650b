import { useMemo } from 'react';

import { isTerminalStatus } from '../../../domain/orderStatus';
import { getSeoulDate, type SeoulDate } from '../../../domain/seoulTime';
import { selectOrders, useAppSelector } from '../../../store';

/** Returns the first date after `date` that has an open order. */
export function useNextPickupDate(date: SeoulDate): SeoulDate | undefined {
  const orders = useAppSelector(selectOrders);
  return useMemo(
    () =>
      orders
        .filter(order => !isTerminalStatus(order.status))
        .map(order => getSeoulDate(order.pickupAt))
        .filter(pickupDate => pickupDate > date)
        .sort()
        .at(0),
    [orders, date],
  );
}
