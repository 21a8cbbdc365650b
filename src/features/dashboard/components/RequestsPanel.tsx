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
import { palette, radii, shadows, sizes, spacing } from '../../../theme';

const selectNewestRequest = (state: RootState) =>
  selectRequestedOrders(state)
    .sort((first, second) => second.number - first.number)
    .at(0);

interface RequestsPanelProps {
  /** Leaves out the items, so that the panel has two lines instead of three. */
  isCompact: boolean;
  onShowAll(): void;
}

/** Opens the orders that await confirmation, and confirms the newest one in a single tap. */
export function RequestsPanel({ isCompact, onShowAll }: RequestsPanelProps) {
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

  const countLabel = t('requests.count', { count });
  const pickupTime = formatSeoulDateTime(order.pickupAt, language);
  const paddingTop = isCompact ? 6 : spacing.md;
  const name = order.customerName;
  const confirmOrder = () => {
    dispatch(changeOrderStatus(order.id, 'confirmed'));
    showToast({ message: t('requests.confirmed', { name }) });
  };

  return (
    <Row
      gap="md"
      style={[styles.panel, { paddingTop, paddingBottom: Math.max(insets.bottom, paddingTop) }]}
    >
      <Touchable aria-label={countLabel} onPress={onShowAll} style={styles.summary}>
        <Row gap="xs">
          <Text variant="label" color="accentText" style={styles.shrinking}>
            {countLabel}
          </Text>
          <Icon name="chevron-forward" size={14} color="accentText" />
        </Row>
        <Text variant={isCompact ? 'label' : 'bodyStrong'} numberOfLines={1}>
          {`${name} · ${isCompact ? pickupTime : describeItems(order)}`}
        </Text>
        <Row wrap gap="xs">
          {!isCompact && (
            <Text variant="footnote" color="secondaryText">
              {pickupTime}
            </Text>
          )}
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
  summary: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
});
