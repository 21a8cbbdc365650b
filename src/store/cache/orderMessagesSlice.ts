import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { NotificationLog } from '../../api/generated';
import { sessionStarted } from '../session/sessionSlice';
import { changesReceived } from '../sync/syncSlice';

// Bounds what a launch has to read.
export const MAX_LOGGED_ORDER_COUNT = 100;

export interface OrderMessages {
  orderId: string;
  /** Epoch milliseconds. */
  fetchedAt: number;
  logs: NotificationLog[];
}

export const orderMessagesSchema = z.object({
  orderId: z.string(),
  fetchedAt: z.number(),
  logs: z.array(z.looseObject({ id: z.string(), trigger: z.string(), status: z.string() })),
});

type MessagesByOrderId = Record<string, OrderMessages>;

/** The last fetched message log of each recently opened order, which `GET /changes` omits. */
export const orderMessagesSlice = createSlice({
  name: 'orderMessages',
  initialState: {} as MessagesByOrderId,
  reducers: {
    orderMessagesReceived(state, { payload }: PayloadAction<OrderMessages>) {
      state[payload.orderId] = payload;
      Object.values(state)
        .sort((first, second) => second.fetchedAt - first.fetchedAt)
        .slice(MAX_LOGGED_ORDER_COUNT)
        .forEach(({ orderId }) => delete state[orderId]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload }) =>
        Object.fromEntries((payload.cache?.orderMessages ?? []).map(item => [item.orderId, item])),
      )
      .addCase(changesReceived, (state, { payload: { changes } }) => {
        if (changes.isReset) {
          return {};
        }
        changes.deletions.forEach(({ id }) => delete state[id]);
      }),
});

export const { orderMessagesReceived } = orderMessagesSlice.actions;

export function selectOrderMessages(
  state: { orderMessages: MessagesByOrderId },
  orderId: string,
): NotificationLog[] | undefined {
  return state.orderMessages[orderId]?.logs;
}
