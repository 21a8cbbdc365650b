import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateLineTotal } from '../../../../src/domain/pricing';
import { listQuestions, type AnswerValue } from '../../../../src/domain/questions';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { findMenuItem, priceLine, upsertLine } from '../cart';
import type { Line } from '../draft';
import { focusFirstError } from '../focus';
import { useOrderForm } from '../OrderFormContext';
import { QuestionField } from '../QuestionField';
import { validateLine } from '../validation';
import { ItemDescription } from './ItemDescription';
import styles from './Menu.module.css';
import { OptionGroupField } from './OptionGroupField';

export function OptionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { page, draft, updateDraft, uploadCount } = useOrderForm();
  const [showsErrors, setShowsErrors] = useState(false);
  const line = draft.editedLine;
  const item = line && findMenuItem(page, line);
  if (!line || !item) {
    return null;
  }

  const questions = listQuestions(page.form.blocks, item.id);
  const pricedLine = priceLine(item, line);
  const errors = validateLine(page, item, line);
  const visibleErrors = showsErrors ? errors : {};
  const isSaved = draft.lines.some(({ id }) => id === line.id);

  const updateLine = (changes: Partial<Line>) =>
    updateDraft({ editedLine: { ...line, ...changes } });

  // Reads the latest draft, because a photo upload finishes after other edits.
  const updateAnswer = (questionId: string, value: AnswerValue) =>
    updateDraft(({ editedLine }) => ({
      editedLine: editedLine && {
        ...editedLine,
        answers: { ...editedLine.answers, [questionId]: value },
      },
    }));

  const saveLine = () => {
    if (uploadCount > 0) {
      return;
    }
    if (Object.keys(errors).length > 0) {
      setShowsErrors(true);
      focusFirstError();
      return;
    }
    const choiceIds = pricedLine.choices.map(choice => choice.id);
    updateDraft({ lines: upsertLine(draft.lines, { ...line, choiceIds }), editedLine: null });
    onClose();
  };

  return (
    <Sheet
      title={item.name}
      subtitle={formatWon(item.basePrice)}
      onSubmit={saveLine}
      onClose={onClose}
      footer={
        <>
          <Stepper itemName={item.name} quantity={line.qty} onChange={qty => updateLine({ qty })} />
          <Button type="submit" aria-disabled={uploadCount > 0}>
            {t(isSaved ? 'menu.update' : 'menu.add')} · {formatWon(calculateLineTotal(pricedLine))}
          </Button>
        </>
      }
    >
      <ItemDescription item={item} />
      {item.optionGroups.map(group => (
        <div key={group.id} className={styles.sheetSection}>
          <OptionGroupField
            group={group}
            choiceIds={line.choiceIds}
            onChange={choiceIds => updateLine({ choiceIds })}
            errorCode={visibleErrors[`optionGroups.${group.id}`]}
          />
        </div>
      ))}
      {questions.map(question => (
        <div key={question.id} className={styles.sheetSection}>
          <QuestionField
            question={question}
            value={line.answers[question.id]}
            onChange={value => updateAnswer(question.id, value)}
            errorCode={visibleErrors[`answers.${question.id}`]}
          />
        </div>
      ))}
      {questions.length > 0 && line.qty > 1 && (
        <Notice tone="information">{t('menu.sharedAnswers', { quantity: line.qty })}</Notice>
      )}
      {errors.unitPrice && <Notice tone="error">{getErrorMessage(errors.unitPrice)}</Notice>}
    </Sheet>
  );
}
