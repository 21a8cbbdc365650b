import type { NotificationLog } from '../../../api/generated';
import { getSeoulDate, getSeoulTime } from '../../../domain/seoulTime';
import { useToday } from '../../../store';
import { useFormatDay } from '../../inbox/hooks/useFormatDay';

/** Formats when the message was sent, or else when it is due: "Today 09:41", "Jan 15 14:00". */
export function useLogTime({ sentAt, dueAt }: NotificationLog): string {
  const formatDay = useFormatDay(useToday());
  const time = sentAt ?? dueAt;
  return `${formatDay(getSeoulDate(time), 'monthDay')} ${getSeoulTime(time)}`;
}
