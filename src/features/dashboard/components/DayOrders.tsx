import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Disclosure } from '../../../components/Disclosure';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton } from '../../../components/Skeleton';
import { Column } from '../../../components/Stack';
import { isActiveStatus } from '../../../domain/orderStatus';
import { selectHasOrders, useAppSelector } from '../../../store';
import { useDayOrders } from '../hooks/useDayOrders';
import type { DaySummary } from '../hooks/useDaySummaries';
import { DayHeading } from './DayHeading';
import { EmptyDay } from './EmptyDay';
import { OrderCardList } from './OrderCardList';

interface DayOrdersProps {
  day: DaySummary;
  isWide: boolean;
  viewPicker: ReactElement;
}

/** The pickups of one day by time, then its cancelled and rejected orders, collapsed. */
export function DayOrders({ day, isWide, viewPicker }: DayOrdersProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { orders, isLoading, error, refetch } = useDayOrders(day.date);
  const hasOrders = useAppSelector(selectHasOrders);
  const [showsInactive, setShowsInactive] = useState(false);

  if (orders.length === 0 && isLoading) {
    return (
      <Column fill>
        <Skeleton />
      </Column>
    );
  }
  if (orders.length === 0 && error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }

  const activeOrders = orders.filter(order => isActiveStatus(order.status));
  const inactiveOrders = orders.filter(order => !isActiveStatus(order.status));
  const refundCount = inactiveOrders.filter(order => order.refundDue > 0).length;
  const inactiveRows = [
    <Disclosure
      key="inactiveOrders"
      label={t('inactiveOrders', { orderCount: inactiveOrders.length })}
      detail={refundCount > 0 ? t('refundCount', { refundCount }) : undefined}
      isExpanded={showsInactive}
      onChange={setShowsInactive}
    />,
    ...(showsInactive ? inactiveOrders : []),
  ];

  const pickupRows =
    activeOrders.length > 0
      ? activeOrders
      : [<EmptyState key="noPickups" icon="calendar-clear-outline" title={t('empty.title')} />];

  const retryAction = { label: t('common:retry'), onPress: () => refetch() };

  return (
    <>
      {error && <Banner tone="warning" message={t('incompleteDay')} action={retryAction} />}
      <OrderCardList
        isWide={isWide}
        rows={inactiveOrders.length > 0 ? [...pickupRows, ...inactiveRows] : activeOrders}
        header={
          hasOrders ? (
            <DayHeading day={day} orders={activeOrders} isWide={isWide} viewPicker={viewPicker} />
          ) : undefined
        }
        empty={<EmptyDay date={day.date} />}
      />
    </>
  );
}
