export const ORDER_STATUSES = [
  'requested',
  'confirmed',
  'ready',
  'pickedUp',
  'noShow',
  'cancelled',
  'rejected',
] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];

const TRANSITIONS: Record<OrderStatus, readonly OrderStatus[]> = {
  requested: ['confirmed', 'rejected', 'cancelled'],
  confirmed: ['ready', 'cancelled', 'noShow'],
  ready: ['pickedUp', 'noShow'],
  pickedUp: [],
  noShow: [],
  cancelled: [],
  rejected: [],
};

/** Returns the legal targets at `nowMs`, the usual next step first. */
export const listNextStatuses = (
  order: { status: OrderStatus; pickupAt: string },
  nowMs: number,
): OrderStatus[] =>
  TRANSITIONS[order.status].filter(
    status => status !== 'noShow' || Date.parse(order.pickupAt) < nowMs,
  );

export const isTerminalStatus = (status: OrderStatus): boolean => TRANSITIONS[status].length === 0;

/** An active order counts toward caps, day counts and day totals. */
export const isActiveStatus = (status: OrderStatus): boolean =>
  status !== 'cancelled' && status !== 'rejected';

export const isEditableStatus = (status: OrderStatus): boolean =>
  status === 'requested' || status === 'confirmed';

export const canMarkPaid = (status: OrderStatus): boolean => status !== 'rejected';

export const canDeleteOrder = (order: { status: OrderStatus; refundDue: number }): boolean =>
  !isActiveStatus(order.status) && order.refundDue === 0;
