import { countCharacters, normalizeText } from './text';

export const MAX_PHOTO_COUNT = 3;
export const MAX_ANSWER_LENGTH = 1000;

/** Checkbox and photo questions take a list; the others take a string. */
export type AnswerValue = string | string[];

export type AnswerValues = Record<string, AnswerValue>;

export type AnswerError = 'required' | 'too_long' | 'invalid_choice';

export interface QuestionRule {
  required: boolean;
  choices: readonly string[];
  maxLength: number | null;
}

/** Lists the questions for a line of `menuItemId`, or without it those asked once per order. */
export function listQuestions<Question extends { menuItemIds: readonly string[] }>(
  blocks: readonly { question: Question | null }[],
  menuItemId?: string,
): Question[] {
  return blocks
    .flatMap(({ question }) => (question ? [question] : []))
    .filter(({ menuItemIds }) =>
      menuItemId ? menuItemIds.includes(menuItemId) : menuItemIds.length === 0,
    );
}

/** Returns the normalized entries of an answer; none when it is blank. */
export function listAnswerValues(value: AnswerValue | undefined): string[] {
  return [value ?? []].flat().map(normalizeText).filter(Boolean);
}

export function getMaxAnswerLength(question: QuestionRule): number {
  return question.maxLength ?? MAX_ANSWER_LENGTH;
}

/** Returns the code with which the server would refuse `value`, or null. */
export function validateAnswer(
  question: QuestionRule,
  value: AnswerValue | undefined,
): AnswerError | null {
  const values = listAnswerValues(value);
  if (values.length === 0) {
    return question.required ? 'required' : null;
  }
  if (question.choices.length > 0) {
    return values.every(entry => question.choices.includes(entry)) ? null : 'invalid_choice';
  }
  return countCharacters(values[0]) > getMaxAnswerLength(question) ? 'too_long' : null;
}

/** Converts an order's answer snapshots to the values that a request takes. */
export function toAnswerValues(
  answers: readonly { questionId: string; type: string; values: string[] }[],
): AnswerValues {
  return Object.fromEntries(
    answers.map(({ questionId, type, values }) => [
      questionId,
      type === 'checkbox' || type === 'photo' ? values : values[0] ?? '',
    ]),
  );
}
