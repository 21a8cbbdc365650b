import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api, type Order } from '../../api/generated';
import { ORDER_STATUSES } from '../../domain/orderStatus';
import { getSeoulDate } from '../../domain/seoulTime';
import { isOrderEntry } from '../outbox/commands';
import { commandAcknowledged } from '../outbox/outboxSlice';
import { createCollection } from './createCollection';
import { getRecord } from './table';

export const REQUESTED_INDEX_KEY = 'requested';

/** Copies orders from any other response into the cache. */
export const ordersReceived = createAction<Order[]>('orders/received');
export const ordersEvicted = createAction<string[]>('orders/evicted');

const { endpoints } = api;

const isOrderResult = isAnyOf(
  endpoints.getOrder.matchFulfilled,
  endpoints.createOrder.matchFulfilled,
  endpoints.updateOrder.matchFulfilled,
  endpoints.recordOrderPayment.matchFulfilled,
  endpoints.recordOrderRefund.matchFulfilled,
  endpoints.changeCashReceipt.matchFulfilled,
  endpoints.undoDeposit.matchFulfilled,
);

export const orders = createCollection('orders', {
  events: ['order:created', 'order:updated'],
  storedFields: {
    customerName: z.string(),
    pickupAt: z.iso.datetime({ offset: true }),
    status: z.enum(ORDER_STATUSES),
    total: z.int(),
    items: z.array(z.object({ nameSnapshot: z.string(), choices: z.array(z.unknown()) })),
  },
  getIndexKeys: ({ pickupAt, status }) =>
    status === 'requested'
      ? [getSeoulDate(pickupAt), REQUESTED_INDEX_KEY]
      : [getSeoulDate(pickupAt)],
  addResultCases: (builder, { upsert, evict, remove }) =>
    builder
      .addCase(ordersReceived, (table, { payload }) => upsert(table, payload))
      .addCase(ordersEvicted, (table, { payload }) => payload.forEach(id => evict(table, id)))
      .addCase(commandAcknowledged, (table, { payload: { entry, data } }) => {
        // The server replays the response of a repeated command even after the order's deletion.
        if (isOrderEntry(entry) && getRecord(table, entry.command.orderId)) {
          upsert(table, [data as Order]);
        }
      })
      .addMatcher(isOrderResult, (table, { payload }) => upsert(table, [payload]))
      .addMatcher(endpoints.listOrders.matchFulfilled, (table, { payload }) =>
        upsert(table, payload.items),
      )
      .addMatcher(endpoints.recordDeposits.matchFulfilled, (table, { payload }) =>
        upsert(
          table,
          payload.items.map(deposit => deposit.order),
        ),
      )
      .addMatcher(endpoints.deleteOrder.matchFulfilled, (table, { meta }) =>
        remove(table, meta.arg.originalArgs.orderId),
      ),
});
