/** Mirrors the server's checks, with its paths and codes, so that errors show before submitting. */

import { getOptionError } from '../../../src/domain/optionRules';
import { parseMobilePhone } from '../../../src/domain/phone';
import { MAX_LINE_COUNT } from '../../../src/domain/pricing';
import { listQuestions, validateAnswer } from '../../../src/domain/questions';
import { countCharacters } from '../../../src/domain/text';
import type { MenuItem, PublicPage, Question } from '../types';
import { findMenuItem, priceLine } from './cart';
import type { Answers, Draft, Line } from './draft';

const MAX_NAME_LENGTH = 40;
/** A mobile number, a business registration number or a cash receipt card number. */
const CASH_RECEIPT_PATTERN = /^(\d{10,11}|\d{13,19})?$/;

/** Error codes by field path. */
export type Errors = Record<string, string>;
type Check = [path: string, code: string | null | undefined | false];

/** Unlike a phone number, a registration number that starts with 82 has no country code. */
const toCashReceiptDigits = (text: string) => text.normalize('NFKC').replace(/[\s.-]/g, '');

function collectErrors(checks: Check[]): Errors {
  return Object.fromEntries(checks.filter((check): check is [string, string] => Boolean(check[1])));
}

function checkAnswers(questions: Question[], answers: Answers): Check[] {
  return questions.map(question => [
    `answers.${question.id}`,
    validateAnswer(question, answers[question.id]),
  ]);
}

/** Paths are `optionGroups.<id>`, `answers.<id>` and `unitPrice`. */
export function validateLine(page: PublicPage, item: MenuItem, line: Line): Errors {
  return collectErrors([
    ...item.optionGroups.map(
      (group): Check => [`optionGroups.${group.id}`, getOptionError(group, line.choiceIds)],
    ),
    ...checkAnswers(listQuestions(page.form.blocks, item.id), line.answers),
    ['unitPrice', priceLine(item, line).unitPrice < 0 && 'negative_price'],
  ]);
}

/** A saved line was valid, so an error means that the shop has changed its menu or form since. */
function getSavedLineError(page: PublicPage, line: Line): string | null {
  const item = findMenuItem(page, line);
  if (!item) {
    return 'item_unavailable';
  }
  const hasRemovedChoice = priceLine(item, line).choices.length < line.choiceIds.length;
  const hasErrors = Object.keys(validateLine(page, item, line)).length > 0;
  return hasRemovedChoice || hasErrors ? 'item_changed' : null;
}

function getPickupError(page: PublicPage, { pickupDate, pickupAt }: Draft): string | null {
  if (!pickupDate) {
    return 'date_required';
  }
  const day = page.availability.find(({ date }) => date === pickupDate);
  if (day?.status !== 'open') {
    return day?.status === 'full' ? 'date_full' : 'date_unavailable';
  }
  if (!pickupAt) {
    return 'time_required';
  }
  const isOffered = day.slots.some(slot => slot.isAvailable && slot.pickupAt === pickupAt);
  return isOffered ? null : 'time_unavailable';
}

export function validateDraft(page: PublicPage, draft: Draft): Errors {
  const { refundPolicy } = page.shop;
  return collectErrors([
    ['items', draft.lines.length === 0 && 'cart_empty'],
    ['items', draft.lines.length > MAX_LINE_COUNT && 'too_many_lines'],
    ...draft.lines.map((line, index): Check => [`items.${index}`, getSavedLineError(page, line)]),
    ['pickupAt', getPickupError(page, draft)],
    ['customerName', countCharacters(draft.customerName) === 0 && 'name_required'],
    ['customerName', countCharacters(draft.customerName) > MAX_NAME_LENGTH && 'too_long'],
    ['phone', !parseMobilePhone(draft.phone) && 'invalid_mobile_phone'],
    ...checkAnswers(listQuestions(page.form.blocks), draft.answers),
    ['depositorName', countCharacters(draft.depositorName) > MAX_NAME_LENGTH && 'too_long'],
    [
      'cashReceiptNumber',
      !CASH_RECEIPT_PATTERN.test(toCashReceiptDigits(draft.cashReceiptNumber)) &&
        'invalid_cash_receipt_number',
    ],
    ['privacyConsent', !draft.privacyConsent && 'consent_required'],
    [
      'refundPolicyConsent',
      refundPolicy !== '' && draft.acceptedRefundPolicy !== refundPolicy && 'consent_required',
    ],
  ]);
}
