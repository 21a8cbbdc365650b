import type { Answer, Question } from '../../../../api/generated';
import { FieldFrame } from '../../../../components/form/FieldFrame';
import { useFormField } from '../../../../components/form/useFormField';
import { QuestionInput } from '../../../../components/questions/QuestionInput';
import { RemoteImage } from '../../../../components/RemoteImage';
import { Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import type { AnswerValue } from '../../../../domain/questions';

function AnswerField({ name, question }: { name: string; question: Question }) {
  const { value, error, onChange } = useFormField<AnswerValue | undefined>(name);
  return <QuestionInput question={question} value={value} error={error} onChange={onChange} />;
}

function StoredAnswer({ answer }: { answer: Answer }) {
  return (
    <FieldFrame label={answer.label}>
      {answer.type === 'photo' ? (
        <Row wrap>
          {answer.photos.map(photo => (
            <RemoteImage key={photo.id} path={photo.thumbnailUrl} size={64} />
          ))}
        </Row>
      ) : (
        <Text>{answer.values.join(', ')}</Text>
      )}
    </FieldFrame>
  );
}

interface AnswerFieldsProps {
  /** The form path of the answers, such as `items.0.answers`. */
  name: string;
  questions: Question[];
  /** Those whose question is no longer on the form are shown read-only. */
  storedAnswers: Answer[] | undefined;
}

export function AnswerFields({ name, questions, storedAnswers = [] }: AnswerFieldsProps) {
  return (
    <>
      {questions.map(question => (
        <AnswerField key={question.id} name={`${name}.${question.id}`} question={question} />
      ))}
      {storedAnswers
        .filter(answer => !questions.some(question => question.id === answer.questionId))
        .map(answer => (
          <StoredAnswer key={answer.questionId} answer={answer} />
        ))}
    </>
  );
}
