import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { addDays, getSeoulDate, type SeoulDate } from '../../../domain/seoulTime';
import { selectOrdersOnDate, useAppSelector, useToday, type RootState } from '../../../store';

const LOOKBACK_DAY_COUNT = 7;

/** Returns the confirmed and ready orders of the days before `today`, earliest first. */
function selectOverdueOrders(state: RootState, today: SeoulDate) {
  return Array.from({ length: LOOKBACK_DAY_COUNT }, (_, index) => index - LOOKBACK_DAY_COUNT)
    .flatMap(dayOffset => selectOrdersOnDate(state, addDays(today, dayOffset)))
    .filter(({ status }) => status === 'confirmed' || status === 'ready');
}

interface OverduePickupsBannerProps {
  selectedDate: SeoulDate;
  onSelectDate(date: SeoulDate): void;
}

/** Leads to the earliest recent day with an order that is neither picked up nor a no-show. */
export function OverduePickupsBanner({ selectedDate, onSelectDate }: OverduePickupsBannerProps) {
  const { t } = useTranslation('dashboard');
  const today = useToday();
  const orders = useAppSelector(state => selectOverdueOrders(state, today), shallowEqual);
  const earliestDate = orders.length > 0 ? getSeoulDate(orders[0].pickupAt) : undefined;
  if (!earliestDate || earliestDate === selectedDate) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon="time-outline"
      message={t('overdueBanner.message', { count: orders.length })}
      action={{ label: t('overdueBanner.action'), onPress: () => onSelectDate(earliestDate) }}
    />
  );
}
