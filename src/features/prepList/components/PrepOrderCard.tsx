import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { PendingChip, StatusChip } from '../../../components/order/OrderChips';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getSeoulTime } from '../../../domain/seoulTime';
import { changeOrderStatus, useAppDispatch } from '../../../store';
import { sizes, spacing } from '../../../theme';
import { AnswerList } from '../../orders/components/detail/AnswerList';
import { OrderAnswers } from '../../orders/components/detail/OrderAnswers';
import { describeChoices } from '../itemTotals';

interface PrepOrderCardProps {
  order: Order;
  isSelected: boolean;
  onSelect(orderId: string): void;
}

export const PrepOrderCard = memo(function PrepOrderCardContent({
  order,
  isSelected,
  onSelect,
}: PrepOrderCardProps) {
  const { t } = useTranslation(['prepList', 'orderDetail']);
  const dispatch = useAppDispatch();
  const title = `${getSeoulTime(order.pickupAt)} · ${order.customerName}`;

  return (
    <Card isSelected={isSelected} style={styles.card}>
      <Touchable aria-label={t('openOrder', { title })} onPress={() => onSelect(order.id)}>
        <Row style={styles.header}>
          <Row fill wrap gap="xs" justify="space-between">
            <Text variant="row" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Row gap="xs">
              <PendingChip orderId={order.id} />
              <StatusChip status={order.status} />
            </Row>
          </Row>
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </Row>
      </Touchable>
      {order.items.map(item => (
        <Column key={item.id} gap="sm">
          <Divider />
          <Text>
            <Text variant="bodyStrong">{`${item.nameSnapshot} × ${item.qty}  `}</Text>
            {describeChoices(item)}
          </Text>
          <AnswerList answers={item.answers} />
        </Column>
      ))}
      <OrderAnswers order={order} />
      {order.status === 'confirmed' && (
        <Button
          isCompact
          variant="tinted"
          icon="checkmark"
          label={t('orderDetail:actions.ready')}
          aria-label={t('markReady', { title })}
          onPress={() => dispatch(changeOrderStatus(order.id, 'ready'))}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  header: { minHeight: sizes.touchTarget },
  title: { flexShrink: 1 },
});
