import { useTranslation } from 'react-i18next';

import type { ShopCalendar } from '../../../api/generated';
import { Calendar } from '../../../components/Calendar';
import type { CalendarDayState } from '../../../components/CalendarDay';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { SeoulDate, SeoulMonth } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { useShop } from '../../../store';
import { useOpenOrders } from '../hooks/useOpenOrders';
import { getHolidayName, isClosedOn } from '../calendarDays';
import type { DateRange } from '../periods';

interface OverrideCalendarProps {
  calendar: ShopCalendar;
  /** The dates that can be changed. It starts today. */
  range: DateRange;
  month: SeoulMonth;
  onMonthChange(month: SeoulMonth): void;
  onSelectDate(date: SeoulDate): void;
}

export function OverrideCalendar({ calendar, range, ...calendarProps }: OverrideCalendarProps) {
  const { t } = useTranslation('availability');
  const language = useLanguage();
  const shop = useShop();
  const listOpenOrders = useOpenOrders();

  const getDayState = (date: SeoulDate): CalendarDayState => {
    if (date < range.from || date > range.to) {
      return { isDisabled: true };
    }
    const hasOverride = calendar.overrides.some(override => override.date === date);
    const holiday = calendar.holidays.find(candidate => candidate.date === date);
    const isClosed = isClosedOn(shop, calendar, date);
    const orderCount = listOpenOrders({ from: date, to: date }).length;
    const notes = [
      isClosed ? t('calendar.closed') : hasOverride && t('calendar.changed'),
      holiday && t('calendar.holiday'),
      orderCount > 0 && t('calendar.orderCount', { count: orderCount }),
      holiday && getHolidayName(holiday, language),
    ].filter(note => typeof note === 'string');

    return {
      caption: notes[0],
      captionColor: hasOverride ? 'accentText' : 'secondaryText',
      description: notes.join(', '),
      isHoliday: holiday !== undefined,
      isMuted: isClosed,
    };
  };

  return (
    <Card>
      <Calendar today={range.from} getDayState={getDayState} {...calendarProps} />
      <Text variant="footnote" color="secondaryText" align="center">
        {t('calendar.hint')}
      </Text>
    </Card>
  );
}
