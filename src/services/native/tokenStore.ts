import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from '../types';

export function createTokenStore(service: string): TokenStore {
  return {
    async getToken() {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      // A restored backup must not sign another device in.
      await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async clearToken() {
      await resetGenericPassword({ service });
    },
  };
}
