import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Ratio, SalesReport } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatWon } from '../../../domain/money';
import { useLayout } from '../../../hooks/useLayout';
import { useLanguage } from '../../../i18n';
import { formatPercentage } from '../percentage';

const toRatioValues = ({ count, total }: Ratio) => ({ part: count, total });

export function FigureTiles({ report }: { report: SalesReport }) {
  const { t } = useTranslation('sales');
  const language = useLanguage();
  const { isPhone } = useLayout();
  const { revenue, orderCount, noShows, repeatCustomers } = report;
  const averageTotal = Math.round(revenue / Math.max(orderCount, 1));

  const figures = [
    {
      label: t('figures.revenue'),
      value: formatWon(revenue, language),
      detail: t('orderCount', { count: orderCount }),
    },
    {
      label: t('figures.averageOrder'),
      value: formatWon(averageTotal, language),
      detail: t('figures.averageOrderDetail'),
    },
    {
      label: t('figures.noShowRate'),
      value: formatPercentage(noShows),
      detail: t('figures.noShowDetail', toRatioValues(noShows)),
    },
    {
      label: t('figures.repeatRate'),
      value: formatPercentage(repeatCustomers),
      detail: t('figures.repeatDetail', toRatioValues(repeatCustomers)),
    },
  ];

  return (
    <Row wrap gap="md" align="stretch">
      {figures.map(({ label, value, detail }, index) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}, ${detail}`}
          style={[styles.tile, isPhone && styles.halfWidth]}
        >
          <Text variant="label" color="secondaryText">
            {label}
          </Text>
          <Text
            variant={isPhone ? 'section' : 'page'}
            color={index === 0 ? 'accentText' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {detail}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 170, gap: 2 },
  halfWidth: { flexBasis: '40%' },
});
