import type { AlertSettings } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../i18n';
import {
  navigationRef,
  openConversation,
  openOrder,
  openSection,
} from '../../navigation/openSection';
import type { SelectionParams } from '../../navigation/routes';
import type { PushData, PushNotification } from '../../services/push';

export type AlertKind = keyof AlertSettings;

/** The payload of the `owner:alert` event. */
export interface OwnerAlert {
  id: string;
  kind: AlertKind;
  /** A customer's name, or the channel for `channelExpired`. */
  subject: string;
  detail: string;
  orderId: string | null;
  conversationId: string | null;
}

export const ALERT_ICONS: Record<AlertKind, IconName> = {
  newOrder: 'receipt-outline',
  newMessage: 'chatbubble-outline',
  channelExpired: 'unlink-outline',
  sendFailed: 'alert-circle-outline',
};

export function buildNotification(alert: OwnerAlert): Omit<PushNotification, 'showsBanner'> {
  const { id, kind, detail, orderId, conversationId } = alert;
  const subject =
    kind === 'channelExpired'
      ? i18n.t(`channel.${alert.subject as 'kakao' | 'instagram' | 'naver'}`)
      : alert.subject;
  return {
    // A conversation keeps only its latest message in the notification list.
    id: conversationId ?? id,
    title: i18n.t(`${kind}.title`, { ns: 'alerts', subject }),
    body: detail || i18n.t(`${kind}.body`, { ns: 'alerts' }),
    data: { kind, targetId: conversationId ?? orderId ?? alert.subject },
  };
}

export function openAlertTarget({ kind, targetId }: PushData): Promise<void> {
  if (kind === 'channelExpired') {
    return openSection('Settings', { selectedId: targetId });
  }
  return kind === 'newMessage' ? openConversation(targetId) : openOrder(targetId);
}

export function isConversationOpen({ conversationId }: OwnerAlert): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return (route?.params as SelectionParams | undefined)?.selectedId === conversationId;
}
