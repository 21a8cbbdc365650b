import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { FormBlock, Question } from '../../api/generated';
import { createTextSchema } from '../../components/form/validation';
import type { IconName } from '../../components/Icon';
import { MAX_ANSWER_LENGTH } from '../../domain/questions';
import { normalizeText } from '../../domain/text';

export const LIMITS = { questionCount: 30, choiceCount: 20, label: 80, helpText: 200, choice: 40 };

export const BLOCK_ICONS: Record<
  Exclude<FormBlock['type'], 'question'> | Question['type'],
  IconName
> = {
  menu: 'ice-cream-outline',
  pickup: 'time-outline',
  name: 'person-outline',
  phone: 'call-outline',
  shortText: 'text-outline',
  longText: 'reorder-four-outline',
  single: 'radio-button-on-outline',
  checkbox: 'checkbox-outline',
  date: 'calendar-outline',
  photo: 'image-outline',
};

export const QUESTION_TYPES = [
  'shortText',
  'longText',
  'single',
  'checkbox',
  'date',
  'photo',
] as const satisfies Question['type'][];

export const DEFAULT_MAX_LENGTHS: Partial<Record<Question['type'], number>> = {
  shortText: 30,
  longText: 300,
};

/** The editor keeps the settings of every type, so that trying another type loses nothing. */
export interface QuestionValues extends Omit<Question, 'choices' | 'maxLength'> {
  choices: ChoiceValue[];
  maxLength: number;
  isPerItem: boolean;
}

export interface ChoiceValue {
  key: string;
  text: string;
}

export const hasChoices = (type: Question['type']) => type === 'single' || type === 'checkbox';

export const hasMaxLength = (type: Question['type']) => type in DEFAULT_MAX_LENGTHS;

export const createChoice = (text = ''): ChoiceValue => ({ key: createUuid(), text });

export function createQuestionValues(isPerItem: boolean): QuestionValues {
  const question: Question = {
    id: createUuid(),
    type: 'shortText',
    label: '',
    helpText: '',
    required: false,
    choices: [],
    maxLength: null,
    menuItemIds: [],
  };
  return { ...toQuestionValues(question, []), isPerItem };
}

/** Drops the ids of deleted menu items, which are those missing from `existingItemIds`. */
export function toQuestionValues(question: Question, existingItemIds: string[]): QuestionValues {
  const choices = question.choices.length > 0 ? question.choices : ['', ''];
  return {
    ...question,
    choices: choices.map(text => createChoice(text)),
    maxLength: question.maxLength ?? DEFAULT_MAX_LENGTHS.shortText!,
    isPerItem: question.menuItemIds.length > 0,
    menuItemIds: question.menuItemIds.filter(id => existingItemIds.includes(id)),
  };
}

function toQuestion({ isPerItem, ...values }: QuestionValues): Question {
  const choices = values.choices.map(choice => normalizeText(choice.text)).filter(Boolean);
  return {
    ...values,
    choices: hasChoices(values.type) ? choices : [],
    maxLength: hasMaxLength(values.type) ? values.maxLength : null,
    menuItemIds: isPerItem ? values.menuItemIds : [],
  };
}

export function createQuestionSchema(messages: { duplicateChoice: string; pickItem: string }) {
  return z
    .object({
      id: z.string(),
      type: z.enum(QUESTION_TYPES),
      label: createTextSchema(LIMITS.label),
      helpText: createTextSchema(LIMITS.helpText, { isOptional: true }),
      required: z.boolean(),
      choices: z.array(z.object({ key: z.string(), text: z.string().overwrite(normalizeText) })),
      maxLength: z.int().min(1).max(MAX_ANSWER_LENGTH),
      isPerItem: z.boolean(),
      menuItemIds: z.array(z.string()),
    })
    .superRefine((values, context) => {
      if (values.isPerItem && values.menuItemIds.length === 0) {
        context.addIssue({ code: 'custom', path: ['menuItemIds'], message: messages.pickItem });
      }
      const texts = hasChoices(values.type) ? values.choices.map(choice => choice.text) : [];
      texts.forEach((text, index) => {
        // Blank rows are dropped on save, unless there is no other choice.
        const isOptional = index > 0 || texts.some(Boolean);
        const isDuplicate = text !== '' && texts.indexOf(text) < index;
        const message = isDuplicate
          ? messages.duplicateChoice
          : createTextSchema(LIMITS.choice, { isOptional }).safeParse(text).error?.issues[0]
              .message;
        if (message) {
          context.addIssue({ code: 'custom', path: ['choices', index, 'text'], message });
        }
      });
    })
    .transform(toQuestion);
}
