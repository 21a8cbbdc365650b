import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Order } from '../../api/generated';
import { comparePickupTime } from '../../domain/pickupOrder';
import type { SeoulDate } from '../../domain/seoulTime';
import { applyOrderEntry } from '../outbox/applyOrderEntry';
import type { OrderEntry } from '../outbox/commands';
import { selectPendingEntriesByOrderId } from '../outbox/outboxSelectors';
import type { RootState } from '../rootReducer';
import { orders, REQUESTED_INDEX_KEY } from './orders';

// These selectors return the server's copy with pending commands applied. An order keeps its
// identity until it changes, so that a memoized row renders only for its own order.

const applyPendingEntries = weakMapMemoize((order: Order, entries: OrderEntry[]) =>
  entries.reduce(applyOrderEntry, order),
);

function applyEntries(order: Order, entries: OrderEntry[] | undefined): Order {
  return entries ? applyPendingEntries(order, entries) : order;
}

function applyEntriesToAll(
  cachedOrders: Order[],
  entriesByOrderId: Record<string, OrderEntry[] | undefined>,
): Order[] {
  return cachedOrders.map(order => applyEntries(order, entriesByOrderId[order.id]));
}

const selectIndexedOrders = createSelector(
  [orders.selectByIndexKey, selectPendingEntriesByOrderId],
  (cachedOrders, entriesByOrderId) =>
    applyEntriesToAll(cachedOrders, entriesByOrderId).sort(comparePickupTime),
);

export function selectOrderById(state: RootState, orderId: string): Order | undefined {
  const order = orders.selectById(state, orderId);
  return order && applyEntries(order, selectPendingEntriesByOrderId(state)[orderId]);
}

/** Returns the orders of `date` by pickup time. Pass `shallowEqual` to `useAppSelector`. */
export function selectOrdersOnDate(state: RootState, date: SeoulDate): Order[] {
  return selectIndexedOrders(state, date);
}

/** Returns the orders awaiting confirmation by pickup time. Pass `shallowEqual`. */
export function selectRequestedOrders(state: RootState): Order[] {
  return selectIndexedOrders(state, REQUESTED_INDEX_KEY).filter(
    order => order.status === 'requested',
  );
}

export const selectRequestedCount = (state: RootState) => selectRequestedOrders(state).length;

/** Returns every cached order, in no particular order. */
export const selectOrders = createSelector(
  [orders.selectAll, selectPendingEntriesByOrderId],
  applyEntriesToAll,
);

export const selectHasOrders = (state: RootState) =>
  Object.values(state.collections[orders.name].index).some(ids => ids.length > 0);
