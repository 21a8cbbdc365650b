import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { groupDigits, parseWon } from '../../domain/money';
import { useLanguage } from '../../i18n';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface MoneyFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** Adds a +/− button, because the number pad has no minus key. */
  isSigned?: boolean;
}

/** An integer amount in KRW. The form's value is a number, or null while the field is empty. */
export function MoneyField({ isSigned, ...props }: MoneyFieldProps) {
  const { t } = useTranslation();
  const isKorean = useLanguage() === 'ko';
  const { value: amount, onChange } = useFormField<number | null>(props.name);
  // An empty field and 0 have no sign, so the button's state is kept for the next digit.
  const [prefersNegative, setPrefersNegative] = useState(false);
  const isNegative = amount ? amount < 0 : prefersNegative;

  const changeAmount = (magnitude: number | null, negative: boolean) => {
    setPrefersNegative(negative);
    onChange(magnitude && negative ? -magnitude : magnitude);
  };

  const handleChangeText = (text: string) => {
    const typedAmount = parseWon(text);
    if (typedAmount === null) {
      // Text with digits that is not an integer, such as "1.5", is refused rather than guessed at.
      if (!/\d/.test(text)) {
        changeAmount(null, Boolean(isSigned) && (isNegative || text.includes('-')));
      }
    } else if (isSigned) {
      changeAmount(Math.abs(typedAmount), isNegative || typedAmount < 0);
    } else if (typedAmount >= 0) {
      onChange(typedAmount);
    }
  };

  // The Korean unit stays outside the text, where it would absorb the backspace key.
  const prefix = isKorean ? '' : '₩';

  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      placeholder={`${prefix}0`}
      textAlign={isSigned || isKorean ? 'right' : 'left'}
      value={amount === null ? '' : prefix + groupDigits(Math.abs(amount))}
      onChangeText={handleChangeText}
      leading={
        isSigned && (
          <IconButton
            icon={isNegative ? 'remove-circle' : 'add-circle-outline'}
            label={t('toggleSign', { label: props.label })}
            aria-selected={isNegative}
            color={isNegative ? 'accentText' : 'secondaryText'}
            onPress={() => changeAmount(amount && Math.abs(amount), !isNegative)}
            style={styles.signButton}
          />
        )
      }
      trailing={isKorean && <Text style={styles.unit}>원</Text>}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the input's gap, so that the amount reads "32,000원" as it does elsewhere.
  unit: { marginLeft: -spacing.xs },
  signButton: { marginLeft: -spacing.lg, marginRight: -spacing.md },
});
