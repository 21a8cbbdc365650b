import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { OrderStatus } from '../../../domain/orderStatus';
import { selectOrdersOnDate, useAppSelector, useToday } from '../../../store';
import { radii, spacing, tonePalette, type Tone } from '../../../theme';

interface Stage {
  name: 'toMake' | 'ready' | 'pickedUp';
  statuses: OrderStatus[];
  tone: Tone;
}

const STAGES: Stage[] = [
  { name: 'toMake', statuses: ['requested', 'confirmed'], tone: 'info' },
  { name: 'ready', statuses: ['ready'], tone: 'success' },
  { name: 'pickedUp', statuses: ['pickedUp'], tone: 'neutral' },
];

/** Counts today's orders by stage, whichever date is selected. */
export function TodayProgress() {
  const { t } = useTranslation('dashboard');
  const today = useToday();
  const orders = useAppSelector(state => selectOrdersOnDate(state, today), shallowEqual);

  return (
    <Card title={t('overview.today')}>
      <Row align="stretch">
        {STAGES.map(({ name, statuses, tone }) => {
          const { fill: backgroundColor, text: color } = tonePalette[tone];
          const label = t(`overview.stages.${name}`);
          const orderCount = orders.filter(order => statuses.includes(order.status)).length;
          return (
            <Column
              key={name}
              accessible
              aria-label={`${label}: ${orderCount}`}
              fill
              style={[styles.tile, { backgroundColor }]}
            >
              <Text variant="page" align="center" style={{ color }}>
                {orderCount}
              </Text>
              <Text variant="label" align="center" style={{ color }}>
                {label}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: spacing.md, paddingHorizontal: spacing.xs, borderRadius: radii.md },
});
