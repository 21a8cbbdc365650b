/** The template rules of server/danji/notifications/placeholders.py, for the editor. */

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

const PLACEHOLDER_PATTERN = /\{([^{}\n]*)\}/g;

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

export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces the selection. A caret inside another placeholder inserts after that placeholder. */
export function insertPlaceholder(body: string, selection: TextSelection, name: string) {
  const moveOutside = (index: number) => {
    const enclosing = [...body.matchAll(PLACEHOLDER_PATTERN)].find(
      match => match.index < index && index < match.index + match[0].length,
    );
    return enclosing ? enclosing.index + enclosing[0].length : index;
  };
  const prefix = `${body.slice(0, moveOutside(selection.start))}{${name}}`;
  return { body: prefix + body.slice(moveOutside(selection.end)), caretIndex: prefix.length };
}
