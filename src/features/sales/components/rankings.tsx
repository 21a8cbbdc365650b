import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ChannelSales, ItemSales, SalesReport } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { ChannelBadge } from '../../../components/ChannelBadge';
import { IconCircle } from '../../../components/IconCircle';
import { ProgressBar } from '../../../components/ProgressBar';
import { RemoteImage } from '../../../components/RemoteImage';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatWon } from '../../../domain/money';
import { useLanguage } from '../../../i18n';
import { formatPercentage } from '../percentage';

const PICTURE_SIZE = 40;
const SOURCE_ICONS = {
  form: 'document-text-outline',
  chat: 'chatbubbles-outline',
  manual: 'create-outline',
} as const;

interface RankingRowProps {
  picture: ReactNode;
  name: string;
  countText: string;
  revenue: number;
  /** Length of the bar, from 0 to 1. */
  fraction: number;
}

function RankingRow({ picture, name, countText, revenue, fraction }: RankingRowProps) {
  const language = useLanguage();
  return (
    <Row accessible gap="md">
      {picture}
      <Column fill gap="xs">
        <Row>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="smallStrong">{countText}</Text>
        </Row>
        <Row>
          <ProgressBar fraction={fraction} />
          <Text variant="caption" color="secondaryText" align="right" style={styles.revenue}>
            {formatWon(revenue, language)}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

export function BestSellersCard({
  items,
  style,
}: {
  items: ItemSales[];
  style: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('sales');
  return (
    <Card title={t('bestSellers')} style={style}>
      {items.map(item => (
        <RankingRow
          key={item.menuItemId}
          picture={<RemoteImage path={item.photoUrl} size={PICTURE_SIZE} />}
          name={item.name}
          countText={t('quantitySold', { quantity: item.quantity })}
          revenue={item.revenue}
          fraction={item.quantity / items[0].quantity}
        />
      ))}
    </Card>
  );
}

function isSource(channel: ChannelSales['channel']): channel is keyof typeof SOURCE_ICONS {
  return channel in SOURCE_ICONS;
}

export function ChannelsCard({
  report,
  style,
}: {
  report: SalesReport;
  style: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation(['sales', 'common']);
  return (
    <Card title={t('channels')} style={style}>
      {report.channels.map(({ channel, orderCount, revenue }) => (
        <RankingRow
          key={channel}
          picture={
            isSource(channel) ? (
              <IconCircle icon={SOURCE_ICONS[channel]} size={PICTURE_SIZE} />
            ) : (
              <ChannelBadge channel={channel} size={PICTURE_SIZE} />
            )
          }
          name={isSource(channel) ? t(`source.${channel}`) : t(`common:channel.${channel}`)}
          countText={[
            t('orderCount', { count: orderCount }),
            formatPercentage({ count: orderCount, total: report.orderCount }),
          ].join(' · ')}
          revenue={revenue}
          fraction={orderCount / report.orderCount}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  revenue: { minWidth: 80 },
});
