import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { countPicks, toggleChoice, type OptionGroupRule } from '../../../src/domain/optionRules';
import { ChoiceRow } from './ChoiceRow';
import { FieldGroup } from './FieldGroup';

interface ChoiceGroupProps {
  group: Omit<OptionGroupRule, 'choices'> & {
    name: string;
    choices: { id: string; name: string; detail?: string }[];
  };
  /** May include the picks of other groups, which `onChange` keeps. */
  choiceIds: string[];
  onChange: (choiceIds: string[]) => void;
  helpText?: string;
  error?: string;
}

export function ChoiceGroup({ group, choiceIds, onChange, helpText, error }: ChoiceGroupProps) {
  const { t } = useTranslation();
  const inputName = useId();
  const pickCount = countPicks(group, choiceIds);

  const clearPicks = () =>
    onChange(choiceIds.filter(id => !group.choices.some(choice => choice.id === id)));

  return (
    <FieldGroup label={group.name} required={group.required} helpText={helpText} error={error}>
      {!group.multi && !group.required && (
        <ChoiceRow
          type="radio"
          name={inputName}
          label={t('common.none')}
          checked={pickCount === 0}
          onChange={clearPicks}
        />
      )}
      {group.choices.map(({ id, name, detail }) => (
        <ChoiceRow
          key={id}
          type={group.multi ? 'checkbox' : 'radio'}
          name={inputName}
          label={name}
          detail={detail}
          checked={choiceIds.includes(id)}
          disabled={group.multi && pickCount >= group.maxPicks && !choiceIds.includes(id)}
          onChange={() => onChange(toggleChoice(group, choiceIds, id))}
        />
      ))}
    </FieldGroup>
  );
}
