import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '../../../api/generated';
import { RemoteImage } from '../../../components/RemoteImage';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { formatWon } from '../../../domain/money';
import { isActiveStatus } from '../../../domain/orderStatus';
import { useLanguage } from '../../../i18n';
import { spacing } from '../../../theme';

interface OrderChoiceProps {
  order: Order;
  trailing?: ReactNode;
  onPress(): void;
}

/** An order as a deposit's counterpart: who, when, and what is still owed. */
export function OrderChoice({ order, trailing, onPress }: OrderChoiceProps) {
  const { t } = useTranslation(['payments', 'orderDetail']);
  const language = useLanguage();

  const describeBalance = () => {
    if (!isActiveStatus(order.status)) {
      return t(`orderDetail:status.${order.status}`);
    }
    return order.balanceDue > 0
      ? t('match.due', { amount: formatWon(order.balanceDue, language) })
      : t('orderDetail:payment.paid');
  };

  return (
    <Row>
      <Touchable onPress={onPress} style={styles.order}>
        <RemoteImage path={order.items[0].photoUrl} size={44} />
        <Column fill>
          <Text variant="smallStrong" numberOfLines={1}>
            {`#${order.number} ${order.customerName}`}
          </Text>
          <Row wrap style={styles.facts}>
            <Text variant="footnote" color="secondaryText">
              {formatSeoulDateTime(order.pickupAt, language)}
            </Text>
            <Text variant="label" color="secondaryText">
              {describeBalance()}
            </Text>
          </Row>
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 0, columnGap: spacing.sm },
  order: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
