import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useListOrderHistoryQuery, type Order, type OrderEvent } from '../../../../api/generated';
import { Banner } from '../../../../components/Banner';
import { Disclosure } from '../../../../components/Disclosure';
import { LabelledValue } from '../../../../components/LabelledValue';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { formatSeoulDateTime } from '../../../../domain/dateFormat';
import { formatWon } from '../../../../domain/money';
import { useFormatEventTime } from '../../../../hooks/useFormatEventTime';
import { useRefetchOnChange } from '../../../../hooks/useRefetchOnChange';
import { getErrorMessage, useLanguage } from '../../../../i18n';
import { palette } from '../../../../theme';

function EventRow({ event }: { event: OrderEvent }) {
  const { t } = useTranslation('orderDetail');
  const language = useLanguage();
  const formatEventTime = useFormatEventTime();

  const values = {
    total: formatWon(event.total, language),
    amount: formatWon(event.amount ?? 0, language),
    pickupAt: formatSeoulDateTime(event.pickupAt, language),
  };
  const fieldLabels: Record<string, string | undefined> = t('history.fields', {
    ...values,
    returnObjects: true,
  });
  const fields = event.changedFields.map(name => fieldLabels[name] ?? fieldLabels.other).join(', ');

  return (
    <Row align="flex-start">
      <Column fill>
        <Text variant="footnote">
          {event.type === 'statusChanged'
            ? t(`status.${event.status}`)
            : t(`history.${event.type}`, { ...values, fields })}
        </Text>
      </Column>
      <Text variant="footnote" color="secondaryText">
        {formatEventTime(event.occurredAt)}
      </Text>
    </Row>
  );
}

function EventList({ order }: { order: Order }) {
  const { t } = useTranslation();
  const query = useListOrderHistoryQuery({ orderId: order.id });
  useRefetchOnChange(query, order.revision);

  if (query.data) {
    return query.data.items.map(event => <EventRow key={event.id} event={event} />);
  }
  if (query.error && !query.isFetching) {
    const action = { label: t('retry'), onPress: () => query.refetch() };
    return <Banner isInset message={getErrorMessage(query.error)} action={action} />;
  }
  return <ActivityIndicator aria-label={t('loading')} color={palette.accent} />;
}

export function OrderHistory({ order }: { order: Order }) {
  const { t } = useTranslation('orderDetail');
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Column gap="sm">
      <Disclosure
        label={t('history.title')}
        detail={t('history.summary', { number: order.number, source: t(`source.${order.source}`) })}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded && <EventList order={order} />}
      {isExpanded && order.acceptedRefundPolicy ? (
        <LabelledValue label={t('acceptedRefundPolicy')}>
          <Text variant="footnote">{order.acceptedRefundPolicy}</Text>
        </LabelledValue>
      ) : null}
    </Column>
  );
}
