import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatSeoulDate } from '../domain/dateFormat';
import {
  addMonths,
  getMonth,
  listMonthWeeks,
  type SeoulDate,
  type SeoulMonth,
} from '../domain/seoulTime';
import { useLanguage } from '../i18n';
import { spacing } from '../theme';
import { CalendarDay, type CalendarDayState } from './CalendarDay';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface CalendarProps {
  month: SeoulMonth;
  onMonthChange(month: SeoulMonth): void;
  today: SeoulDate;
  selectedDate?: SeoulDate | null;
  /** With `selectedDate`, highlights the inclusive range between the two. */
  rangeEndDate?: SeoulDate | null;
  onSelectDate(date: SeoulDate): void;
  getDayState?(date: SeoulDate): CalendarDayState | undefined;
}

export function Calendar({
  month,
  onMonthChange,
  today,
  selectedDate,
  rangeEndDate,
  onSelectDate,
  getDayState,
}: CalendarProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const weeks = listMonthWeeks(month);

  return (
    <View style={styles.calendar}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text role="heading" variant="row">
          {formatSeoulDate(month, 'yearMonth', language)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(date => (
          <Text
            key={date}
            variant="captionStrong"
            color="secondaryText"
            align="center"
            style={styles.cell}
          >
            {formatSeoulDate(date, 'weekday', language)}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <View key={date} style={styles.cell}>
              {getMonth(date) === month && (
                <CalendarDay
                  date={date}
                  isToday={date === today}
                  isSelected={date === selectedDate || date === rangeEndDate}
                  isInRange={Boolean(
                    selectedDate && rangeEndDate && date > selectedDate && date < rangeEndDate,
                  )}
                  hasCaptionLine={getDayState !== undefined}
                  onPress={() => onSelectDate(date)}
                  {...getDayState?.(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.xs },
  week: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1 },
});
