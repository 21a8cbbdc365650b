import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SalesReport } from '../../../api/generated';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Period } from '../period';
import { FigureTiles } from './FigureTiles';
import { BestSellersCard, ChannelsCard } from './rankings';
import { RevenueCard } from './RevenueCard';

export function SalesCards({ report, unit }: { report: SalesReport; unit: Period['unit'] }) {
  const { t } = useTranslation('sales');
  return (
    <>
      <FigureTiles report={report} />
      <RevenueCard sales={unit === 'year' ? report.months : report.days} unit={unit} />
      {report.orderCount > 0 && (
        <Row wrap gap="md" align="stretch">
          <BestSellersCard items={report.bestSellers} style={styles.ranking} />
          <ChannelsCard report={report} style={styles.ranking} />
        </Row>
      )}
      <Text variant="footnote" color="secondaryText">
        {t('definition')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  ranking: { flexGrow: 1, flexBasis: 320 },
});
