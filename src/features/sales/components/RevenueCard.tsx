import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodSales } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatSeoulDate } from '../../../domain/dateFormat';
import { formatWon } from '../../../domain/money';
import { getDayOfMonth } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { useToday } from '../../../store';
import type { Period } from '../period';
import { BarChart } from './BarChart';

const DAY_LABEL_INTERVAL = 5;

interface RevenueCardProps {
  /** The days of a month, or the months of a year. */
  sales: PeriodSales[];
  unit: Period['unit'];
}

export function RevenueCard({ sales, unit }: RevenueCardProps) {
  const { t } = useTranslation('sales');
  const language = useLanguage();
  const today = useToday();
  const revenues = sales.map(({ revenue }) => revenue);
  const [selectedIndex, setSelectedIndex] = useState(revenues.indexOf(Math.max(...revenues)));
  const selected = sales[selectedIndex];

  const formatTitle = (date: string) =>
    formatSeoulDate(date, unit === 'year' ? 'yearMonth' : 'short', language);

  const formatAxisLabel = (date: string, index: number) => {
    const isLabelled = unit === 'year' || index === 0 || (index + 1) % DAY_LABEL_INTERVAL === 0;
    return isLabelled ? String(unit === 'year' ? index + 1 : getDayOfMonth(date)) : '';
  };

  return (
    <Card>
      <Row>
        <Column fill aria-live="polite">
          <Text variant="label" color="secondaryText">
            {`${formatTitle(selected.date)} · ${t('orderCount', { count: selected.orderCount })}`}
          </Text>
          <Text variant="section">{formatWon(selected.revenue, language)}</Text>
        </Column>
        <IconButton
          icon="chevron-back"
          variant="secondary"
          label={t('chart.previous')}
          disabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="secondary"
          label={t('chart.next')}
          disabled={selectedIndex === sales.length - 1}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </Row>
      <BarChart
        bars={sales.map(({ date, revenue }, index) => ({
          amount: revenue,
          label: `${formatTitle(date)}, ${formatWon(revenue, language)}`,
          axisLabel: formatAxisLabel(date, index),
          isUpcoming: date > today,
        }))}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {sales.some(({ date, revenue }) => date > today && revenue > 0) && (
        <Text variant="caption" color="secondaryText">
          {t('chart.upcoming')}
        </Text>
      )}
    </Card>
  );
}
