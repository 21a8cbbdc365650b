import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { palette, radii, sizes, typography } from '../theme';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';

export interface StepperProps {
  /** Accessibility label of the number; the buttons are "Increase …" and "Decrease …". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, min, max, step = 1, onChange }: StepperProps) {
  const { t } = useTranslation();
  // Holds partial input, such as an empty field, that is not a value in range yet.
  const [draftText, setDraftText] = useState<string | null>(null);
  const clampValue = (candidate: number) => Math.min(max, Math.max(min, candidate));

  const handleChangeText = (text: string) => {
    const digits = text.replace(/\D/g, '');
    setDraftText(Number(digits) > max ? null : digits);
    if (digits !== '') {
      onChange(clampValue(Number(digits)));
    }
  };

  const addToValue = (delta: number) => {
    setDraftText(null);
    onChange(clampValue(value + delta));
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('decrease', { label })}
        color="accentText"
        disabled={value <= min}
        onPress={() => addToValue(-step)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={draftText ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setDraftText(null)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      <IconButton
        icon="add"
        label={t('increase', { label })}
        color="accentText"
        disabled={value >= max}
        onPress={() => addToValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: palette.accentBorder,
    borderRadius: radii.round,
    backgroundColor: palette.accentTint,
  },
  input: {
    width: sizes.touchTarget,
    padding: 0,
    fontSize: typography.row.fontSize,
    fontWeight: typography.row.fontWeight,
    textAlign: 'center',
    color: palette.text,
  },
});
