import type { PushData } from '../services/push';

export function createTestPush({ isPermitted = true } = {}) {
  const pressListeners = new Set<(data: PushData) => void>();
  return {
    registerToken: async () => 'test-token',
    deliver: jest.fn(),
    clearNotifications: jest.fn(),
    subscribeToPress: (listener: (data: PushData) => void) => {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    hasPermission: async () => isPermitted,
    requestPermission: jest.fn(),
    openSettings: jest.fn(),
    /** Taps a notification. */
    press: (data: PushData) => pressListeners.forEach(listener => listener(data)),
  };
}
