import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { addDays, DAYS_PER_WEEK, type SeoulDate } from '../../../domain/seoulTime';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useToday } from '../../../store';
import { spacing } from '../../../theme';
import type { DaySummary } from '../hooks/useDaySummaries';
import { DayTile } from './DayTile';

const SWIPE_DISTANCE = 48;
const ENTRY_OFFSET = 120;
const FADE_DISTANCE = 320;

interface WeekStripProps {
  selectedDate: SeoulDate;
  days: DaySummary[];
  isWide: boolean;
  onSelectDate(date: SeoulDate): void;
}

export function WeekStrip({ selectedDate, days, isWide, onSelectDate }: WeekStripProps) {
  const { t } = useTranslation('dashboard');
  const today = useToday();
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(0));
  const opacity = translateX.interpolate({
    inputRange: [-FADE_DISTANCE, 0, FADE_DISTANCE],
    outputRange: [0, 1, 0],
  });

  const moveWeek = (weekCount: number) =>
    onSelectDate(addDays(selectedDate, weekCount * DAYS_PER_WEEK));

  const swipe = usePanGesture({
    testID: 'weekSwipe',
    runOnJS: true,
    activeOffsetX: [-12, 12],
    failOffsetY: [-24, 24],
    onUpdate: event => translateX.setValue(event.translationX),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) > SWIPE_DISTANCE) {
        const direction = -Math.sign(translationX);
        moveWeek(direction);
        translateX.setValue(direction * ENTRY_OFFSET);
      }
      const duration = isMotionReduced ? 0 : 180;
      Animated.timing(translateX, { toValue: 0, duration, useNativeDriver: true }).start();
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View
        role="tablist"
        style={[styles.strip, isWide && styles.wide, { opacity, transform: [{ translateX }] }]}
      >
        {days.map(day => (
          <DayTile
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            isToday={day.date === today}
            isWide={isWide}
            onPress={() => onSelectDate(day.date)}
            accessibilityActions={[
              { name: 'previousWeek', label: t('previousWeek') },
              { name: 'nextWeek', label: t('nextWeek') },
            ]}
            onAccessibilityAction={event =>
              moveWeek(event.nativeEvent.actionName === 'nextWeek' ? 1 : -1)
            }
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  wide: { gap: spacing.sm },
});
