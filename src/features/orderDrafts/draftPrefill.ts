import type { OrderDraft } from '../../api/generated';
import type { OrderPrefill } from '../../navigation/routes';

/** The limits of POST /order-drafts. */
export const MAX_DRAFT_TEXT_LENGTH = 5000;
export const MAX_DRAFT_MESSAGE_COUNT = 30;

const DRAFT_FIELDS = ['customerName', 'phone', 'pickupDate', 'pickupTime', 'lettering'] as const;

export function hasDetails(draft: OrderDraft): boolean {
  return draft.items.length > 0 || DRAFT_FIELDS.some(field => draft[field] !== null);
}

/** Omits what the draft lacks, so that spreading the result keeps values known from elsewhere. */
export function buildDraftPrefill(draft: OrderDraft, sourceText: string): OrderPrefill {
  const foundFields = DRAFT_FIELDS.filter(field => draft[field] !== null);
  return {
    ...Object.fromEntries(foundFields.map(field => [field, draft[field]])),
    items: draft.items,
    sourceText,
    emptyFields: DRAFT_FIELDS.flatMap(field => {
      const reason = draft[`${field}Reason`];
      return reason ? [{ field, reason }] : [];
    }),
  };
}
