/** The order editor's values, and their conversion from an order or a prefill. */
import type { MenuItem, Order, OrderForm, Question } from '../../api/generated';
import { formatPhone } from '../../domain/phone';
import { listQuestions, toAnswerValues, type AnswerValues } from '../../domain/questions';
import { getSeoulDate, getSeoulTime, type SeoulDate } from '../../domain/seoulTime';
import type { OrderPrefill } from '../../navigation/routes';

export const MAX_ORDER_PHOTO_COUNT = 10;

const LETTERING_LABEL = /letter|message|inscription|레터링|문구|메시지|메세지/i;

export type FormBlocks = OrderForm['blocks'];

export interface LineValues {
  /** The id of a stored line, or a local key for a new one. */
  key: string;
  menuItemId: string;
  qty: number;
  choiceIds: string[];
  answers: AnswerValues;
}

export interface OrderValues {
  /** The order as it was when editing began; null for a new order. */
  storedOrder: Order | null;
  customerId: string | null;
  customerName: string;
  phone: string;
  pickupDate: SeoulDate | null;
  pickupTime: string | null;
  items: LineValues[];
  adjustment: { label: string; amount: number | null } | null;
  answers: AnswerValues;
  photoIds: string[];
  depositorName: string;
  cashReceiptNumber: string;
  note: string;
  isConfirmed: boolean;
  sendMessage: boolean;
}

const EMPTY_VALUES: OrderValues = {
  storedOrder: null,
  customerId: null,
  customerName: '',
  phone: '',
  pickupDate: null,
  pickupTime: null,
  items: [],
  adjustment: null,
  answers: {},
  photoIds: [],
  depositorName: '',
  cashReceiptNumber: '',
  note: '',
  isConfirmed: false,
  sendMessage: true,
};

export function buildStoredValues(order: Order): OrderValues {
  return {
    ...EMPTY_VALUES,
    storedOrder: order,
    customerId: order.customerId,
    customerName: order.customerName,
    phone: order.phone ? formatPhone(order.phone) : '',
    pickupDate: getSeoulDate(order.pickupAt),
    pickupTime: getSeoulTime(order.pickupAt),
    items: order.items.map(item => ({
      key: item.id,
      menuItemId: item.menuItemId,
      qty: item.qty,
      choiceIds: item.choices.map(choice => choice.choiceId),
      answers: toAnswerValues(item.answers),
    })),
    adjustment: order.adjustment,
    answers: toAnswerValues(order.answers),
    photoIds: order.photos.map(photo => photo.id),
    depositorName: order.depositorName,
    cashReceiptNumber: order.cashReceiptNumber,
    note: order.note,
  };
}

export function buildPrefilledValues(prefill: OrderPrefill, blocks: FormBlocks): OrderValues {
  const values: OrderValues = {
    ...EMPTY_VALUES,
    customerId: prefill.customerId ?? null,
    customerName: prefill.customerName ?? '',
    phone: prefill.phone ? formatPhone(prefill.phone) : '',
    pickupDate: prefill.pickupDate ?? null,
    pickupTime: prefill.pickupTime ?? null,
    items: (prefill.items ?? []).map(({ menuItemId, qty, choiceIds }, index) => ({
      key: `prefill-${index}`,
      menuItemId,
      qty,
      choiceIds,
      answers: {},
    })),
    photoIds: (prefill.photos ?? []).slice(0, MAX_ORDER_PHOTO_COUNT).map(photo => photo.id),
    note: prefill.lettering ?? '',
  };
  return moveLetteringToAnswer(values, prefill.lettering, blocks);
}

/** Starts a line, with the pick already made in each required group that has only one choice. */
export function buildLine(menuItem: MenuItem, key: string): LineValues {
  const choiceIds = menuItem.optionGroups
    .filter(group => group.required && group.choices.length === 1)
    .map(group => group.choices[0].id);
  return { key, menuItemId: menuItem.id, qty: 1, choiceIds, answers: {} };
}

function findLetteringQuestion(blocks: FormBlocks, menuItemId?: string): Question | undefined {
  return listQuestions(blocks, menuItemId).find(
    ({ type, label }) =>
      (type === 'shortText' || type === 'longText') && LETTERING_LABEL.test(label),
  );
}

/** A prefilled lettering stays in the note until the order has a question that asks for it. */
export function moveLetteringToAnswer(
  values: OrderValues,
  lettering: string | null | undefined,
  blocks: FormBlocks,
): OrderValues {
  if (!lettering || values.note !== lettering) {
    return values;
  }
  for (const line of values.items) {
    const question = findLetteringQuestion(blocks, line.menuItemId);
    if (question) {
      const answeredLine = { ...line, answers: { [question.id]: lettering, ...line.answers } };
      const items = values.items.map(item => (item === line ? answeredLine : item));
      return { ...values, note: '', items };
    }
  }
  const question = findLetteringQuestion(blocks);
  return question
    ? { ...values, note: '', answers: { [question.id]: lettering, ...values.answers } }
    : values;
}
