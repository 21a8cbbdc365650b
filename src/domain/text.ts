// What the server's normalize_text removes from a name, and what it reduces to one space.
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uFFFC]/g;
const BLANK_PATTERN = /[\s\u2800\u3164]+/g;

const ASCII_OR_HANGUL_PATTERN = /^[ -~가-힣]*$/;

/** Trims and composes to NFC, as the server does. macOS and iOS can paste decomposed Hangul. */
export function normalizeText(text: string): string {
  // A search normalizes every cached name, and `normalize` is a platform call on Hermes.
  return (ASCII_OR_HANGUL_PATTERN.test(text) ? text : text.normalize('NFC')).trim();
}

/** Counts code points after normalization, which is the unit of the server's length limits. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Returns the first character of `name` in upper case, without splitting a surrogate pair. */
export function getInitial(name: string): string {
  return (Array.from(normalizeText(name))[0] ?? '').toUpperCase();
}

/** Returns a test of whether a text contains `query`, ignoring case and Unicode composition. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const visibleQuery = query.replace(INVISIBLE_PATTERN, '').replace(BLANK_PATTERN, ' ');
  const normalizedQuery = normalizeText(visibleQuery).toLowerCase();
  const isCaseless = normalizedQuery === normalizedQuery.toUpperCase();
  return isCaseless
    ? text => normalizeText(text).includes(normalizedQuery)
    : text => normalizeText(text).toLowerCase().includes(normalizedQuery);
}

export function containsText(text: string, query: string): boolean {
  return createTextMatcher(query)(text);
}
