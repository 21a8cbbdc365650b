import { isActiveStatus, isEditableStatus, type OrderStatus } from './orderStatus';

interface PayableOrder {
  status: OrderStatus;
  paid: boolean;
  amountPaid: number;
  balanceDue: number;
  paymentDueAt: string | null;
  cashReceiptNumber: string;
  cashReceiptIssuedAt: string | null;
}

/** A part payment meets the deadline, so that a later surcharge does not flag a paying customer. */
export function isPaymentOverdue(order: PayableOrder, nowMs: number): boolean {
  const isUnpaid = order.amountPaid === 0 && order.balanceDue > 0;
  const hasDeadlinePassed = order.paymentDueAt !== null && Date.parse(order.paymentDueAt) < nowMs;
  return isUnpaid && hasDeadlinePassed && isEditableStatus(order.status);
}

export function isCashReceiptDue(order: PayableOrder): boolean {
  const isRequested = order.cashReceiptNumber !== '' && order.cashReceiptIssuedAt === null;
  return isRequested && order.paid && isActiveStatus(order.status);
}
