import { z } from 'zod';

import type { Answer, MenuItem, Question } from '../../api/generated';
import { createTextSchema } from '../../components/form/validation';
import { getOptionError } from '../../domain/optionRules';
import { MAX_AMOUNT } from '../../domain/pricing';
import {
  listQuestions,
  toAnswerValues,
  validateAnswer,
  type AnswerValues,
} from '../../domain/questions';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  optionalMobileSchema,
} from '../customers/customerSchemas';
import type { FormBlocks, OrderValues } from './orderValues';
import { priceOrder, type EditorLine } from './pricedLines';

export const MAX_LABEL_LENGTH = 40;

type Issue = { path: (string | number)[]; message: string };

const fieldsSchema = z.object({
  customerName: createTextSchema(MAX_NAME_LENGTH),
  phone: optionalMobileSchema,
  pickupDate: z.string('pickup_date_required'),
  pickupTime: z.string('invalid_time'),
  items: z.array(z.unknown()).min(1, 'items_required'),
  adjustment: z.object({ label: createTextSchema(MAX_LABEL_LENGTH), amount: z.int() }).nullable(),
  depositorName: createTextSchema(MAX_NAME_LENGTH, { isOptional: true }),
  note: createTextSchema(MAX_NOTE_LENGTH, { isOptional: true }),
});

/** The owner may leave any question blank, and a stored answer stays valid when a question changes. */
function findAnswerIssues(
  questions: Question[],
  answers: AnswerValues,
  storedAnswers: Answer[] | undefined,
  path: Issue['path'],
): Issue[] {
  const storedValues = toAnswerValues(storedAnswers ?? []);
  return questions.flatMap(({ id, ...question }) => {
    const isUnchanged = String(answers[id]) === String(storedValues[id]);
    const message = !isUnchanged && validateAnswer({ ...question, required: false }, answers[id]);
    return message ? [{ path: [...path, 'answers', id], message }] : [];
  });
}

function findChoiceError({ menuItem, choiceIds, unitPrice }: EditorLine): string | null {
  if (!menuItem) {
    return 'item_unavailable';
  }
  const groupErrors = menuItem.optionGroups.map(group => getOptionError(group, choiceIds));
  return groupErrors.find(Boolean) ?? (unitPrice < 0 ? 'negative_price' : null);
}

function findLineIssues(line: EditorLine, index: number, blocks: FormBlocks): Issue[] {
  const path = ['items', index];
  const questions = listQuestions(blocks, line.menuItemId);
  const issues = findAnswerIssues(questions, line.answers, line.storedItem?.answers, path);
  const message = !line.keepsSnapshot && findChoiceError(line);
  return message ? [{ path: [...path, 'choiceIds'], message }, ...issues] : issues;
}

function findTotalIssues(values: OrderValues, total: number): Issue[] {
  const path = values.adjustment ? ['adjustment', 'amount'] : ['items'];
  if (total > MAX_AMOUNT) {
    return [{ path, message: 'total_too_large' }];
  }
  return total < 0 && values.adjustment ? [{ path, message: 'negative_total' }] : [];
}

/** Reports all errors together and leaves the values as typed; the server normalizes them. */
export function createOrderSchema(menuItems: MenuItem[], blocks: FormBlocks) {
  return z.custom<OrderValues>().superRefine((values, context) => {
    const { lines, total } = priceOrder(values, menuItems);
    const issues = [
      ...(fieldsSchema.safeParse(values, { error: () => 'required' }).error?.issues ?? []),
      ...lines.flatMap((line, index) => findLineIssues(line, index, blocks)),
      ...findAnswerIssues(listQuestions(blocks), values.answers, values.storedOrder?.answers, []),
      ...findTotalIssues(values, total),
    ];
    issues.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));
  });
}
