import { useEffect } from 'react';
import { AppState } from 'react-native';

import {
  useAcknowledgeOwnerAlertMutation,
  useRegisterPushTokenMutation,
} from '../../../api/generated';
import { showToast } from '../../../components/Toast';
import { useServices } from '../../../services';
import { selectIsOnline, useAppSelector, useRealtimeEvent } from '../../../store';
import {
  ALERT_ICONS,
  buildNotification,
  isConversationOpen,
  openAlertTarget,
  type OwnerAlert,
} from '../ownerAlerts';

/** Registers this device and presents the shop's alerts. Called once while signed in. */
export function useOwnerAlerts(): void {
  const { push } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [registerPushToken] = useRegisterPushTokenMutation();
  const [acknowledgeOwnerAlert] = useAcknowledgeOwnerAlertMutation();

  useEffect(() => {
    push.requestPermission();
    const unsubscribe = push.subscribeToPress(openAlertTarget);
    return () => {
      unsubscribe();
      // They quote customers, so they must not outlive the session.
      push.clearNotifications();
    };
  }, [push]);

  useEffect(() => {
    if (isOnline) {
      push.registerToken().then(token => registerPushToken({ pushToken: { token } }));
    }
  }, [isOnline, push, registerPushToken]);

  /** Resolves to false when the owner cannot have noticed the alert. */
  const presentAlert = async (alert: OwnerAlert): Promise<boolean> => {
    const isInForeground = AppState.currentState !== 'background';
    if (isInForeground && isConversationOpen(alert)) {
      return true;
    }
    const notification = buildNotification(alert);
    // The order:created event has its own toast, which stays when this alert is turned off.
    const showsBanner = !(isInForeground && alert.kind === 'newOrder');
    if (await push.hasPermission()) {
      await push.deliver({ ...notification, showsBanner });
      return true;
    }
    if (isInForeground && showsBanner) {
      showToast({
        message: notification.title,
        description: notification.body,
        tone: 'accent',
        icon: ALERT_ICONS[alert.kind],
        onPress: () => openAlertTarget(notification.data),
      });
    }
    return isInForeground;
  };

  useRealtimeEvent<OwnerAlert>('owner:alert', async alert => {
    // The server e-mails an alert that no device acknowledges.
    if (await presentAlert(alert)) {
      acknowledgeOwnerAlert({ ownerAlertId: alert.id });
    }
  });
}
