import { useFormat } from '../hooks/useFormat';
import type { Shop } from '../types';
import { getDateOnWeekday, listHoursRanges } from './hours';

/** Returns rows such as `{ days: 'Tue–Sun', times: '11:00–19:00' }`. */
export function useHoursRows(hours: Shop['hours']) {
  const { formatCalendarDate } = useFormat();
  return listHoursRanges(hours).map(({ firstWeekday, lastWeekday, times }) => ({
    days: [...new Set([firstWeekday, lastWeekday])]
      .map(weekday => formatCalendarDate(getDateOnWeekday(weekday), 'weekday'))
      .join('–'),
    times,
  }));
}
