import { countCharacters } from '../../../src/domain/text';
import {
  getMaxAnswerLength,
  listAnswerValues,
  type AnswerValue,
} from '../../../src/domain/questions';
import { ChoiceGroup } from '../components/ChoiceGroup';
import { TextField } from '../components/TextField';
import { useErrorMessage } from '../hooks/useErrorMessage';
import type { Question } from '../types';
import { PhotoField } from './PhotoField';

interface QuestionFieldProps {
  question: Question;
  value: AnswerValue | undefined;
  onChange: (value: AnswerValue) => void;
  errorCode: string | undefined;
}

export function QuestionField({ question, value, onChange, errorCode }: QuestionFieldProps) {
  const { type, label, required, helpText, choices } = question;
  const error = useErrorMessage()(errorCode);
  const fieldProps = { label, required, helpText, error };

  if (type === 'photo') {
    return <PhotoField {...fieldProps} photoIds={listAnswerValues(value)} onChange={onChange} />;
  }
  if (type === 'single' || type === 'checkbox') {
    const multi = type === 'checkbox';
    return (
      <ChoiceGroup
        group={{
          name: label,
          required,
          multi,
          maxPicks: choices.length,
          choices: choices.map(choice => ({ id: choice, name: choice })),
        }}
        choiceIds={listAnswerValues(value).filter(choice => choices.includes(choice))}
        onChange={picks => onChange(multi ? picks : picks[0] ?? '')}
        helpText={helpText}
        error={error}
      />
    );
  }
  const text = typeof value === 'string' ? value : '';
  if (type === 'date') {
    return <TextField {...fieldProps} type="date" value={text} onChange={onChange} />;
  }
  return (
    <TextField
      {...fieldProps}
      rowCount={type === 'longText' ? 4 : 2}
      autoComplete="off"
      counter={`${countCharacters(text)}/${getMaxAnswerLength(question)}`}
      value={text}
      onChange={onChange}
    />
  );
}
