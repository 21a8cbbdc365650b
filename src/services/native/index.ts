import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import Config from 'react-native-config';

import { resolveApiUrl } from '../resolveApiUrl';
import type { Services } from '../types';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { Gradient } from './Gradient';
import { imagePicker } from './imagePicker';
import { createPush } from './push';
import { createTokenStore } from './tokenStore';

export function createNativeServices(): Services {
  const apiUrl = resolveApiUrl(Config.API_URL, { requiresHttps: !__DEV__ });
  const storage = createAsyncStorage('danji');

  return {
    config: { apiUrl },
    tokenStore: createTokenStore('kr.danji.app.session'),
    signedOutTokenStore: createTokenStore('kr.danji.app.signedOutSessions'),
    storage,
    connectivity: createConnectivity(),
    imagePicker,
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: async text => Clipboard.setString(text),
    },
    shareSheet: {
      shareText: async message => {
        await Share.share({ message });
      },
    },
    push: createPush(storage),
    getDeviceLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    Gradient,
    DateTimePicker,
  };
}
