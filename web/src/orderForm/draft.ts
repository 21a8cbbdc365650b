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
  };
}

const getStorageKey = (slug: string) => `danji:draft:${slug}`;
const getSubmissionStorageKey = (slug: string) => `danji:submission:${slug}`;

function readUnexpiredEntry<Entry>(storageKey: string): Entry | null {
  const entry = readStoredValue<Entry & { expiresAt: number }>(storageKey);
  return entry && entry.expiresAt > Date.now() ? entry : null;
}

function writeExpiringEntry(storageKey: string, entry: object): void {
  writeStoredValue(storageKey, { ...entry, expiresAt: Date.now() + DRAFT_LIFETIME_MS });
}

export function loadDraft(slug: string): Draft {
  return { ...createDraft(), ...readUnexpiredEntry<{ draft: Draft }>(getStorageKey(slug))?.draft };
}

export function saveDraft(slug: string, draft: Draft): void {
  writeExpiringEntry(getStorageKey(slug), { draft });
}

/** Returns the idempotency key of the stored draft, or null if it was never submitted. */
export function loadIdempotencyKey(slug: string): string | null {
  return readUnexpiredEntry<{ key: string }>(getSubmissionStorageKey(slug))?.key ?? null;
}

export function saveIdempotencyKey(slug: string, key: string): void {
  writeExpiringEntry(getSubmissionStorageKey(slug), { key });
}

export function deleteDraft(slug: string): void {
  writeStoredValue(getStorageKey(slug), null);
  writeStoredValue(getSubmissionStorageKey(slug), null);
}
