import type { NotificationLog } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

export type DisplayStatus = NotificationLog['status'] | 'scheduled';

export const STATUS_STYLES: Record<DisplayStatus, { tone: Tone; icon: IconName }> = {
  scheduled: { tone: 'info', icon: 'time-outline' },
  queued: { tone: 'warning', icon: 'paper-plane-outline' },
  sent: { tone: 'success', icon: 'checkmark-circle' },
  fallbackSms: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  skipped: { tone: 'neutral', icon: 'remove-circle-outline' },
};

export function getDisplayStatus(log: NotificationLog): DisplayStatus {
  return log.isScheduled ? 'scheduled' : log.status;
}

/** Tests whether the customer was reminded of a pickup time other than `pickupAt`. */
export function isOutdatedReminder(log: NotificationLog, pickupAt: string): boolean {
  return (
    log.trigger === 'pickupReminder' &&
    log.sentAt !== null &&
    Date.parse(log.pickupAt) !== Date.parse(pickupAt)
  );
}
