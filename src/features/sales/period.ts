import { addDays, addMonths, type SeoulDate, type SeoulMonth } from '../../domain/seoulTime';

/** A month is charted by day, a year by month. */
export interface Period {
  unit: 'month' | 'year';
  month: SeoulMonth;
}

export interface DateRange {
  from: SeoulDate;
  to: SeoulDate;
}

const MONTH_COUNTS = { month: 1, year: 12 };

export function getPeriodRange({ unit, month }: Period): DateRange {
  const firstMonth = unit === 'year' ? `${month.slice(0, 4)}-01` : month;
  return {
    from: `${firstMonth}-01`,
    to: addDays(`${addMonths(firstMonth, MONTH_COUNTS[unit])}-01`, -1),
  };
}

export function shiftPeriod(period: Period, periodCount: number): Period {
  return { ...period, month: addMonths(period.month, periodCount * MONTH_COUNTS[period.unit]) };
}
