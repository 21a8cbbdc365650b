import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Calendar } from '../../../components/Calendar';
import type { CalendarDayState } from '../../../components/CalendarDay';
import { getMonth, listMonthWeeks, type SeoulDate } from '../../../domain/seoulTime';
import { useToday } from '../../../store';
import { useDaySummaries } from '../hooks/useDaySummaries';
import { useDescribeDay } from '../hooks/useDescribeDay';

interface MonthCalendarProps {
  selectedDate: SeoulDate;
  onSelectDate(date: SeoulDate): void;
}

export function MonthCalendar({ selectedDate, onSelectDate }: MonthCalendarProps) {
  const { t } = useTranslation('dashboard');
  const today = useToday();
  const describeDay = useDescribeDay();
  const [month, setMonth] = useState(getMonth(selectedDate));
  const days = useDaySummaries(listMonthWeeks(month).flat());

  const getDayState = (date: SeoulDate): CalendarDayState => {
    const day = days.find(summary => summary.date === date)!;
    const isClosed = day.state === 'closed';
    const state = { description: describeDay(day), isMuted: isClosed };
    if (!day.orderCount) {
      return { ...state, caption: isClosed ? t('dayState.closed') : undefined };
    }
    const captionColor = day.state === 'full' ? 'danger' : 'accentText';
    return { ...state, captionColor, caption: t('shortCount', { orderCount: day.orderCount }) };
  };

  return (
    <Calendar
      month={month}
      onMonthChange={setMonth}
      today={today}
      selectedDate={selectedDate}
      onSelectDate={onSelectDate}
      getDayState={getDayState}
    />
  );
}
