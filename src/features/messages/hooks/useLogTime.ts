import type { NotificationLog } from '../../../api/generated';
import { useFormatEventTime } from '../../../hooks/useFormatEventTime';

/** Formats when the message was sent, or else when it is due: "Today 09:41", "Jan 15 14:00". */
export function useLogTime({ sentAt, dueAt }: NotificationLog): string {
  return useFormatEventTime()(sentAt ?? dueAt);
}
