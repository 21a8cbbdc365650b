import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { selectRequestedOrders, useAppSelector } from '../../../store';
import { OrderCardList } from './OrderCardList';

/** The orders of every date that await confirmation. */
export function RequestedOrders({ isWide, onClose }: { isWide: boolean; onClose(): void }) {
  const { t } = useTranslation('dashboard');
  const orders = useAppSelector(selectRequestedOrders, shallowEqual);

  const header = (
    <Row>
      <Column fill>
        <Text role="heading" variant="section">
          {t('requests.title')}
        </Text>
        <Text variant="small" color="secondaryText">
          {t('orderCount', { count: orders.length })}
        </Text>
      </Column>
      <IconButton icon="close" variant="secondary" label={t('requests.back')} onPress={onClose} />
    </Row>
  );

  return (
    <OrderCardList
      showsDate
      hasConfirmButtons
      rows={orders}
      isWide={isWide}
      header={orders.length > 0 ? header : undefined}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('requests.emptyTitle')}
          action={{ label: t('requests.back'), onPress: onClose }}
        />
      }
    />
  );
}
