import { useTranslation } from 'react-i18next';

import { formatSeoulDate } from '../domain/dateFormat';
import { getSeoulDate, getSeoulTime, type Instant } from '../domain/seoulTime';
import { useLanguage } from '../i18n';
import { useToday } from '../store';

/** Returns a function that formats an instant as "Today 09:41" or "Jan 15 14:00". */
export function useFormatEventTime() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();

  return (instant: Instant) => {
    const date = getSeoulDate(instant);
    const day = date === today ? t('today') : formatSeoulDate(date, 'monthDay', language);
    return `${day} ${getSeoulTime(instant)}`;
  };
}
