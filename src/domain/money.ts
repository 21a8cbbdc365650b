import type { Language } from './language';

const MINUS_SIGN = '−';

/** Formats an integer with thousands separators: 32000 → "32,000". */
export function groupDigits(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats integer KRW: "₩32,000" in English, "32,000원" in Korean. */
export function formatWon(amount: number, language: Language): string {
  const sign = amount < 0 ? MINUS_SIGN : '';
  const digits = groupDigits(Math.abs(amount));
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}

/** Formats a surcharge or discount with its sign: "+₩8,000", "−2,000원". */
export function formatPriceDelta(amount: number, language: Language): string {
  return `${amount < 0 ? '' : '+'}${formatWon(amount, language)}`;
}

/** Parses a typed or pasted amount ("32,000원", "-₩2,000"). Returns null unless it is an integer. */
export function parseWon(text: string): number | null {
  const compactText = text
    .normalize('NFKC')
    .replace(MINUS_SIGN, '-')
    .replace(/[\s,₩원]/g, '');
  if (!/^[+-]?\d{1,15}$/.test(compactText)) {
    return null;
  }
  // Adding 0 converts -0 to 0.
  return Number(compactText) + 0;
}
