import { useTranslation } from 'react-i18next';

import { useFormat } from '../hooks/useFormat';
import type { Shop } from '../types';
import { getDateOnWeekday, listHoursRanges, type HoursRange } from './hours';

/** Returns rows such as `{ days: 'Tue–Sun', times: '11:00–19:00' }`. */
export function useHoursRows(hours: Shop['hours']) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const ranges = listHoursRanges(hours);

  const formatWeekdays = ({ firstWeekday, lastWeekday }: HoursRange) =>
    [...new Set([firstWeekday, lastWeekday])]
      .map(weekday => formatCalendarDate(getDateOnWeekday(weekday), 'weekday'))
      .join('–');

  return ranges.map(range => ({
    days: ranges.length === 1 ? t('shop.everyDay') : formatWeekdays(range),
    times: range.times,
  }));
}
