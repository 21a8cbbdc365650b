import { type OrderStatus, isActiveStatus } from './orderStatus';

export const MAX_AMOUNT = 99_999_999;
export const MAX_QUANTITY = 99;
export const MAX_LINE_COUNT = 30;

export type PricedLine = { qty: number; unitPrice: number };

export type Balance = { balanceDue: number; refundDue: number };

/** Returns the price of one unit. The server refuses a negative result. */
export const calculateUnitPrice = (
  basePrice: number,
  choices: readonly { priceDelta: number }[],
): number => choices.reduce((price, choice) => price + choice.priceDelta, basePrice);

export const calculateLineTotal = (line: PricedLine): number => line.qty * line.unitPrice;

/** Returns the order total. The server refuses a negative result. */
export const calculateTotal = (lines: readonly PricedLine[], adjustmentAmount = 0): number =>
  lines.reduce((total, line) => total + calculateLineTotal(line), adjustmentAmount);

/** Nothing is owed for a cancelled or rejected order, so all its money is refundable. */
export const calculateBalance = (order: {
  status: OrderStatus;
  total: number;
  amountPaid: number;
}): Balance => {
  const amountOwed = isActiveStatus(order.status) ? order.total : 0;
  return {
    balanceDue: Math.max(amountOwed - order.amountPaid, 0),
    refundDue: Math.max(order.amountPaid - amountOwed, 0),
  };
};
