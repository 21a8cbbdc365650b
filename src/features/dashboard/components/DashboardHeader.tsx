import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/dialog/Dialog';
import { GradientHeader } from '../../../components/GradientHeader';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatSeoulDate } from '../../../domain/dateFormat';
import type { SeoulDate } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { useToday } from '../../../store';
import { sizes, spacing } from '../../../theme';
import type { DaySummary } from '../hooks/useDaySummaries';
import { MonthCalendar } from './MonthCalendar';
import { WeekStrip } from './WeekStrip';

interface DashboardHeaderProps {
  date: SeoulDate;
  days: DaySummary[];
  isWide: boolean;
  onSelectDate(date: SeoulDate): void;
}

export function DashboardHeader({ date, days, isWide, onSelectDate }: DashboardHeaderProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const month = formatSeoulDate(date, isWide ? 'yearMonth' : 'month', useLanguage());
  const hasTodayButton = isWide || !days.some(day => day.date === today);

  const createOrder = () =>
    navigation.navigate(
      'OrderEditor',
      date > today ? { prefill: { pickupDate: date } } : undefined,
    );

  const selectFromCalendar = (selectedDate: SeoulDate) => {
    setIsCalendarVisible(false);
    onSelectDate(selectedDate);
  };

  const title = (
    <Touchable
      aria-label={t('monthButton', { month })}
      onPress={() => setIsCalendarVisible(true)}
      style={styles.month}
    >
      <Text variant="page" color="inverseText" numberOfLines={1} style={styles.monthLabel}>
        {month}
      </Text>
      <Icon name="chevron-down" size={20} color="inverseText" />
    </Touchable>
  );

  const actions = (
    <>
      {hasTodayButton && (
        <Button
          isCompact
          variant="gradientTile"
          label={t('common:today')}
          onPress={() => onSelectDate(today)}
        />
      )}
      {hasTodayButton && !isWide ? (
        <IconButton variant="onGradient" icon="add" label={t('newOrder')} onPress={createOrder} />
      ) : (
        <Button
          isCompact
          variant="onGradient"
          icon="add"
          label={t('newOrder')}
          onPress={createOrder}
        />
      )}
    </>
  );

  return (
    <>
      <GradientHeader title={title} actions={actions}>
        <WeekStrip selectedDate={date} days={days} isWide={isWide} onSelectDate={onSelectDate} />
      </GradientHeader>
      <Sheet
        isVisible={isCalendarVisible}
        title={t('chooseDate')}
        onClose={() => setIsCalendarVisible(false)}
      >
        <MonthCalendar selectedDate={date} onSelectDate={selectFromCalendar} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  month: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  monthLabel: { flexShrink: 1 },
});
