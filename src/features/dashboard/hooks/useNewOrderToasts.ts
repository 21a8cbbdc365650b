import { useTranslation } from 'react-i18next';

import type { Order } from '../../../api/generated';
import { describeItems } from '../../../components/order/describeItems';
import { showToast } from '../../../components/Toast';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { getSeoulDate } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { openSection } from '../../../navigation/openSection';
import { useRealtimeEvent } from '../../../store';

/** Announces each order that a customer places, whichever screen is open. */
export function useNewOrderToasts(): void {
  const { t } = useTranslation('dashboard');
  const language = useLanguage();

  useRealtimeEvent<Order>('order:created', order => {
    if (order.source !== 'form') {
      return;
    }
    showToast({
      tone: 'accent',
      icon: 'receipt-outline',
      message: t('newOrderToast', { name: order.customerName }),
      description: `${formatSeoulDateTime(order.pickupAt, language)}\n${describeItems(order)}`,
      onPress: () =>
        openSection('Dashboard', { date: getSeoulDate(order.pickupAt), selectedId: order.id }),
    });
  });
}
