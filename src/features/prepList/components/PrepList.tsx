import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { PillGroup } from '../../../components/Pill';
import { Skeleton } from '../../../components/Skeleton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatSeoulDate } from '../../../domain/dateFormat';
import { isActiveStatus } from '../../../domain/orderStatus';
import { addDays, getSeoulDate, type SeoulDate } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { useSelection } from '../../../navigation/useSelection';
import { spacing } from '../../../theme';
import { DateTitle } from '../../dashboard/components/DateTitle';
import { OrderCardList } from '../../dashboard/components/OrderCardList';
import { useDayOrders } from '../../dashboard/hooks/useDayOrders';
import { ItemTotalsCard } from './ItemTotalsCard';
import { PrepOrderCard } from './PrepOrderCard';
import { PrintButton } from './PrintButton';

const DAY_COUNTS = [1, 3, 7];

interface PrepListProps {
  date: SeoulDate;
  isWide: boolean;
  viewPicker: ReactElement;
}

/** What to make for the pickups from `date` on: quantities, then every order by pickup time. */
export function PrepList({ date, isWide, viewPicker }: PrepListProps) {
  const { t } = useTranslation('prepList');
  const language = useLanguage();
  const { selectedId, select } = useSelection();
  const [dayCount, setDayCount] = useState(1);
  const { orders: allOrders, isLoading, error, refetch } = useDayOrders(date, dayCount);
  const lastDate = addDays(date, dayCount - 1);
  // Quantities from a partly loaded range would be too low.
  const orders = isLoading || error ? [] : allOrders.filter(({ status }) => isActiveStatus(status));
  const pickupDates = orders.map(order => getSeoulDate(order.pickupAt));

  const rows = orders.flatMap((order, index) => {
    const pickupDate = pickupDates[index];
    const card = (
      <PrepOrderCard
        key={order.id}
        order={order}
        isSelected={order.id === selectedId}
        onSelect={select}
      />
    );
    const heading = (
      <Text key={pickupDate} role="heading" variant="row" style={styles.dateHeading}>
        {formatSeoulDate(pickupDate, 'long', language)}
      </Text>
    );
    return dayCount > 1 && pickupDate !== pickupDates[index - 1] ? [heading, card] : [card];
  });

  const header = (
    <Column gap="sm">
      <DateTitle range={{ from: date, to: lastDate }} isWide={isWide} viewPicker={viewPicker} />
      <Row>
        <Column fill>
          <PillGroup
            label={t('range')}
            options={DAY_COUNTS.map(count => ({ value: count, label: t('dayCount', { count }) }))}
            value={dayCount}
            onChange={setDayCount}
          />
        </Column>
        {orders.length > 0 && <PrintButton from={date} to={lastDate} />}
      </Row>
      {orders.length > 0 && <ItemTotalsCard orders={orders} />}
    </Column>
  );

  const renderEmpty = () => {
    if (isLoading) {
      return <Skeleton isInset />;
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <EmptyState icon="list-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  };

  return <OrderCardList isWide={isWide} rows={rows} header={header} empty={renderEmpty()} />;
}

const styles = StyleSheet.create({
  dateHeading: { marginTop: spacing.sm },
});
