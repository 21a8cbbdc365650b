import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/fields';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';
import { IconButton } from '../../../components/IconButton';
import { ReorderableList } from '../../../components/ReorderableList';
import { moveItem } from '../../../components/reordering';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { sizes, spacing } from '../../../theme';
import { createChoiceValues, MAX_CHOICE_COUNT, type ChoiceValues } from '../menuItemForm';

export function ChoiceList({ path }: { path: string }) {
  const { t } = useTranslation('menu');
  const { value: choices, onChange } = useFormField<ChoiceValues[]>(path);
  const getLabel = (index: number) => t('choice.name', { number: index + 1 });
  const [addedKey, setAddedKey] = useState<string>();

  const addChoice = () => {
    const choice = createChoiceValues();
    setAddedKey(choice.key);
    onChange([...choices, choice]);
  };

  return (
    <>
      {choices.length > 0 && (
        <Row aria-hidden justify="space-between" style={styles.columnLabels}>
          <Text variant="label" color="secondaryText">
            {t('choice.nameColumn')}
          </Text>
          <Text variant="label" color="secondaryText">
            {t('choice.priceColumn')}
          </Text>
        </Row>
      )}
      <ReorderableList
        items={choices}
        gap={spacing.sm}
        getKey={choice => choice.key}
        getLabel={(choice, index) => choice.name || getLabel(index)}
        onMove={(fromIndex, toIndex) => onChange(moveItem(choices, fromIndex, toIndex))}
        renderItem={(choice, index, handle) => (
          <Row gap="xs" align="flex-start">
            {handle}
            <Row fill wrap align="flex-start">
              <TextField
                isLabelHidden
                autoFocus={choice.key === addedKey}
                name={`${path}.${index}.name`}
                label={getLabel(index)}
                placeholder={t('choice.namePlaceholder')}
                style={styles.name}
              />
              <MoneyField
                isSigned
                isLabelHidden
                name={`${path}.${index}.priceDelta`}
                label={t('choice.price', { number: index + 1 })}
                style={styles.price}
              />
            </Row>
            <IconButton
              icon="close"
              label={t('choice.remove', { number: index + 1 })}
              color="secondaryText"
              hitSlop={spacing.sm}
              onPress={() => onChange(choices.filter(other => other !== choice))}
              style={styles.removeButton}
            />
          </Row>
        )}
      />
      <Column align="flex-start" style={styles.footer}>
        <FieldError name={path} />
        {choices.length < MAX_CHOICE_COUNT && (
          <Button variant="link" icon="add" label={t('choice.add')} onPress={addChoice} />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  columnLabels: { paddingLeft: spacing.xxxl, paddingRight: spacing.xxxl + spacing.xs },
  name: { flexGrow: 12, flexBasis: 100 },
  price: { flexGrow: 1, flexBasis: 132 },
  removeButton: { width: 32, height: sizes.control },
  footer: { paddingHorizontal: spacing.xs },
});
