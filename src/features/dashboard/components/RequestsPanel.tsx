import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../../components/Icon';
import { describeItems } from '../../../components/order/describeItems';
import { PastNoShowChip } from '../../../components/order/OrderChips';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { useLanguage } from '../../../i18n';
import { useSelection } from '../../../navigation/useSelection';
import {
  selectRequestedCount,
  selectRequestedOrders,
  useAppSelector,
  type RootState,
} from '../../../store';
import { palette, radii, shadows, sizes, spacing } from '../../../theme';
import { ConfirmButton } from './ConfirmButton';

const selectNewestRequest = (state: RootState) =>
  selectRequestedOrders(state)
    .sort((first, second) => second.number - first.number)
    .at(0);

interface RequestsPanelProps {
  /** Omits the items, so that the panel has two lines instead of three. */
  isCompact: boolean;
  onShowAll(): void;
}

/** Opens the orders that await confirmation, and confirms the newest one in a single tap. */
export function RequestsPanel({ isCompact, onShowAll }: RequestsPanelProps) {
  const { t } = useTranslation('dashboard');
  const language = useLanguage();
  const { select } = useSelection();
  const insets = useSafeAreaInsets();
  const count = useAppSelector(selectRequestedCount);
  const order = useAppSelector(selectNewestRequest);
  if (!order) {
    return null;
  }

  const countLabel = t('requests.count', { count });
  const pickupTime = formatSeoulDateTime(order.pickupAt, language);
  const paddingTop = isCompact ? 6 : spacing.md;
  const openRequests = count === 1 ? () => select(order.id) : onShowAll;

  return (
    <Row
      gap="md"
      style={[styles.panel, { paddingTop, paddingBottom: Math.max(insets.bottom, paddingTop) }]}
    >
      <Touchable aria-label={countLabel} onPress={openRequests} style={styles.summary}>
        <Row gap="xs">
          <Text variant="label" color="accentText" style={styles.shrinking}>
            {countLabel}
          </Text>
          <Icon name="chevron-forward" size={14} color="accentText" />
        </Row>
        <Text variant={isCompact ? 'label' : 'bodyStrong'} numberOfLines={1}>
          {isCompact
            ? `${pickupTime} · ${order.customerName}`
            : `${order.customerName} · ${describeItems(order)}`}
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
      <ConfirmButton order={order} />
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
