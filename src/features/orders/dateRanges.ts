import { formatSeoulDate } from '../../domain/dateFormat';
import type { Language } from '../../domain/language';
import { addDays, addMonths, type SeoulDate, type SeoulMonth } from '../../domain/seoulTime';

/** Both ends are included. */
export interface DateRange {
  from: SeoulDate;
  to: SeoulDate;
}

export function getMonthRange(month: SeoulMonth): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function formatDateRange({ from, to }: DateRange, language: Language): string {
  const dates = from === to ? [from] : [from, to];
  return dates.map(date => formatSeoulDate(date, 'monthDay', language)).join(' – ');
}
