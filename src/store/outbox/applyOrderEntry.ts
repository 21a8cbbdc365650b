import type { Order } from '../../api/generated';
import { canMarkPaid, listNextStatuses } from '../../domain/orderStatus';
import { calculateBalance } from '../../domain/pricing';
import type { OrderCommand, OrderEntry } from './commands';

/** Tests whether `command` is legal for `order` at `nowMs` and would change it. */
export function canApplyCommand(order: Order, command: OrderCommand, nowMs: number): boolean {
  if (command.type === 'changeOrderStatus') {
    return listNextStatuses(order, nowMs).includes(command.status);
  }
  return command.paid !== order.paid && (!command.paid || canMarkPaid(order.status));
}

function getChangedFields(order: Order, { command, actedAt }: OrderEntry): Partial<Order> {
  if (command.type === 'changeOrderStatus') {
    const rejectReason = command.status === 'rejected' ? command.reason : undefined;
    return { status: command.status, rejectReason: rejectReason ?? null };
  }
  if (command.paid) {
    const amountPaid = Math.max(order.total, order.amountPaid);
    return { paid: true, paidAt: actedAt, amountPaid, amountPaidIfUnpaid: order.amountPaid };
  }
  // An order that version 0.1.0 cached lacks the field.
  const amountPaid = order.amountPaidIfUnpaid ?? 0;
  return { paid: false, paidAt: null, amountPaid, amountPaidIfUnpaid: 0 };
}

/** Predicts the order after the server has processed `entry`. */
export function applyOrderEntry(order: Order, entry: OrderEntry): Order {
  if (!canApplyCommand(order, entry.command, Date.parse(entry.actedAt))) {
    return order;
  }
  const changedOrder = { ...order, ...getChangedFields(order, entry) };
  return { ...changedOrder, ...calculateBalance(changedOrder) };
}
