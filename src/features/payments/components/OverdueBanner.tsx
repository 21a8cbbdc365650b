import { useTranslation } from 'react-i18next';

import type { Order } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { isPaymentOverdue } from '../../../domain/paymentState';
import { useLanguage } from '../../../i18n';
import { useNow } from '../../../store';
import { useStatusChange } from '../../orders/hooks/useStatusChange';

/** Renders nothing unless the order's payment deadline has passed. */
export function OverdueBanner({ order }: { order: Order }) {
  const { t } = useTranslation(['payments', 'orderDetail']);
  const language = useLanguage();
  const changeStatus = useStatusChange(order);
  if (!isPaymentOverdue(order, useNow())) {
    return null;
  }

  return (
    <Banner
      isInset
      tone="danger"
      icon="alarm-outline"
      message={t('deadline.passed', { time: formatSeoulDateTime(order.paymentDueAt!, language) })}
      action={{
        label: t('orderDetail:actions.cancelled'),
        onPress: () => changeStatus('cancelled'),
      }}
    />
  );
}
