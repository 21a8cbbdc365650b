import type { DateOverride } from '../../api/generated';
import { addDays, type DateRange } from '../../domain/seoulTime';

export interface OverridePeriod extends DateRange, Omit<DateOverride, 'date'> {}

/** Joins consecutive dates that have the same settings. `overrides` is sorted by date. */
export function groupOverrides(overrides: DateOverride[]): OverridePeriod[] {
  const periods: OverridePeriod[] = [];
  let previousSettings = '';
  for (const { date, ...settings } of overrides) {
    const period = periods.at(-1);
    if (period && addDays(period.to, 1) === date && JSON.stringify(settings) === previousSettings) {
      period.to = date;
    } else {
      periods.push({ from: date, to: date, ...settings });
    }
    previousSettings = JSON.stringify(settings);
  }
  return periods;
}
