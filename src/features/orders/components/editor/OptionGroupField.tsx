import { useTranslation } from 'react-i18next';

import type { OptionGroup } from '../../../../api/generated';
import { FieldFrame } from '../../../../components/form/FieldFrame';
import { Pill } from '../../../../components/Pill';
import { Row } from '../../../../components/Stack';
import { formatPriceDelta } from '../../../../domain/money';
import { countPicks, getOptionError, toggleChoice } from '../../../../domain/optionRules';
import { translateErrorCode, useLanguage } from '../../../../i18n';

interface OptionGroupFieldProps {
  group: OptionGroup;
  /** The picks of the whole line. */
  choiceIds: string[];
  showsError: boolean;
  onChange(choiceIds: string[]): void;
}

export function OptionGroupField({
  group,
  choiceIds,
  showsError,
  onChange,
}: OptionGroupFieldProps) {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  const errorCode = showsError && getOptionError(group, choiceIds);
  const isFull = group.multi && countPicks(group, choiceIds) >= group.maxPicks;
  const labelParts = [
    group.name,
    group.multi && t('editor.maxPicks', { maxPicks: group.maxPicks }),
    !group.required && t('editor.optional'),
  ];

  return (
    <FieldFrame
      label={labelParts.filter(Boolean).join(' · ')}
      error={errorCode ? translateErrorCode(errorCode) : undefined}
    >
      <Row wrap role={group.multi ? 'group' : 'radiogroup'} aria-label={group.name}>
        {group.choices.map(({ id, name, priceDelta }) => (
          <Pill
            key={id}
            role={group.multi ? 'checkbox' : 'radio'}
            label={priceDelta ? `${name} ${formatPriceDelta(priceDelta, language)}` : name}
            isSelected={choiceIds.includes(id)}
            disabled={isFull && !choiceIds.includes(id)}
            onPress={() => onChange(toggleChoice(group, choiceIds, id))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
