import { normalizeText } from '../../domain/text';

const LEADING_CHARACTER_COUNT = 10;
const PARTIAL_WORD_PATTERN = /^\S*\s+/;
const REGEXP_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/g;

/** Cuts the start of `text` so that `query` is visible in a one-line preview. */
export function getExcerpt(text: string, query: string): string {
  const matchIndex = Math.max(text.toLowerCase().indexOf(normalizeText(query).toLowerCase()), 0);
  const leadingCharacters = Array.from(text.slice(0, matchIndex));
  if (leadingCharacters.length <= LEADING_CHARACTER_COUNT) {
    return text;
  }
  const leadingText = leadingCharacters.slice(-LEADING_CHARACTER_COUNT).join('');
  return `…${leadingText.replace(PARTIAL_WORD_PATTERN, '')}${text.slice(matchIndex)}`;
}

/** Splits `text` so that the occurrences of `query`, in any case, are at the odd indexes. */
export function splitAtMatches(text: string, query: string): string[] {
  const pattern = normalizeText(query).replace(REGEXP_SYNTAX_PATTERN, '\\$&');
  return pattern === '' ? [text] : text.split(new RegExp(`(${pattern})`, 'i'));
}
