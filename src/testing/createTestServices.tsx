import { Pressable, TextInput, View } from 'react-native';

import type { DateTimePickerProps, Services } from '../services';
import { createMemoryStorage } from './createMemoryStorage';
import { createMemoryTokenStore } from './createMemoryTokenStore';
import { createTestPush } from './createTestPush';

/** Pick a value with `fireEvent.changeText(screen.getByLabelText('Picker'), '14:30')`. */
function TestDateTimePicker({ isVisible, value, onConfirm, onCancel }: DateTimePickerProps) {
  return isVisible ? (
    <View>
      <TextInput aria-label="Picker" value={value} onChangeText={onConfirm} />
      <Pressable role="button" aria-label="Dismiss picker" onPress={onCancel} />
    </View>
  ) : null;
}

export interface TestServices extends Services {
  setOnline(isOnline: boolean): void;
}

export function createTestServices(overrides: Partial<Services> = {}): TestServices {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let clipboardText = '';

  return {
    config: { apiUrl: 'https://api.danji.test' },
    tokenStore: createMemoryTokenStore(),
    signedOutTokenStore: createMemoryTokenStore(),
    storage: createMemoryStorage(),
    connectivity: {
      subscribe: listener => {
        listeners.add(listener);
        listener(isOnline);
        return () => listeners.delete(listener);
      },
    },
    setOnline: value => {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
    imagePicker: {
      pickImage: async () => ({ status: 'cancelled' }),
      createUploadBody: async () => new FormData(),
    },
    clipboard: {
      getText: async () => clipboardText,
      setText: async text => {
        clipboardText = text;
      },
    },
    shareSheet: { shareText: jest.fn(async () => {}) },
    push: createTestPush(),
    getDeviceLocale: () => 'en-US',
    Gradient: View,
    DateTimePicker: TestDateTimePicker,
    ...overrides,
  };
}
