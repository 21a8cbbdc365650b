import { useTranslation } from 'react-i18next';

import type { NotificationLog } from '../../../api/generated';
import { formatSeoulDate } from '../../../domain/dateFormat';
import { getSeoulDate, getSeoulTime } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { useToday } from '../../../store';

/** Formats when the message was sent, or else when it is due: "Today 09:41", "Jan 15 14:00". */
export function useLogTime({ sentAt, dueAt }: NotificationLog): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const date = getSeoulDate(sentAt ?? dueAt);
  const day = date === today ? t('today') : formatSeoulDate(date, 'monthDay', language);
  return `${day} ${getSeoulTime(sentAt ?? dueAt)}`;
}
