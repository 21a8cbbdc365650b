import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { countCharacters } from '../../domain/text';
import { palette, sizes, spacing, typography } from '../../theme';
import { MAX_FONT_SCALE, Text } from '../Text';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

// `maxLength` is omitted because it stops the last Hangul syllable from composing.
export interface InputProps extends FieldFrameProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  ref?: Ref<TextInput>;
  /** Shows a counter while the input is focused or over the limit. */
  characterLimit?: number;
  /** The counter's value, when the stored text differs from the displayed `value`. */
  characterCount?: number;
  /** Starts a multiline input one line high. It grows with its text. */
  isCompact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A labelled text input. `TextField` binds it to a `Form`. */
export function Input({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  characterLimit,
  characterCount: storedCharacterCount,
  isCompact,
  leading,
  trailing,
  textAlign,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = storedCharacterCount ?? countCharacters(props.value ?? '');
  const isOverLimit = characterLimit !== undefined && characterCount > characterLimit;
  const isTall = props.multiline && !isCompact;
  const showsCounter = characterLimit !== undefined && (isFocused || isOverLimit);

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.placeholder}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { textAlign },
            props.multiline && styles.multiline,
            isTall && styles.tall,
          ]}
          {...props}
        />
        {showsCounter && (
          <Text
            variant="caption"
            color={isOverLimit ? 'danger' : 'secondaryText'}
            style={isTall && styles.tallCounter}
          >
            {characterCount}/{characterLimit}
          </Text>
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  // A long paste scrolls inside the input, so that the error and the buttons below stay near.
  tall: { minHeight: 104, maxHeight: 280, paddingBottom: spacing.xxl },
  tallCounter: { position: 'absolute', right: spacing.md, bottom: 6 },
});
