import type { Conversation, TextLimit } from '../../api/generated';
import { normalizeText } from '../../domain/text';

const MINUTE_MS = 60_000;
const CLOSING_NOTICE_MINUTES = 3 * 60;

export type ReplyWindow =
  | { status: 'open' | 'closed' }
  | { status: 'closing'; remainingMinutes: number };

export function getReplyWindow({ replyWindowEndsAt }: Conversation, nowMs: number): ReplyWindow {
  const endMs = replyWindowEndsAt ? Date.parse(replyWindowEndsAt) : Infinity;
  const remainingMinutes = Math.ceil((endMs - nowMs) / MINUTE_MS);
  if (remainingMinutes <= 0) {
    return { status: 'closed' };
  }
  return remainingMinutes <= CLOSING_NOTICE_MINUTES
    ? { status: 'closing', remainingMinutes }
    : { status: 'open' };
}

function countUtf8Bytes(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return 1 + [0x80, 0x800, 0x10000].filter(boundary => codePoint >= boundary).length;
}

/** Counts the characters that must be removed from the end for `text` to fit `limit`. */
export function countExcessCharacters(text: string, limit: TextLimit): number {
  let length = 0;
  return Array.from(normalizeText(text)).filter(character => {
    length += limit.unit === 'utf8Bytes' ? countUtf8Bytes(character) : 1;
    return length > limit.maxLength;
  }).length;
}
