import { useField } from 'formik';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import {
  insertPlaceholder,
  renamePlaceholders,
  type TextSelection,
} from '../../domain/placeholders';
import { countCharacters } from '../../domain/text';
import { useLanguage } from '../../i18n';
import { Pill } from '../Pill';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

interface PlaceholderFieldProps extends TextFieldProps {
  placeholders: { name: string; label: string }[];
  /** Shown above the pills. */
  insertLabel: string;
}

/**
 * A multiline text with pills that insert a placeholder at the caret.
 * The form's value holds the placeholders' English names, which a Korean owner sees as their labels.
 */
export function PlaceholderField({ placeholders, insertLabel, ...props }: PlaceholderFieldProps) {
  const language = useLanguage();
  const [{ value }, { error }, { setValue }] = useField<string>(props.name);
  const inputRef = useRef<TextInput>(null);
  const lastSelection = useRef<TextSelection>(null);
  // The selection is controlled only after an insertion: controlling it breaks Hangul composition.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  const translatedPlaceholders = language === 'en' ? [] : placeholders;
  const labelsByName = new Map(translatedPlaceholders.map(({ name, label }) => [name, label]));
  const namesByLabel = new Map(translatedPlaceholders.map(({ name, label }) => [label, name]));
  const text = renamePlaceholders(value, labelsByName);
  const setText = (newText: string) => setValue(renamePlaceholders(newText, namesByLabel));

  const handleInsert = (name: string) => {
    const selection = lastSelection.current ?? { start: text.length, end: text.length };
    const { body, caretIndex } = insertPlaceholder(text, selection, labelsByName.get(name) ?? name);
    lastSelection.current = { start: caretIndex, end: caretIndex };
    setText(body);
    setForcedSelection(lastSelection.current);
    inputRef.current?.focus();
  };

  return (
    <>
      <TextField
        ref={inputRef}
        multiline
        value={text}
        characterCount={countCharacters(value)}
        // Shown while typing, not only after the field is left.
        error={value ? error : undefined}
        selection={forcedSelection}
        onChangeText={setText}
        onChange={() => setForcedSelection(undefined)}
        onSelectionChange={({ nativeEvent }) => {
          lastSelection.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        {...props}
      />
      <Column gap="sm">
        <Text variant="label" color="secondaryText">
          {insertLabel}
        </Text>
        <Row wrap>
          {placeholders.map(({ name, label }) => (
            <Pill key={name} isTinted label={label} onPress={() => handleInsert(name)} />
          ))}
        </Row>
      </Column>
    </>
  );
}
