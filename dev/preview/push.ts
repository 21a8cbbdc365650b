import { showToast } from '../../src/components/Toast';
import type { PushData, PushService } from '../../src/services/push';

/** Set this localStorage key to "denied" to see the app without notification permission. */
const PERMISSION_KEY = 'pushPermission';

const pressListeners = new Set<(data: PushData) => void>();

/** Shows a toast where a device shows a notification banner. */
export const push: PushService = {
  registerToken: async () => 'browser-preview',
  async deliver({ title, body, data, showsBanner }) {
    if (showsBanner) {
      showToast({
        message: title,
        description: body,
        tone: 'accent',
        icon: 'notifications',
        onPress: () => pressListeners.forEach(listener => listener(data)),
      });
    }
  },
  clearNotifications: async () => {},
  subscribeToPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
  hasPermission: async () => localStorage.getItem(PERMISSION_KEY) !== 'denied',
  requestPermission: async () => {},
  openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
};
