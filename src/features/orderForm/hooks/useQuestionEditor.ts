import { useState } from 'react';

import type { Question } from '../../../api/generated';
import { selectMenuItems, useAppSelector } from '../../../store';
import { putQuestion, removeQuestion } from '../blocks';
import {
  createQuestionValues,
  LIMITS,
  toQuestionValues,
  type QuestionValues,
} from '../questionForm';
import type { FormDraft } from './useFormDraft';

export type QuestionEditor = ReturnType<typeof useQuestionEditor>;

/** Opens `QuestionDialog` for a new or an existing question of the draft. */
export function useQuestionEditor({ blocks, saveBlocks }: FormDraft) {
  const menuItemIds = useAppSelector(selectMenuItems).map(item => item.id);
  const [editedQuestion, setEditedQuestion] = useState<{
    values: QuestionValues;
    isNew: boolean;
  }>();
  const [isVisible, setIsVisible] = useState(false);

  const openDialog = (values: QuestionValues, isNew: boolean) => {
    setEditedQuestion({ values, isNew });
    setIsVisible(true);
  };

  return {
    canAddQuestion: blocks.filter(block => block.question).length < LIMITS.questionCount,
    addQuestion: (isPerItem: boolean) => openDialog(createQuestionValues(isPerItem), true),
    editQuestion: (question: Question) =>
      openDialog(toQuestionValues(question, menuItemIds), false),
    /** Undefined until the dialog first opens. */
    dialogProps: editedQuestion && {
      isVisible,
      initialValues: editedQuestion.values,
      onSave: (question: Question) => saveBlocks(putQuestion(blocks, question)),
      onDelete: editedQuestion.isNew
        ? undefined
        : () => saveBlocks(removeQuestion(blocks, editedQuestion.values.id)),
      onClose: () => setIsVisible(false),
    },
  };
}
