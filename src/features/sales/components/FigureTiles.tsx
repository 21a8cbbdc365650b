import { useTranslation } from 'react-i18next';

import type { Ratio, SalesReport } from '../../../api/generated';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatWon } from '../../../domain/money';
import { useLayout } from '../../../hooks/useLayout';
import { useLanguage } from '../../../i18n';
import { formatPercentage } from '../percentage';
import { FigureTile } from './FigureTile';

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
        <FigureTile
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}, ${detail}`}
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
        </FigureTile>
      ))}
    </Row>
  );
}
