/** Search and ordering of cached orders. server/danji/orders/search.py applies the same filters. */
import type { Customer, Order } from '../../api/generated';
import type { OrderStatus } from '../../domain/orderStatus';
import { isCashReceiptDue } from '../../domain/paymentState';
import {
  getSeoulDate,
  toSeoulTimestamp,
  type DateRange,
  type SeoulDate,
} from '../../domain/seoulTime';
import { createTextMatcher, normalizeText } from '../../domain/text';
import { createContactMatcher } from '../customers/contactMatcher';

export interface OrderFilters extends Partial<DateRange> {
  q?: string;
  status?: OrderStatus;
  unpaid?: boolean;
  refundDue?: boolean;
  cashReceiptDue?: boolean;
  customerId?: string;
}

export function hasFilters(filters: OrderFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** Matches the name and phone that an order was placed under, and its customer's current ones. */
function createOrderMatcher(query: string, customers: Customer[]): (order: Order) => boolean {
  const matchesContact = createContactMatcher(query);
  const matchesText = createTextMatcher(query);
  const orderNumber = query.normalize('NFKC').replace(/^#/, '');
  const customerIds = new Set(
    customers.filter(({ name, phone }) => matchesContact(name, phone)).map(({ id }) => id),
  );
  return order =>
    customerIds.has(order.customerId) ||
    matchesContact(order.customerName, order.phone) ||
    matchesText(order.depositorName) ||
    String(order.number) === orderNumber;
}

export function filterOrders(
  orders: Order[],
  filters: OrderFilters,
  customers: Customer[] = [],
): Order[] {
  const { status, unpaid, refundDue, cashReceiptDue, customerId, from, to } = filters;
  const query = normalizeText(filters.q ?? '');
  const matchesQuery = query ? createOrderMatcher(query, customers) : null;
  return orders.filter(
    order =>
      (!status || order.status === status) &&
      (!unpaid || order.balanceDue > 0) &&
      (!refundDue || order.refundDue > 0) &&
      (!cashReceiptDue || isCashReceiptDue(order)) &&
      (!customerId || order.customerId === customerId) &&
      (!from || getSeoulDate(order.pickupAt) >= from) &&
      (!to || getSeoulDate(order.pickupAt) <= to) &&
      (!matchesQuery || matchesQuery(order)),
  );
}

/** Sorts today's and later pickups soonest first, followed by past ones, latest first. */
export function sortOrders(orders: Order[], today: SeoulDate): Order[] {
  const todayStartMs = Date.parse(toSeoulTimestamp(today, '00:00'));
  const entries = orders
    .map(order => ({ order, pickupMs: Date.parse(order.pickupAt) }))
    .sort(
      (first, second) =>
        first.pickupMs - second.pickupMs || first.order.number - second.order.number,
    );
  const upcomingEntries = entries.filter(entry => entry.pickupMs >= todayStartMs);
  const pastEntries = entries.filter(entry => entry.pickupMs < todayStartMs).reverse();
  return [...upcomingEntries, ...pastEntries].map(entry => entry.order);
}
