import type { FormBlock, OrderForm, Question } from '../api/generated';

export function buildQuestion(values: Partial<Question> = {}): Question {
  return {
    id: 'question-1',
    type: 'shortText',
    label: 'Lettering',
    helpText: '',
    required: false,
    choices: [],
    maxLength: null,
    menuItemIds: [],
    ...values,
  };
}

/** Returns the standard blocks followed by `questions`. */
export function buildBlocks(...questions: Question[]): FormBlock[] {
  return [
    ...(['menu', 'pickup', 'name', 'phone'] as const).map(type => ({ type, question: null })),
    ...questions.map(question => ({ type: 'question' as const, question })),
  ];
}

export function buildOrderForm(values: Partial<OrderForm> = {}): OrderForm {
  return {
    version: 1,
    blocks: buildBlocks(),
    draftBlocks: null,
    publishedAt: null,
    isPaused: false,
    pauseNotice: '',
    ...values,
  };
}
