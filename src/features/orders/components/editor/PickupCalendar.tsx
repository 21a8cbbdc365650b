import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetShopCalendarQuery, useListPickupDaysQuery } from '../../../../api/generated';
import { Calendar } from '../../../../components/Calendar';
import type { CalendarDayState } from '../../../../components/CalendarDay';
import { getMonth, getMonthRange, type SeoulDate } from '../../../../domain/seoulTime';
import { useToday } from '../../../../store';

interface PickupCalendarProps {
  selectedDate: SeoulDate | null;
  onSelectDate(date: SeoulDate): void;
}

/**
 * Shows each day's load. Every date can be picked, because the owner may override any limit.
 * Memoized, since the enclosing form renders on every keystroke.
 */
export const PickupCalendar = memo(function PickupCalendarContent(props: PickupCalendarProps) {
  const { t } = useTranslation('orders');
  const today = useToday();
  const [browsedMonth, setBrowsedMonth] = useState<string>();
  const month = browsedMonth ?? getMonth(props.selectedDate ?? today);
  const days = useListPickupDaysQuery(getMonthRange(month)).currentData?.items ?? [];
  const holidays = useGetShopCalendarQuery(getMonthRange(month)).currentData?.holidays ?? [];

  const getDayState = (date: SeoulDate): CalendarDayState => {
    const day = days.find(candidate => candidate.date === date);
    const isHoliday = holidays.some(holiday => holiday.date === date);
    if (!day || date < today) {
      return { isHoliday, isMuted: date < today };
    }
    const { status, orderCount } = day;
    const loadColor = status === 'open' ? 'accentText' : 'secondaryText';
    const label = (status === 'closed' || status === 'full') && t(`pickup.${status}`);
    return {
      isHoliday,
      isMuted: status !== 'open',
      caption: label || (orderCount > 0 ? t('pickup.load', { orderCount }) : undefined),
      captionColor: status === 'full' ? 'danger' : loadColor,
      description: [label, t('customer.orderCount', { count: orderCount })]
        .filter(Boolean)
        .join(', '),
    };
  };

  return (
    <Calendar
      month={month}
      onMonthChange={setBrowsedMonth}
      today={today}
      getDayState={getDayState}
      {...props}
    />
  );
});
