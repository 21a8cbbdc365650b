import type { PublicOrderRequest } from '../../../src/api/generated';
import { toNationalDigits } from '../../../src/domain/phone';
import type { PublicPage } from '../types';
import { pickCurrentAnswers } from './answers';
import { calculateCartTotal } from './cart';
import type { Draft } from './draft';

/** `draft` must have passed `validateDraft`. */
export function buildOrderRequest(page: PublicPage, draft: Draft): PublicOrderRequest {
  return {
    customerName: draft.customerName,
    phone: toNationalDigits(draft.phone),
    pickupAt: draft.pickupAt!,
    items: draft.lines.map(({ menuItemId, qty, choiceIds, answers }) => ({
      menuItemId,
      qty,
      choiceIds,
      answers: pickCurrentAnswers(page, answers, menuItemId),
    })),
    answers: pickCurrentAnswers(page, draft.answers),
    depositorName: draft.depositorName,
    cashReceiptNumber: draft.cashReceiptNumber,
    privacyConsent: true,
    refundPolicyConsent: draft.acceptedRefundPolicy !== null,
    expectedRefundPolicy: page.shop.refundPolicy,
    expectedTotal: calculateCartTotal(page, draft.lines),
    formVersion: page.form.version,
    chatToken: new URLSearchParams(location.search).get('chat'),
  };
}
