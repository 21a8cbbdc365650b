import { useTranslation } from 'react-i18next';

import type { Question } from '../../api/generated';
import { getMaxAnswerLength, type AnswerValue } from '../../domain/questions';
import { DateTimeInput } from '../form/DateTimeInput';
import { Input } from '../form/Input';
import { ChoiceAnswerInput } from './ChoiceAnswerInput';
import { PhotoAnswerInput } from './PhotoAnswerInput';

interface QuestionInputProps {
  question: Question;
  value: AnswerValue | undefined;
  onChange(value: AnswerValue): void;
  error?: string;
  /** Marks a required question. Owners may leave any question blank. */
  isRequiredShown?: boolean;
}

/** The input for a question of any type. A cleared answer is reported as '' or []. */
export function QuestionInput({
  question,
  value,
  onChange,
  error,
  isRequiredShown,
}: QuestionInputProps) {
  const { t } = useTranslation('orderForm');
  const isMarked = isRequiredShown && question.required;
  const frameProps = {
    label: isMarked ? t('answer.requiredLabel', { label: question.label }) : question.label,
    hint: question.helpText,
    error,
  };
  const values = [value || []].flat();
  const text = values[0] ?? '';

  switch (question.type) {
    case 'shortText':
    case 'longText':
      return (
        <Input
          {...frameProps}
          value={text}
          onChangeText={onChange}
          characterLimit={getMaxAnswerLength(question)}
          // A lettering is usually a short text, and its line breaks matter.
          multiline
          isCompact={question.type === 'shortText'}
          autoCapitalize="none"
          autoCorrect={false}
        />
      );
    case 'single':
    case 'checkbox':
      return (
        <ChoiceAnswerInput
          {...frameProps}
          choices={question.choices}
          isMultiple={question.type === 'checkbox'}
          values={values}
          onChange={picks => onChange(question.type === 'checkbox' ? picks : picks[0] ?? '')}
        />
      );
    case 'date':
      return (
        <DateTimeInput
          {...frameProps}
          mode="date"
          value={text || null}
          onChange={onChange}
          onClear={() => onChange('')}
        />
      );
    case 'photo':
      return <PhotoAnswerInput {...frameProps} photoIds={values} onChange={onChange} />;
  }
}
