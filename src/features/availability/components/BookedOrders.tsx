import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { SettingsRow } from '../../../components/SettingsRow';
import { Column } from '../../../components/Stack';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import type { DateRange } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { useOpenOrders } from '../hooks/useOpenOrders';

interface BookedOrdersProps {
  range: DateRange;
  isClosed: boolean;
  /** Undefined while leaving would lose unsaved edits. */
  onOpenOrder?(orderId: string): void;
}

/** The orders on the dates being changed, which the change does not affect. */
export function BookedOrders({ range, isClosed, onOpenOrder }: BookedOrdersProps) {
  const { t } = useTranslation('availability');
  const language = useLanguage();
  const orders = useOpenOrders()(range);
  if (orders.length === 0) {
    return null;
  }

  return (
    <Column gap="sm">
      <Banner
        isInset
        tone={isClosed ? 'warning' : 'neutral'}
        message={t('editor.ordersKept', { count: orders.length })}
      />
      {orders.map(order => (
        <SettingsRow
          key={order.id}
          icon="receipt-outline"
          title={order.customerName}
          subtitle={[
            formatSeoulDateTime(order.pickupAt, language),
            order.items.map(item => item.nameSnapshot).join(', '),
          ].join(' · ')}
          onPress={onOpenOrder && (() => onOpenOrder(order.id))}
        />
      ))}
    </Column>
  );
}
