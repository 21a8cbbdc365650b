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
import { useLayout } from '../../../hooks/useLayout';
import { useLanguage } from '../../../i18n';
import {
  changeOrderStatus,
  selectRequestedCount,
  selectRequestedOrders,
  useAppDispatch,
  useAppSelector,
  type RootState,
} from '../../../store';
import { palette, radii, shadows, sizes, spacing } from '../../../theme';

const selectNewestRequest = (state: RootState) =>
  selectRequestedOrders(state)
    .sort((first, second) => second.number - first.number)
    .at(0);

/**
 * Opens the orders that await confirmation, and confirms the newest one in a single tap. A short
 * window gets only the count, which leaves its height to the pickups.
 */
export function RequestsPanel({ onShowAll }: { onShowAll(): void }) {
  const { t } = useTranslation('dashboard');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  const count = useAppSelector(selectRequestedCount);
  const order = useAppSelector(selectNewestRequest);
  const isGuarded = useDoubleTapGuard(order?.id);
  if (!order) {
    return null;
  }

  const countLabel = t('requests.count', { count });
  if (isShort) {
    return (
      <Touchable
        aria-label={countLabel}
        onPress={onShowAll}
        style={[styles.panel, { paddingBottom: insets.bottom }]}
      >
        <Row style={styles.countRow}>
          <Icon name="notifications" size={18} color="accent" />
          <Text variant="smallStrong" color="accentText" style={styles.summary}>
            {countLabel}
          </Text>
          <Icon name="chevron-forward" size={18} color="accentText" />
        </Row>
      </Touchable>
    );
  }

  const name = order.customerName;
  const confirmOrder = () => {
    dispatch(changeOrderStatus(order.id, 'confirmed'));
    showToast({ message: t('requests.confirmed', { name }) });
  };

  return (
    <Row
      gap="md"
      style={[
        styles.panel,
        styles.expanded,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <Touchable aria-label={countLabel} onPress={onShowAll} style={styles.summary}>
        <Row gap="xs">
          <Text variant="label" color="accentText" style={styles.shrinking}>
            {countLabel}
          </Text>
          <Icon name="chevron-forward" size={14} color="accentText" />
        </Row>
        <Text variant="bodyStrong" numberOfLines={1}>
          {`${name} · ${describeItems(order)}`}
        </Text>
        <Row wrap gap="xs">
          <Text variant="footnote" color="secondaryText">
            {formatSeoulDateTime(order.pickupAt, language)}
          </Text>
          <PastNoShowChip order={order} />
        </Row>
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
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: palette.card,
    ...shadows.dock,
  },
  expanded: { paddingTop: spacing.md },
  countRow: { minHeight: sizes.touchTarget },
  summary: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
