import type { Connectivity, KeyValueStorage, Services, TokenStore } from '../../src/services';
import { DateTimePicker, Gradient } from './components';
import { imagePicker } from './imagePicker';
import { push } from './push';

const DEFAULT_API_URL = 'http://localhost:8000';
const TOKEN_KEY = 'sessionToken';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
  getAllKeys: async () => Object.keys(localStorage).filter(key => key !== TOKEN_KEY),
};

const createTokenStore = (key: string): TokenStore => ({
  getToken: () => storage.getItem(key),
  setToken: token => storage.setItem(key, token),
  clearToken: () => storage.removeItem(key),
});

const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

/** Browser stand-ins for the device services. */
export const previewServices: Services = {
  config: { apiUrl: new URLSearchParams(window.location.search).get('apiUrl') ?? DEFAULT_API_URL },
  tokenStore: createTokenStore(TOKEN_KEY),
  signedOutTokenStore: createTokenStore('signedOutTokens'),
  storage,
  connectivity,
  imagePicker,
  clipboard: {
    getText: () => navigator.clipboard.readText(),
    setText: text => navigator.clipboard.writeText(text),
  },
  shareSheet: {
    // Desktop browsers have no share sheet; the prompt shows the text that would be shared.
    shareText: async text => {
      // eslint-disable-next-line no-alert
      window.prompt('Share', text);
    },
  },
  push,
  getDeviceLocale: () => navigator.language,
  Gradient,
  DateTimePicker,
};
