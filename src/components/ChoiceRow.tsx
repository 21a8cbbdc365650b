import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import { ControlLabel } from './ControlLabel';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  label: string;
  description?: string;
  isChecked: boolean;
  onPress(): void;
  disabled?: boolean;
  /** Content at the end of the row, such as a price. */
  trailing?: ReactNode;
}

export function ChoiceRow({
  role,
  label,
  description,
  isChecked,
  trailing,
  ...props
}: ChoiceRowProps) {
  return (
    <Touchable role={role} aria-checked={isChecked} style={styles.row} {...props}>
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked ? 'accent' : 'secondaryText'}
      />
      <ControlLabel label={label} description={description} />
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
