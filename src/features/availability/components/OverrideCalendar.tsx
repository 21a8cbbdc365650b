import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ShopCalendar } from '../../../api/generated';
import { Calendar } from '../../../components/Calendar';
import type { CalendarDayState } from '../../../components/CalendarDay';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { DateRange, SeoulDate, SeoulMonth } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { useShop } from '../../../store';
import { spacing } from '../../../theme';
import { useOpenOrders } from '../hooks/useOpenOrders';
import { getHolidayName, isClosedOn } from '../calendarDays';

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
    const states = [
      isClosed ? t('calendar.closed') : hasOverride && t('calendar.changed'),
      holiday && t('calendar.holiday'),
    ].filter(state => typeof state === 'string');
    const orderCaption = orderCount > 0 ? t('calendar.orderCaption', { orderCount }) : undefined;
    const details = [
      orderCount > 0 && t('calendar.orderCount', { count: orderCount }),
      holiday && getHolidayName(holiday, language),
    ];

    return {
      caption: states.at(0) ?? orderCaption,
      captionColor: hasOverride ? 'accentText' : 'secondaryText',
      description: [...states, ...details].filter(Boolean).join(', '),
      isHoliday: holiday !== undefined,
      isMuted: isClosed,
      isTinted: hasOverride,
    };
  };

  return (
    <Card style={styles.card}>
      <Calendar today={range.from} getDayState={getDayState} {...calendarProps} />
      <Text variant="footnote" color="secondaryText" align="center" style={styles.hint}>
        {t('calendar.hint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Leaves each day wide enough for its caption on a 360-point phone.
  card: { paddingHorizontal: spacing.xs },
  hint: { paddingHorizontal: spacing.md },
});
