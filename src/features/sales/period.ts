import {
  addMonths,
  getMonthRange,
  getYear,
  type DateRange,
  type SeoulMonth,
} from '../../domain/seoulTime';

/** A month is charted by day, a year by month. */
export interface Period {
  unit: 'month' | 'year';
  month: SeoulMonth;
}

const MONTH_COUNTS = { month: 1, year: 12 };

export function getPeriodRange({ unit, month }: Period): DateRange {
  if (unit === 'month') {
    return getMonthRange(month);
  }
  const year = getYear(month);
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function shiftPeriod(period: Period, periodCount: number): Period {
  return { ...period, month: addMonths(period.month, periodCount * MONTH_COUNTS[period.unit]) };
}
