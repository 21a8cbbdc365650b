import { useField } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '../../../components/form/TextField';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import {
  insertPlaceholder,
  MAX_BODY_LENGTH,
  PLACEHOLDER_NAMES,
  type TextSelection,
} from '../placeholders';

/** The template's text, with pills that insert a placeholder at the caret. */
export function BodyField() {
  const { t } = useTranslation('messages');
  const [{ value }, { error }, { setValue }] = useField<string>('body');
  const inputRef = useRef<TextInput>(null);
  const lastSelection = useRef<TextSelection>(null);
  // The selection is controlled only after an insertion: controlling it breaks Hangul composition.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  const handleInsert = (name: string) => {
    const selection = lastSelection.current ?? { start: value.length, end: value.length };
    const { body, caretIndex } = insertPlaceholder(value, selection, name);
    lastSelection.current = { start: caretIndex, end: caretIndex };
    setValue(body);
    setForcedSelection(lastSelection.current);
    inputRef.current?.focus();
  };

  return (
    <>
      <TextField
        ref={inputRef}
        name="body"
        label={t('editor.body')}
        hint={t('editor.bodyHint')}
        // Shown while typing, not only after the field is left.
        error={value ? error : undefined}
        multiline
        characterLimit={MAX_BODY_LENGTH}
        selection={forcedSelection}
        onChange={() => setForcedSelection(undefined)}
        onSelectionChange={({ nativeEvent }) => {
          lastSelection.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
      <Text variant="label" color="secondaryText">
        {t('editor.insert')}
      </Text>
      <Row wrap>
        {PLACEHOLDER_NAMES.map(name => (
          <Pill
            key={name}
            isTinted
            icon="add"
            label={t(`placeholder.${name}`)}
            onPress={() => handleInsert(name)}
          />
        ))}
      </Row>
    </>
  );
}
