/** Calendar arithmetic in Asia/Seoul (UTC+9, no daylight saving), independent of the device zone. */

/** A calendar date in Seoul, as "YYYY-MM-DD". These strings sort chronologically. */
export type SeoulDate = string;
/** A calendar month, as "YYYY-MM". */
export type SeoulMonth = string;
/** An ISO 8601 timestamp with an offset, epoch milliseconds, or a Date. */
export type Instant = string | number | Date;

/** Both ends are included. */
export interface DateRange {
  from: SeoulDate;
  to: SeoulDate;
}

export const DAYS_PER_WEEK = 7;
export const SUNDAY = 0;
export const MONDAY = 1;

const SEOUL_OFFSET = '+09:00';
const SEOUL_OFFSET_MS = 9 * 3_600_000;
const DAY_MS = 86_400_000;

function toSeoulWallClock(instant: Instant): string {
  // The API's timestamps have this offset, so a list of cached orders needs no Date objects.
  if (typeof instant === 'string' && instant.endsWith(SEOUL_OFFSET)) {
    return instant;
  }
  return new Date(new Date(instant).getTime() + SEOUL_OFFSET_MS).toISOString();
}

function toUtcMidnight(date: SeoulDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

export function getSeoulDate(instant: Instant): SeoulDate {
  return toSeoulWallClock(instant).slice(0, 10);
}

/** Returns the time of day in Seoul as "HH:mm". */
export function getSeoulTime(instant: Instant): string {
  return toSeoulWallClock(instant).slice(11, 16);
}

/** Combines a date and an "HH:mm" time into the ISO 8601 timestamp that the API expects. */
export function toSeoulTimestamp(date: SeoulDate, time: string): string {
  return `${date}T${time}:00${SEOUL_OFFSET}`;
}

export function addDays(date: SeoulDate, dayCount: number): SeoulDate {
  return new Date(toUtcMidnight(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of days from `from` to `to`; negative when `to` is earlier. */
export function countDaysBetween(from: SeoulDate, to: SeoulDate): number {
  return (toUtcMidnight(to).getTime() - toUtcMidnight(from).getTime()) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday, as in a shop's `hours`. */
export function getWeekday(date: SeoulDate): number {
  return toUtcMidnight(date).getUTCDay();
}

export function getDayOfMonth(date: SeoulDate): number {
  return toUtcMidnight(date).getUTCDate();
}

/** Lists the seven dates of the week that contains `date`. */
export function listWeekDates(date: SeoulDate, firstWeekday = MONDAY): SeoulDate[] {
  const dayIndex = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(date, index - dayIndex));
}

export function getYear(date: SeoulDate | SeoulMonth): string {
  return date.slice(0, 4);
}

export function getMonth(date: SeoulDate): SeoulMonth {
  return date.slice(0, 7);
}

export function addMonths(month: SeoulMonth, monthCount: number): SeoulMonth {
  const firstDay = toUtcMidnight(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

export function getMonthRange(month: SeoulMonth): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Lists the rows of a month calendar. The first and last include dates of adjacent months. */
export function listMonthWeeks(month: SeoulMonth, firstWeekday = SUNDAY): SeoulDate[][] {
  const weeks: SeoulDate[][] = [];
  let week = listWeekDates(`${month}-01`, firstWeekday);
  while (week.some(date => getMonth(date) === month)) {
    weeks.push(week);
    week = week.map(date => addDays(date, DAYS_PER_WEEK));
  }
  return weeks;
}
