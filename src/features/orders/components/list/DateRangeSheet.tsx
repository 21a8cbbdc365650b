import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../../components/Button';
import { Calendar } from '../../../../components/Calendar';
import { Sheet } from '../../../../components/dialog/Dialog';
import { Pill } from '../../../../components/Pill';
import { Text } from '../../../../components/Text';
import {
  addMonths,
  getMonth,
  getMonthRange,
  listWeekDates,
  type DateRange,
  type SeoulDate,
} from '../../../../domain/seoulTime';
import { useToday } from '../../../../store';
import { spacing } from '../../../../theme';

interface DateRangeSheetProps {
  isVisible: boolean;
  range: Partial<DateRange>;
  /** Both ends are undefined for all dates. */
  onApply(range: Partial<DateRange>): void;
  onClose(): void;
}

export function DateRangeSheet({ range, onApply, ...sheetProps }: DateRangeSheetProps) {
  const { t } = useTranslation(['orders', 'common']);
  const today = useToday();
  const [month, setMonth] = useState(getMonth(range.from ?? today));
  const [pickedRange, setPickedRange] = useState<Partial<DateRange>>();
  const { from, to } = pickedRange ?? range;
  const weekDates = listWeekDates(today);
  const presets = [
    { label: t('common:today'), range: { from: today, to: today } },
    { label: t('list.thisWeek'), range: { from: weekDates[0], to: weekDates.at(-1) } },
    { label: t('list.thisMonth'), range: getMonthRange(getMonth(today)) },
    { label: t('list.lastMonth'), range: getMonthRange(addMonths(getMonth(today), -1)) },
  ];

  const handleSelectDate = (date: SeoulDate) =>
    setPickedRange(from && !to && date >= from ? { from, to: date } : { from: date });

  return (
    <Sheet
      title={t('list.dateRange')}
      onHidden={() => setPickedRange(undefined)}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t('list.allDates')}
            onPress={() => onApply({ from: undefined, to: undefined })}
          />
          <Button
            fill
            label={t('list.apply')}
            disabled={!from}
            onPress={() => onApply({ from, to: to ?? from })}
          />
        </>
      }
      {...sheetProps}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.presets}
        contentContainerStyle={styles.presetsContent}
      >
        {presets.map(preset => (
          <Pill
            key={preset.label}
            isTinted
            label={preset.label}
            onPress={() => onApply(preset.range)}
          />
        ))}
      </ScrollView>
      <Calendar
        month={month}
        onMonthChange={setMonth}
        today={today}
        selectedDate={from}
        rangeEndDate={to}
        onSelectDate={handleSelectDate}
      />
      <Text variant="footnote" color="secondaryText" align="center">
        {t(from && !to ? 'list.pickRangeEnd' : 'list.pickRangeStart')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Scrolls from edge to edge of the sheet.
  presets: { flexGrow: 0, marginHorizontal: -spacing.xl },
  presetsContent: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
