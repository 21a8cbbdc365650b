import { useTranslation } from 'react-i18next';

import { FieldError } from '../../../../components/form/fields';
import { FieldMessage } from '../../../../components/form/FieldFrame';
import { useFormField } from '../../../../components/form/useFormField';
import { Button } from '../../../../components/Button';
import { Column, Row } from '../../../../components/Stack';
import { Stepper } from '../../../../components/Stepper';
import { getOptionError, listPickedChoices } from '../../../../domain/optionRules';
import { calculateLineTotal, MAX_QUANTITY } from '../../../../domain/pricing';
import { listQuestions } from '../../../../domain/questions';
import type { FormBlocks } from '../../orderValues';
import type { EditorLine } from '../../pricedLines';
import { LineSummary } from '../LineSummary';
import { AnswerFields } from './AnswerFields';
import { OptionGroupField } from './OptionGroupField';

interface LineFieldsProps {
  line: EditorLine;
  index: number;
  blocks: FormBlocks;
  onRemove(): void;
}

export function LineFields({ line, index, blocks, onRemove }: LineFieldsProps) {
  const { t } = useTranslation('orders');
  const path = `items.${index}`;
  const quantityField = useFormField<number>(`${path}.qty`);
  const choicesField = useFormField<string[]>(`${path}.choiceIds`);
  const groups = line.menuItem?.optionGroups ?? [];
  // A stored line can hold choices that have since been deleted; the first tap drops them.
  const menuChoiceIds = listPickedChoices(groups, line.choiceIds).map(choice => choice.id);
  const hasGroupError = groups.some(group => getOptionError(group, menuChoiceIds));

  return (
    <Column
      role="group"
      aria-label={t('editor.line', { number: index + 1, name: line.name })}
      gap="md"
    >
      <LineSummary
        photoUrl={line.photoUrl}
        title={line.name}
        choices={line.choiceNames}
        total={calculateLineTotal(line)}
      />
      {!line.menuItem && line.keepsSnapshot && <FieldMessage hint={t('editor.deletedItem')} />}
      {groups.map(group => (
        <OptionGroupField
          key={group.id}
          group={group}
          choiceIds={menuChoiceIds}
          showsError={Boolean(choicesField.error)}
          onChange={choicesField.onChange}
        />
      ))}
      {!hasGroupError && <FieldMessage error={choicesField.error} />}
      <FieldError name={`${path}.menuItemId`} />
      <AnswerFields
        name={`${path}.answers`}
        questions={listQuestions(blocks, line.menuItemId)}
        storedAnswers={line.storedItem?.answers}
      />
      <Row justify="space-between">
        <Stepper
          label={t('editor.quantity')}
          min={1}
          max={MAX_QUANTITY}
          value={line.qty}
          onChange={quantityField.onChange}
        />
        <Button
          variant="dangerLink"
          label={t('editor.remove')}
          aria-label={t('editor.removeNamed', { name: line.name })}
          onPress={onRemove}
        />
      </Row>
    </Column>
  );
}
