import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import type { MenuItem } from '../../types';

interface OptionGroupFieldProps {
  group: MenuItem['optionGroups'][number];
  choiceIds: string[];
  onChange: (choiceIds: string[]) => void;
  errorCode: string | undefined;
}

export function OptionGroupField({ group, choiceIds, onChange, errorCode }: OptionGroupFieldProps) {
  const { t } = useTranslation();
  const { formatPriceDelta } = useFormat();
  const getErrorMessage = useErrorMessage();
  const choices = group.choices.map(choice => ({
    ...choice,
    detail: choice.priceDelta === 0 ? undefined : formatPriceDelta(choice.priceDelta),
  }));
  return (
    <ChoiceGroup
      group={{ ...group, choices }}
      choiceIds={choiceIds}
      onChange={onChange}
      helpText={group.multi ? t('menu.maxPicks', { maxPicks: group.maxPicks }) : undefined}
      error={getErrorMessage(errorCode)}
    />
  );
}
