import type { Conversation, PickupDay, Shop } from '../../api/generated';
import { formatSeoulDate } from '../../domain/dateFormat';
import type { Language } from '../../domain/language';

export const PLACEHOLDERS = ['nextPickupDates', 'formLink', 'bankInfo', 'customerName'] as const;

export type Placeholder = (typeof PLACEHOLDERS)[number];

const PLACEHOLDER_PATTERN = new RegExp(`\\{(${PLACEHOLDERS.join('|')})\\}`, 'g');
const LISTED_DATE_COUNT = 5;

export function getFormLink(shop: Shop, conversation: Conversation): string {
  return `${shop.formUrl}?chat=${conversation.chatToken}`;
}

export function listPlaceholders(body: string): Placeholder[] {
  return Array.from(body.matchAll(PLACEHOLDER_PATTERN), match => match[1] as Placeholder);
}

/** Replaces in one pass, so a placeholder inside a value, such as a name, stays text. */
export function fillPlaceholders(body: string, getValue: (name: Placeholder) => string): string {
  return body.replace(PLACEHOLDER_PATTERN, (_match, name: Placeholder) => getValue(name));
}

/** Lists the first days that can still be booked, one a line. */
export function formatFreeDates(days: PickupDay[], language: Language): string {
  return days
    .filter(day => day.status === 'open')
    .slice(0, LISTED_DATE_COUNT)
    .map(day => `· ${formatSeoulDate(day.date, 'short', language)}`)
    .join('\n');
}
