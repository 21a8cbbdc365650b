import { useTranslation } from 'react-i18next';

import type { Language } from '../../../src/domain/language';
import { formatPriceDelta, formatWon } from '../../../src/domain/money';
import { getSeoulDate, getSeoulTime, type SeoulDate } from '../../../src/domain/seoulTime';

// Browsers have Intl, which saves the page the 20 KB of the app's moment-based dateFormat.
const DATE_STYLES = {
  weekday: { weekday: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'short', day: 'numeric' },
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  yearMonth: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const dateFormats: Record<string, Intl.DateTimeFormat> = {};

/** Reuses each format, because constructing one costs far more than formatting a date. */
function getDateFormat(language: Language, style: DateStyle): Intl.DateTimeFormat {
  const key = `${language}/${style}`;
  dateFormats[key] ??= new Intl.DateTimeFormat(language, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
  return dateFormats[key];
}

/** Returns formatters bound to the page's language. */
export function useFormat() {
  const language = useTranslation().i18n.language as Language;

  // A string without a time parses as midnight UTC.
  const formatCalendarDate = (date: SeoulDate, style: DateStyle) =>
    getDateFormat(language, style).format(new Date(date));

  return {
    formatWon: (amount: number) => formatWon(amount, language),
    formatPriceDelta: (amount: number) => formatPriceDelta(amount, language),
    formatCalendarDate,
    formatDateTime: (instant: string) =>
      `${formatCalendarDate(getSeoulDate(instant), 'short')} · ${getSeoulTime(instant)}`,
  };
}
