import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetSalesReportQuery } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { GradientHeader } from '../../../components/GradientHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { Column } from '../../../components/Stack';
import { getMonth } from '../../../domain/seoulTime';
import { useRefetchOnChange } from '../../../hooks/useRefetchOnChange';
import { selectSyncRevision, useAppSelector, useToday } from '../../../store';
import { ExportDialog } from '../components/ExportDialog';
import { PeriodPicker } from '../components/PeriodPicker';
import { SalesCards } from '../components/SalesCards';
import { SalesSkeleton } from '../components/SalesSkeleton';
import { getPeriodRange, type Period } from '../period';

export function SalesScreen() {
  const { t } = useTranslation(['sales', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const [period, setPeriod] = useState<Period>({ unit: 'month', month: getMonth(today) });
  const [isExportVisible, setIsExportVisible] = useState(false);
  const range = getPeriodRange(period);
  const query = useGetSalesReportQuery(range);
  const { currentData: report, error, isFetching, refetch } = query;
  useRefetchOnChange(query, useAppSelector(selectSyncRevision));

  const renderContent = () => {
    if (!report) {
      return error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SalesSkeleton />
      );
    }
    if (report.orderCount === 0 && report.noShows.total === 0) {
      return (
        <EmptyState icon="bar-chart-outline" title={t('empty.title')} message={t('definition')} />
      );
    }
    return <SalesCards key={range.from + range.to} report={report} unit={period.unit} />;
  };

  return (
    <Column fill>
      <GradientHeader
        title={t('title')}
        onBack={() => navigation.goBack()}
        actions={
          <Button
            isCompact
            variant="onGradient"
            icon="download-outline"
            label={t('export.open')}
            onPress={() => setIsExportVisible(true)}
          />
        }
      />
      {report && error ? (
        <Banner message={t('outdated')} action={{ label: t('common:retry'), onPress: refetch }} />
      ) : null}
      <ScrollPane contentContainerStyle={styles.content}>
        <PeriodPicker period={period} onChange={setPeriod} />
        {renderContent()}
      </ScrollPane>
      <ExportDialog
        isVisible={isExportVisible}
        initialRange={range}
        onClose={() => setIsExportVisible(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 1120 },
});
