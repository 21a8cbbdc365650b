import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability probe would poll a third-party host. The socket tracks the server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null until the first reading, which must not be reported as offline.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
