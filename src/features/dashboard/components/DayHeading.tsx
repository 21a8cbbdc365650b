import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '../../../api/generated';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatWon } from '../../../domain/money';
import { useLanguage } from '../../../i18n';
import { spacing } from '../../../theme';
import type { DaySummary } from '../hooks/useDaySummaries';
import { DateTitle } from './DateTitle';

interface DayHeadingProps {
  day: DaySummary;
  /** The day's active orders. */
  orders: Order[];
  isWide: boolean;
  viewPicker: ReactElement;
}

export function DayHeading({ day, orders, isWide, viewPicker }: DayHeadingProps) {
  const { t } = useTranslation('dashboard');
  const language = useLanguage();
  const { date, dailyCap, state } = day;
  const total = orders.reduce((sum, order) => sum + order.total, 0);
  const unpaidCount = orders.filter(order => order.balanceDue > 0).length;

  const facts = [
    dailyCap === null || state === 'closed'
      ? t('orderCount', { count: orders.length })
      : t('orderCountOfCap', { orderCount: orders.length, dailyCap }),
    state && t(`dayState.${state}`),
    orders.length > 0 && formatWon(total, language),
  ];

  return (
    <Column>
      <DateTitle range={{ from: date, to: date }} isWide={isWide} viewPicker={viewPicker} />
      <Text variant="small" color="secondaryText" style={styles.facts}>
        {facts.filter(Boolean).join(' · ')}
        {unpaidCount > 0 && (
          <>
            {' · '}
            <Text variant="smallStrong" color="danger">
              {t('unpaidCount', { unpaidCount })}
            </Text>
          </>
        )}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Moves up into the picker's invisible touch margin, which must still receive the touches.
  facts: { marginTop: -spacing.xs, pointerEvents: 'none' },
});
