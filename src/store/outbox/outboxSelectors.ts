import { createSelector } from '@reduxjs/toolkit';

import { isOrderEntry, type OrderEntry, type OutboxEntry } from './commands';

interface OutboxState {
  outbox: OutboxEntry[];
}

export const selectOutboxEntries = (state: OutboxState) => state.outbox;

export const selectPendingEntries = createSelector(selectOutboxEntries, entries =>
  entries.filter(entry => entry.state === 'pending'),
);

/** Counts the owner's unsent changes. Having read a chat is not one. */
export const selectPendingCount = (state: OutboxState) =>
  selectPendingEntries(state).filter(({ command }) => command.type !== 'markConversationRead')
    .length;

export const selectOrderEntries = createSelector(selectOutboxEntries, entries =>
  entries.filter(isOrderEntry),
);

/** Returns the order commands that met a conflict or were refused, oldest first. */
export const selectOrderAlerts = createSelector(selectOrderEntries, entries =>
  entries.filter(entry => entry.state !== 'pending'),
);

export const selectPendingEntriesByOrderId = createSelector(selectPendingEntries, entries => {
  const entriesByOrderId: Record<string, OrderEntry[] | undefined> = {};
  for (const entry of entries.filter(isOrderEntry)) {
    const { orderId } = entry.command;
    entriesByOrderId[orderId] = [...(entriesByOrderId[orderId] ?? []), entry];
  }
  return entriesByOrderId;
});

export const selectIsOrderPending = (state: OutboxState, orderId: string) =>
  orderId in selectPendingEntriesByOrderId(state);
