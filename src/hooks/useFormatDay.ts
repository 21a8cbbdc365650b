import { useTranslation } from 'react-i18next';

import { formatSeoulDate, type DateStyle } from '../domain/dateFormat';
import { addDays, getYear, type SeoulDate } from '../domain/seoulTime';
import { useLanguage } from '../i18n';

/** Returns a function that names a past day: Today, Yesterday, or its date in `style`. */
export function useFormatDay(today: SeoulDate) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (date: SeoulDate, style: DateStyle) => {
    if (date === today) {
      return t('today');
    }
    if (date === addDays(today, -1)) {
      return t('yesterday');
    }
    return formatSeoulDate(date, getYear(date) === getYear(today) ? style : 'full', language);
  };
}
