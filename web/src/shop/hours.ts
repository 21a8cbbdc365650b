import { addDays, DAYS_PER_WEEK, MONDAY } from '../../../src/domain/seoulTime';
import type { Shop } from '../types';

const REFERENCE_SUNDAY = '2023-01-01';

export interface HoursRange {
  firstWeekday: number;
  lastWeekday: number;
  /** "11:00–19:00", or null when closed. */
  times: string | null;
}

/** Returns a date that falls on `weekday` (0 for Sunday), for formatting the weekday's name. */
export function getDateOnWeekday(weekday: number): string {
  return addDays(REFERENCE_SUNDAY, weekday);
}

/** Groups consecutive weekdays that have the same hours, from Monday to Sunday. */
export function listHoursRanges(hours: Shop['hours']): HoursRange[] {
  const ranges: HoursRange[] = [];
  for (let dayIndex = 0; dayIndex < DAYS_PER_WEEK; dayIndex++) {
    const weekday = (MONDAY + dayIndex) % DAYS_PER_WEEK;
    const dayHours = hours[String(weekday) as keyof Shop['hours']];
    const times = dayHours ? `${dayHours.open}–${dayHours.close}` : null;
    const previousRange = ranges.at(-1);
    if (previousRange?.times === times) {
      previousRange.lastWeekday = weekday;
    } else {
      ranges.push({ firstWeekday: weekday, lastWeekday: weekday, times });
    }
  }
  return ranges;
}
