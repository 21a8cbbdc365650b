import { addDays, getSeoulDate, toSeoulTimestamp, type SeoulDate } from '../../domain/seoulTime';
import { selectOrderEntries } from '../outbox/outboxSelectors';
import { getServerNow } from '../sync/syncSelectors';
import type { AppThunk } from '../types';
import { conversations, conversationsEvicted } from './conversations';
import { orders, ordersEvicted } from './orders';
import { pickupDaysEvicted } from './pickupDaysSlice';

// Equal to RECENT_DAY_COUNT in server/danji/sync.
const CACHED_DAY_COUNT = 30;

/** Returns the earliest pickup date for which the cache holds every order. */
export function getFirstCachedDate(today: SeoulDate): SeoulDate {
  return addDays(today, -CACHED_DAY_COUNT);
}

/** Bounds the cache of a device that stays signed in for years. */
export const evictOldRecords = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  // The margin keeps the cached range complete if the clock was ahead at launch.
  const oldestDate = addDays(getFirstCachedDate(getSeoulDate(getServerNow(state))), -7);
  const oldestMs = Date.parse(toSeoulTimestamp(oldestDate, '00:00'));
  const queuedIds = new Set(selectOrderEntries(state).map(entry => entry.command.orderId));
  const oldOrders = orders
    .selectAll(state)
    .filter(order => Date.parse(order.pickupAt) < oldestMs && !queuedIds.has(order.id));
  dispatch(ordersEvicted(oldOrders.map(order => order.id)));
  const oldConversations = conversations
    .selectAll(state)
    .filter(({ lastMessageAt, unread }) => Date.parse(lastMessageAt) < oldestMs && unread === 0);
  dispatch(conversationsEvicted(oldConversations.map(conversation => conversation.id)));
  dispatch(pickupDaysEvicted(oldestDate));
};
