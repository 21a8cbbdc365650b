import { createSelector } from '@reduxjs/toolkit';

import { selectOrders } from '../../store';
import { filterOrders } from '../orders/orderFilters';

/** Each name is also the `OrderFilters` flag that selects the list's orders. */
const PAYMENT_LIST_NAMES = ['unpaid', 'refundDue', 'cashReceiptDue'] as const;

export type PaymentListName = (typeof PAYMENT_LIST_NAMES)[number];

export const selectPaymentListCounts = createSelector([selectOrders], orders =>
  PAYMENT_LIST_NAMES.map(name => ({
    name,
    orderCount: filterOrders(orders, { [name]: true }).length,
  })),
);
