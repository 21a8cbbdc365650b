import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { TextField } from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';
import { IconButton } from '../../../components/IconButton';
import { ReorderableList } from '../../../components/ReorderableList';
import { moveItem } from '../../../components/reordering';
import { Row } from '../../../components/Stack';
import { sizes, spacing } from '../../../theme';
import { createChoice, LIMITS, type ChoiceValue } from '../questionForm';

export function ChoicesField() {
  const { t } = useTranslation('orderForm');
  const { value: choices, onChange } = useFormField<ChoiceValue[]>('choices');
  const [addedKey, setAddedKey] = useState<string>();

  const addChoice = () => {
    const choice = createChoice();
    setAddedKey(choice.key);
    onChange([...choices, choice]);
  };

  return (
    <FieldFrame label={t('editor.choices')}>
      <ReorderableList
        items={choices}
        gap={spacing.sm}
        getKey={choice => choice.key}
        getLabel={(choice, index) => choice.text || t('editor.choice', { number: index + 1 })}
        onMove={(fromIndex, toIndex) => onChange(moveItem(choices, fromIndex, toIndex))}
        renderItem={(choice, index, handle) => (
          <Row gap="xs" align="flex-start">
            {handle}
            <TextField
              isLabelHidden
              autoFocus={choice.key === addedKey}
              name={`choices.${index}.text`}
              label={t('editor.choice', { number: index + 1 })}
              placeholder={t('editor.choice', { number: index + 1 })}
              characterLimit={LIMITS.choice}
              style={styles.input}
            />
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('editor.removeChoice', { number: index + 1 })}
              disabled={choices.length === 1}
              onPress={() => onChange(choices.filter(other => other !== choice))}
              style={styles.removeButton}
            />
          </Row>
        )}
      />
      {choices.length < LIMITS.choiceCount && (
        <Row>
          <Button variant="link" icon="add" label={t('editor.addChoice')} onPress={addChoice} />
        </Row>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  removeButton: { height: sizes.control },
});
