import { useRef } from 'react';
import { View, type ViewStyle } from 'react-native';

import { PickerDialog } from '../../src/components/dialog/PickerDialog';
import type { DateTimePickerProps, GradientProps } from '../../src/services';
import { palette, radii, spacing } from '../../src/theme';

const INPUT_STYLE = {
  padding: spacing.md,
  border: `1px solid ${palette.border}`,
  borderRadius: radii.md,
  font: '18px system-ui',
};

export function Gradient({ colors, style, ...props }: GradientProps) {
  const background = {
    backgroundImage: `linear-gradient(90deg, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[background, style]} {...props} />;
}

export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  ...dialogProps
}: DateTimePickerProps) {
  const input = useRef<HTMLInputElement>(null);
  const handleConfirm = () => input.current?.reportValidity() && onConfirm(input.current.value);

  return (
    <PickerDialog onConfirm={handleConfirm} {...dialogProps}>
      <input
        ref={input}
        aria-label="Picker"
        type={mode}
        required
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
      />
    </PickerDialog>
  );
}
