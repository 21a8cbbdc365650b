import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { v4 as createUuid } from 'uuid';

import { i18n } from '../../i18n';
import { palette } from '../../theme';
import type { PushData, PushNotification, PushService } from '../push';
import type { KeyValueStorage } from '../types';

const TOKEN_KEY = 'pushToken';

async function deliver({ showsBanner, ...content }: PushNotification): Promise<void> {
  // Android decides on a banner by the channel's importance, so each style has its own channel.
  const channel = showsBanner ? 'banner' : 'sound';
  await notifee.createChannel({
    id: channel,
    name: i18n.t(`androidChannel.${channel}`, { ns: 'alerts' }),
    importance: showsBanner ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.displayNotification({
    ...content,
    android: { channelId: channel, smallIcon: 'ic_notification', color: palette.accent },
    ios: { sound: 'default', foregroundPresentationOptions: { banner: showsBanner } },
  });
}

/** Local notifications, which need no push vendor and appear only while the app is running. */
export function createPush(storage: KeyValueStorage): PushService {
  let pressListener: ((data: PushData) => void) | null = null;
  // A tap that starts the app arrives before any screen has subscribed.
  let unhandledPress: PushData | null = null;

  function handlePress(notification?: Notification) {
    const data = notification?.data as PushData | undefined;
    if (data && pressListener) {
      pressListener(data);
    } else if (data) {
      unhandledPress = data;
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that started the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
  }

  return {
    deliver,
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    async registerToken() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? createUuid();
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },
    subscribeToPress(listener) {
      pressListener = listener;
      if (unhandledPress) {
        listener(unhandledPress);
        unhandledPress = null;
      }
      return () => {
        pressListener = null;
      };
    },
    async hasPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async requestPermission() {
      await notifee.requestPermission();
    },
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}
