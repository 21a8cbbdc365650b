import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii, shadows, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_INSET = 2;

interface SegmentedControlProps<Value> {
  /** Accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

/** Switches between a few views of one screen. `PillGroup` filters within a view. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                color={isSelected ? 'accentText' : 'secondaryText'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: THUMB_INSET },
  // Shorter than the segments, which keep the full touch target.
  track: {
    position: 'absolute',
    top: spacing.xs,
    right: 0,
    bottom: spacing.xs,
    left: 0,
    borderRadius: radii.md,
    backgroundColor: palette.divider,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs + THUMB_INSET,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.md - THUMB_INSET,
  },
  selectedThumb: { backgroundColor: palette.card, ...shadows.card },
});
