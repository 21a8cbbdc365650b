import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { useFocusOrder } from './focusOrder';
import { Input, type InputProps } from './Input';
import { useFormField } from './useFormField';

export interface TextFieldProps extends InputProps {
  name: string;
  /** The return key submits the form instead of moving to the next field. */
  submitsOnReturn?: boolean;
}

export function TextField({ name, submitsOnReturn, error, ...props }: TextFieldProps) {
  const field = useFormField<string>(name);
  const { submitForm, isSubmitting } = useFormikContext();
  const { inputRef, focusNextInput } = useFocusOrder();

  const handleReturn = () => {
    if (!submitsOnReturn) {
      focusNextInput();
    } else if (!isSubmitting) {
      submitForm();
    }
  };
  const returnKeyProps: Partial<InputProps> = {
    returnKeyType: submitsOnReturn ? 'done' : 'next',
    submitBehavior: submitsOnReturn ? 'blurAndSubmit' : 'submit',
    onSubmitEditing: handleReturn,
  };

  return (
    <Input
      ref={inputRef}
      value={field.value}
      error={field.error ?? error}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...(props.multiline ? {} : returnKeyProps)}
      {...props}
    />
  );
}

export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField(props: TextFieldProps) {
  return <TextField inputMode="tel" placeholder="010-1234-5678" {...props} />;
}

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'hidePassword' : 'showPassword')}
          color="secondaryText"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  revealButton: { marginRight: -spacing.md },
});
