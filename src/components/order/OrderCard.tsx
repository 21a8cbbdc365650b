import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Order } from '../../api/generated';
import { formatSeoulDateTime } from '../../domain/dateFormat';
import { formatWon } from '../../domain/money';
import { getSeoulTime } from '../../domain/seoulTime';
import { useLanguage } from '../../i18n';
import { spacing, typography } from '../../theme';
import { Card } from '../Card';
import { ChannelBadge } from '../ChannelBadge';
import { RemoteImage } from '../RemoteImage';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { describeItems } from './describeItems';
import { PastNoShowChip, PaymentChip, PendingChip, StatusChip } from './OrderChips';

const PHOTO_SIZE = 52;

interface OrderCardProps {
  order: Order;
  isSelected?: boolean;
  /** Shows the pickup date as well as the time, for a list that spans several days. */
  showsDate?: boolean;
  showsNumber?: boolean;
  /** Puts the time in a column of its own and the chips at the end; needs about 560 points. */
  isWide?: boolean;
  /** Pass stable functions, so that the card renders only when its own order changes. */
  onPress(orderId: string): void;
  /** Renders a separately pressable control below the summary. */
  renderAction?(order: Order): ReactNode;
  /** Puts that control after the summary instead, on the same row. */
  isActionInline?: boolean;
}

export const OrderCard = memo(function OrderCardContent({
  order,
  isSelected,
  showsDate,
  showsNumber,
  isWide,
  onPress,
  renderAction,
  isActionInline,
}: OrderCardProps) {
  const language = useLanguage();
  const time = getSeoulTime(order.pickupAt);
  const hasTimeColumn = isWide && !showsDate;

  const chips = (
    <Row wrap={!isWide} gap="xs" style={isWide ? styles.trailingChips : styles.chips}>
      <StatusChip status={order.status} />
      <PaymentChip order={order} />
      <PastNoShowChip order={order} />
      <PendingChip orderId={order.id} />
    </Row>
  );

  return (
    <Row gap="md" align="flex-start">
      {hasTimeColumn && (
        <Text variant="row" style={styles.time}>
          {time}
        </Text>
      )}
      <Card isSelected={isSelected} style={[styles.card, isActionInline && styles.inlineCard]}>
        <Touchable
          aria-selected={isSelected}
          onPress={() => onPress(order.id)}
          style={[styles.summary, isActionInline && styles.inlineSummary]}
        >
          <RemoteImage path={order.items[0].photoUrl} size={PHOTO_SIZE} />
          <Column fill style={styles.texts}>
            {showsDate && (
              <Text variant="label" color="accentText">
                {formatSeoulDateTime(order.pickupAt, language)}
              </Text>
            )}
            <Row>
              <Row fill gap="xs">
                <Text variant="row" numberOfLines={1} style={styles.name}>
                  {hasTimeColumn || showsDate
                    ? order.customerName
                    : `${time} · ${order.customerName}`}
                </Text>
                {order.channel && <ChannelBadge channel={order.channel} />}
              </Row>
              <Text variant={isWide ? 'row' : 'bodyStrong'}>
                {formatWon(order.total, language)}
              </Text>
            </Row>
            <Row>
              <Text variant="small" color="secondaryText" numberOfLines={1} style={styles.items}>
                {showsNumber && `#${order.number} · `}
                {describeItems(order)}
              </Text>
              {isWide && chips}
            </Row>
            {!isWide && chips}
          </Column>
        </Touchable>
        {renderAction?.(order)}
      </Card>
    </Row>
  );
});

const styles = StyleSheet.create({
  // Level with the photo, whatever the height of the action below it.
  time: {
    minWidth: 44,
    marginTop: spacing.md + (PHOTO_SIZE - typography.row.lineHeight) / 2,
    fontVariant: ['tabular-nums'],
  },
  card: { flex: 1, gap: 0, padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  inlineSummary: { flex: 1 },
  texts: { gap: 2 },
  name: { flexShrink: 1 },
  items: { flex: 1 },
  chips: { marginTop: 2 },
  trailingChips: { flexDirection: 'row-reverse', marginTop: 2 },
});
