import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { describeItems } from '../../../components/order/describeItems';
import { PastNoShowChip } from '../../../components/order/OrderChips';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useLanguage } from '../../../i18n';
import {
  changeOrderStatus,
  selectRequestedCount,
  selectRequestedOrders,
  useAppDispatch,
  useAppSelector,
  type RootState,
} from '../../../store';
import { palette, radii, shadows, spacing } from '../../../theme';

const selectNewestRequest = (state: RootState) =>
  selectRequestedOrders(state)
    .sort((first, second) => second.number - first.number)
    .at(0);

/** Opens the orders that await confirmation, and confirms the newest one in a single tap. */
export function RequestsPanel({ onShowAll }: { onShowAll(): void }) {
  const { t } = useTranslation('dashboard');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const count = useAppSelector(selectRequestedCount);
  const order = useAppSelector(selectNewestRequest);
  const isGuarded = useDoubleTapGuard(order?.id);
  if (!order) {
    return null;
  }

  const name = order.customerName;
  const confirmOrder = () => {
    dispatch(changeOrderStatus(order.id, 'confirmed'));
    showToast({ message: t('requests.confirmed', { name }) });
  };

  return (
    <Row gap="md" style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <Touchable
        aria-label={t('requests.count', { count })}
        onPress={onShowAll}
        style={styles.summary}
      >
        <Row gap="xs">
          <Text variant="label" color="accentText" style={styles.shrinking}>
            {t('requests.count', { count })}
          </Text>
          <Icon name="chevron-forward" size={14} color="accentText" />
        </Row>
        <Row>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.shrinking}>
            {`${name} · ${describeItems(order)}`}
          </Text>
          <PastNoShowChip order={order} />
        </Row>
        <Text variant="footnote" color="secondaryText" numberOfLines={1}>
          {formatSeoulDateTime(order.pickupAt, language)}
        </Text>
      </Touchable>
      <Button
        isCompact
        variant="tinted"
        label={t('requests.confirm')}
        aria-label={t('requests.confirmFor', { name })}
        disabled={isGuarded}
        onPress={confirmOrder}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: palette.card,
    ...shadows.dock,
  },
  summary: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
