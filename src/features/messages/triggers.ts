import type { NotificationTemplate } from '../../api/generated';
import type { IconName } from '../../components/Icon';

export type Trigger = NotificationTemplate['trigger'];

export const TRIGGER_ICONS: Record<Trigger, IconName> = {
  orderReceived: 'receipt-outline',
  confirmed: 'checkmark-circle-outline',
  paymentReminder: 'card-outline',
  pickupReminder: 'alarm-outline',
  ready: 'gift-outline',
  cancelled: 'close-circle-outline',
};

export const TRIGGERS = Object.keys(TRIGGER_ICONS) as Trigger[];
