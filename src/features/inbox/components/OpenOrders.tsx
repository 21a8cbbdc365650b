import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Order } from '../../../api/generated';
import { Icon } from '../../../components/Icon';
import { StatusChip } from '../../../components/order/OrderChips';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { useLanguage } from '../../../i18n';
import { openOrder } from '../../../navigation/openSection';
import { palette, sizes, spacing } from '../../../theme';

/** The customer's orders that await pickup, pinned above the thread. */
export function OpenOrders({ orders }: { orders: Order[] }) {
  const { t } = useTranslation('inbox');
  const language = useLanguage();

  if (orders.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('orders.open')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {orders.map(order => (
        <Touchable key={order.id} onPress={() => openOrder(order.id)} style={styles.order}>
          <Icon name="receipt-outline" size={18} color="accentText" />
          <Text variant="smallStrong">#{order.number}</Text>
          <Text variant="small">{formatSeoulDateTime(order.pickupAt, language)}</Text>
          <StatusChip status={order.status} />
          <Icon name="chevron-forward" size={16} color="secondaryText" />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  content: { gap: spacing.xl, paddingHorizontal: spacing.lg },
  order: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
