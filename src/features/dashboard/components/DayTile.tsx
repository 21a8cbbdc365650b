import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { formatSeoulDate } from '../../../domain/dateFormat';
import { getDayOfMonth } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { palette, radii, spacing } from '../../../theme';
import type { DaySummary } from '../hooks/useDaySummaries';
import { useDescribeDay } from '../hooks/useDescribeDay';

interface DayTileProps extends TouchableProps {
  day: DaySummary;
  isSelected: boolean;
  isToday: boolean;
  isWide: boolean;
}

export function DayTile({ day, isSelected, isToday, isWide, ...props }: DayTileProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  const language = useLanguage();
  const describeDay = useDescribeDay();
  const { date, orderCount, state } = day;

  const formatCaption = () => {
    if (orderCount === null) {
      return '–';
    }
    if (!isWide) {
      return t('shortCount', { orderCount });
    }
    return state
      ? `${orderCount} · ${t(`dayState.${state}`)}`
      : t('orderCount', { count: orderCount });
  };
  const textProps = {
    color: isSelected ? 'accentText' : 'inverseText',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.15,
  } as const;

  return (
    <Touchable
      role="tab"
      aria-label={[formatSeoulDate(date, 'long', language), describeDay(day)]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      style={[styles.tile, isToday && styles.today, isSelected && styles.selected]}
      {...props}
    >
      <Text variant="captionStrong" {...textProps}>
        {isToday ? t('common:today') : formatSeoulDate(date, 'weekday', language)}
      </Text>
      <Text variant="section" {...textProps}>
        {getDayOfMonth(date)}
      </Text>
      <Text variant="captionStrong" {...textProps}>
        {formatCaption()}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: palette.transparent,
    borderRadius: radii.md,
    backgroundColor: palette.gradientTile,
  },
  today: { borderColor: palette.card },
  selected: { backgroundColor: palette.card },
});
