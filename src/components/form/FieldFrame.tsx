import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii, sizes, spacing } from '../../theme';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldMessage({ error, hint }: Pick<FieldFrameProps, 'error' | 'hint'>) {
  if (!error && !hint) {
    return null;
  }
  return (
    <Text
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant="footnote"
      color={error ? 'danger' : 'secondaryText'}
    >
      {error || hint}
    </Text>
  );
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && (
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
      )}
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.md,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
});

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
