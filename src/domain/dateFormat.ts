import moment from 'moment';
import 'moment/locale/ko';

import type { Language } from './language';
import {
  getSeoulDate,
  getSeoulTime,
  type DateRange,
  type Instant,
  type SeoulDate,
  type SeoulMonth,
} from './seoulTime';

const PATTERNS = {
  weekday: { en: 'ddd', ko: 'ddd' },
  monthDay: { en: 'MMM D', ko: 'M월 D일' },
  short: { en: 'ddd, MMM D', ko: 'M월 D일 (ddd)' },
  long: { en: 'dddd, MMM D', ko: 'M월 D일 dddd' },
  full: { en: 'MMM D, YYYY', ko: 'YYYY년 M월 D일' },
  month: { en: 'MMMM', ko: 'M월' },
  shortYearMonth: { en: 'MMM YYYY', ko: 'YYYY년 M월' },
  yearMonth: { en: 'MMMM YYYY', ko: 'YYYY년 M월' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof PATTERNS;

export function formatSeoulDate(
  date: SeoulDate | SeoulMonth,
  style: DateStyle,
  language: Language,
): string {
  // `Date.parse` reads both forms as UTC midnight, without moment's slower parser.
  return moment.utc(Date.parse(date)).locale(language).format(PATTERNS[style][language]);
}

/** Formats an instant in Seoul time: "Sat, Jan 16 · 14:00", "1월 16일 (토) · 14:00". */
export function formatSeoulDateTime(instant: Instant, language: Language): string {
  return `${formatSeoulDate(getSeoulDate(instant), 'short', language)} · ${getSeoulTime(instant)}`;
}

/** Formats 3 as "3rd" in English and as "3" in Korean, where the sentence supplies "번째". */
export function formatOrdinal(position: number, language: Language): string {
  return String(moment.localeData(language).ordinal(position));
}

/** Formats a range as "Jan 11 – Jan 13", or as one date when its ends are equal. */
export function formatDateRange({ from, to }: DateRange, language: Language): string {
  const dates = from === to ? [from] : [from, to];
  return dates.map(date => formatSeoulDate(date, 'monthDay', language)).join(' – ');
}
