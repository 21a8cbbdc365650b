import { useTranslation } from 'react-i18next';

import type { Order } from '../../api/generated';
import type { OrderStatus } from '../../domain/orderStatus';
import { isPaymentOverdue } from '../../domain/paymentState';
import { selectIsOrderPending, useAppSelector, useNow } from '../../store';
import type { Tone } from '../../theme';
import { Chip } from '../Chip';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  requested: 'warning',
  confirmed: 'info',
  ready: 'success',
  pickedUp: 'neutral',
  noShow: 'danger',
  cancelled: 'neutral',
  rejected: 'neutral',
};

export function StatusChip({ status }: { status: OrderStatus }) {
  const { t } = useTranslation('orderDetail');
  return <Chip tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

/** A component of its own, so that only orders with a deadline follow the clock. */
function DeadlineChip({ order, label }: { order: Order; label: string }) {
  const { t } = useTranslation('payments');
  return isPaymentOverdue(order, useNow()) ? (
    <Chip tone="danger" icon="alarm-outline" label={t('deadline.overdue')} />
  ) : (
    <Chip tone="danger" label={label} />
  );
}

/** Renders nothing for a settled order unless `showsPaid` is set. */
export function PaymentChip({ order, showsPaid }: { order: Order; showsPaid?: boolean }) {
  const { t } = useTranslation('orderDetail');
  if (order.refundDue > 0) {
    return <Chip tone="danger" label={t('payment.refundDue')} />;
  }
  if (order.balanceDue > 0) {
    const label = t(order.amountPaid > 0 ? 'payment.partlyPaid' : 'payment.unpaid');
    return order.paymentDueAt ? (
      <DeadlineChip order={order} label={label} />
    ) : (
      <Chip tone="danger" label={label} />
    );
  }
  return showsPaid && order.paid ? <Chip tone="success" label={t('payment.paid')} /> : null;
}

/** Shown while a change to the order waits in the outbox. */
export function PendingChip({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const isPending = useAppSelector(state => selectIsOrderPending(state, orderId));
  return isPending ? <Chip icon="cloud-upload-outline" label={t('pending')} /> : null;
}

export function PastNoShowChip({ order }: { order: Order }) {
  const { t } = useTranslation('orderDetail');
  const isShown = order.status === 'requested' && order.customerNoShowCount > 0;
  return isShown ? <Chip tone="danger" icon="warning" label={t('pastNoShow')} /> : null;
}
