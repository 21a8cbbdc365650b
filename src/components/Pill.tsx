import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Shown instead of the label, which remains the accessibility label. */
  content?: ReactNode;
  isSelected?: boolean;
  /** The outlined accent style of a shortcut action. */
  isTinted?: boolean;
}

/** Pass `role="radio"` or `role="checkbox"` when the pill is one of a set of choices. */
export function Pill({
  label,
  icon,
  content,
  isSelected,
  isTinted,
  role = 'button',
  style,
  ...props
}: PillProps) {
  const restingColor = isTinted ? 'accentText' : 'secondaryText';
  const color = isSelected ? 'inverseText' : restingColor;
  const state =
    role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': Boolean(isSelected) };

  return (
    <Touchable
      role={role}
      aria-label={label}
      hitSlop={spacing.xs}
      style={[styles.pill, isTinted && styles.tinted, isSelected && styles.selected, style]}
      {...state}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      {content ?? (
        <Text variant="smallStrong" color={color} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export interface PillOption<Value> extends Pick<PillProps, 'label' | 'icon' | 'content'> {
  value: Value;
}

interface PillGroupProps<Value> {
  /** Accessibility label of the group. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A single-choice row of pills that scrolls sideways when it overflows. */
export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
  contentStyle,
}: PillGroupProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={[styles.groupContent, contentStyle]}
    >
      {options.map(({ value: optionValue, ...option }) => (
        <Pill
          key={option.label}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...option}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: palette.muted,
  },
  tinted: {
    backgroundColor: palette.accentTint,
    borderWidth: 1,
    borderColor: palette.accentBorder,
  },
  selected: { backgroundColor: palette.accentFill },
  label: { flexShrink: 1 },
  group: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  groupContent: { gap: spacing.sm, paddingVertical: spacing.xs },
});
