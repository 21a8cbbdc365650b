import { v4 as createUuid } from 'uuid';

import type { AnswerValue } from '../../../src/domain/questions';
import { readStoredValue, writeStoredValue } from '../storage';

/** A stored draft holds a name and a phone number, so it is not restored after a day unused. */
const DRAFT_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** By question id. */
export type Answers = Record<string, AnswerValue>;

export interface Line {
  id: string;
  menuItemId: string;
  /** Names the line after its item has left the menu. */
  name: string;
  qty: number;
  choiceIds: string[];
  answers: Answers;
}

/** Everything that the customer has entered. */
export interface Draft {
  lines: Line[];
  /** The line in the option sheet, which joins `lines` when it is saved. */
  editedLine: Line | null;
  pickupDate: string | null;
  pickupAt: string | null;
  customerName: string;
  phone: string;
  depositorName: string;
  cashReceiptNumber: string;
  answers: Answers;
  /** By photo id. */
  thumbnailUrls: Record<string, string>;
  privacyConsent: boolean;
  /** The text that was agreed to, so that a changed policy needs a new consent. */
  acceptedRefundPolicy: string | null;
  /** Replaced whenever the order changes: a retry repeats it, a changed order does not. */
  idempotencyKey: string;
}

export function createDraft(): Draft {
  return {
    lines: [],
    editedLine: null,
    pickupDate: null,
    pickupAt: null,
    customerName: '',
    phone: '',
    depositorName: '',
    cashReceiptNumber: '',
    answers: {},
    thumbnailUrls: {},
    privacyConsent: false,
    acceptedRefundPolicy: null,
    idempotencyKey: createUuid(),
  };
}

function serializeOrderFields(draft: Draft): string {
  return JSON.stringify({ ...draft, editedLine: null, thumbnailUrls: null });
}

/** Looking at a line's sheet keeps the key, so that a retry after it cannot place a second order. */
export function applyDraftChanges(draft: Draft, changes: Partial<Draft>): Draft {
  const changedDraft = { ...draft, ...changes };
  return serializeOrderFields(changedDraft) === serializeOrderFields(draft)
    ? changedDraft
    : { ...changedDraft, idempotencyKey: createUuid() };
}

const getStorageKey = (slug: string) => `danji:draft:${slug}`;

export function loadDraft(slug: string): Draft {
  const stored = readStoredValue<{ draft: Draft; expiresAt: number }>(getStorageKey(slug));
  return stored && stored.expiresAt > Date.now()
    ? { ...createDraft(), ...stored.draft }
    : createDraft();
}

export function saveDraft(slug: string, draft: Draft): void {
  writeStoredValue(getStorageKey(slug), { draft, expiresAt: Date.now() + DRAFT_LIFETIME_MS });
}

export function deleteDraft(slug: string): void {
  writeStoredValue(getStorageKey(slug), null);
}
