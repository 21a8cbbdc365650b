import { useTranslation } from 'react-i18next';

import type { Order } from '../../../api/generated';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { isTerminalStatus } from '../../../domain/orderStatus';
import { useOrderMessages } from '../hooks/useNotificationLogs';
import { isOutdatedReminder } from '../logStatus';
import { OrderMessageRow } from './OrderMessageRow';
import { PickupChangeOffer } from './PickupChangeOffer';

/** The sent and scheduled automatic messages of one order. */
export function OrderMessages({ order }: { order: Order }) {
  const { t } = useTranslation(['messages', 'common']);
  const { logs, error } = useOrderMessages(order.id);
  const outdatedReminder = logs?.find(log => isOutdatedReminder(log, order.pickupAt));
  const missingLogsText = error ? t('order.unavailable') : t('common:loading');

  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="secondaryText">
        {t('order.title')}
      </Text>
      {outdatedReminder && !isTerminalStatus(order.status) && (
        <PickupChangeOffer order={order} previousPickupAt={outdatedReminder.pickupAt} />
      )}
      {logs?.length ? (
        <Column role="list" aria-label={t('order.title')} gap="sm">
          {logs.map(log => (
            <OrderMessageRow key={log.id} log={log} />
          ))}
        </Column>
      ) : (
        <Text variant="footnote" color="secondaryText">
          {logs ? t('order.none') : missingLogsText}
        </Text>
      )}
    </Column>
  );
}
