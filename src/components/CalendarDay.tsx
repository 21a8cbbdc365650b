import { StyleSheet } from 'react-native';

import { formatSeoulDate } from '../domain/dateFormat';
import { getDayOfMonth, getWeekday, SUNDAY, type SeoulDate } from '../domain/seoulTime';
import { useLanguage } from '../i18n';
import { palette, radii, sizes, type ColorName } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CalendarDayState {
  /** A few characters under the number, such as an order count or "Closed". */
  caption?: string;
  captionColor?: ColorName;
  /** Spoken after the date; defaults to `caption`. */
  description?: string;
  isHoliday?: boolean;
  /** Greyed out but still selectable. */
  isMuted?: boolean;
  /** Stands out, as a date with special hours does. */
  isTinted?: boolean;
  isDisabled?: boolean;
}

interface CalendarDayProps extends CalendarDayState {
  date: SeoulDate;
  isToday: boolean;
  isSelected: boolean;
  isInRange: boolean;
  /** Reserves the caption's line, so that the numbers of a week align. */
  hasCaptionLine: boolean;
  onPress(): void;
}

function getNumberColor({ date, isSelected, isHoliday, isMuted }: CalendarDayProps): ColorName {
  if (isSelected) {
    return 'inverseText';
  }
  if (isHoliday || getWeekday(date) === SUNDAY) {
    return 'danger';
  }
  return isMuted ? 'secondaryText' : 'text';
}

export function CalendarDay(props: CalendarDayProps) {
  const {
    date,
    caption,
    captionColor = 'secondaryText',
    description = caption,
    isSelected,
  } = props;
  const language = useLanguage();

  return (
    <Touchable
      aria-label={[formatSeoulDate(date, 'long', language), description].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[
        styles.day,
        props.hasCaptionLine ? styles.captioned : styles.centered,
        props.isMuted && styles.muted,
        props.isTinted && styles.tinted,
        props.isInRange && styles.inRange,
        props.isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant={props.isMuted ? 'body' : 'bodyStrong'}
        color={getNumberColor(props)}
        maxFontSizeMultiplier={1.3}
      >
        {getDayOfMonth(date)}
      </Text>
      {caption ? (
        <Text
          variant="caption"
          color={isSelected ? 'inverseText' : captionColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.transparent,
    borderRadius: radii.md,
  },
  captioned: { minHeight: sizes.control, paddingTop: 6, paddingBottom: 3 },
  centered: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  muted: { backgroundColor: palette.muted },
  tinted: { backgroundColor: palette.accentTint },
  inRange: { backgroundColor: palette.accentTintStrong },
  today: { borderColor: palette.accent },
  selected: { backgroundColor: palette.accentFill },
});
