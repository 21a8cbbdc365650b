/** The template rules of server/danji/notifications/placeholders.py, for the editor. */

import { PLACEHOLDER_PATTERN } from '../../domain/placeholders';

export const MAX_BODY_LENGTH = 1000;
export const MAX_OFFSET_HOURS = 168;

export const PLACEHOLDER_NAMES = [
  'customerName',
  'shopName',
  'pickupAt',
  'total',
  'bankInfo',
  'orderLink',
] as const;

function isPlaceholderName(name: string): boolean {
  return PLACEHOLDER_NAMES.some(knownName => knownName === name);
}

export function findUnknownPlaceholders(body: string): string[] {
  const placeholders = new Set(body.match(PLACEHOLDER_PATTERN));
  return [...placeholders].filter(placeholder => !isPlaceholderName(placeholder.slice(1, -1)));
}

/** Substitutes in a single pass. An unknown placeholder stays as it was typed. */
export function renderBody(body: string, values: Record<string, string>): string {
  return body.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) =>
    isPlaceholderName(name) ? values[name] : placeholder,
  );
}
