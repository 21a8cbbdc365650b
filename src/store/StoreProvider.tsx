import { useEffect, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import type { AppStore } from './createStore';
import { restoreSession } from './session/sessionThunks';
import { syncNow } from './sync/fetchChanges';

/** Provides `store`, restores its session, and syncs on every return to the foreground. */
export function StoreProvider({ store, children }: PropsWithChildren<{ store: AppStore }>) {
  useEffect(() => {
    store.dispatch(restoreSession());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        store.dispatch(syncNow());
      }
    });
    return () => subscription.remove();
  }, [store]);

  return <Provider store={store}>{children}</Provider>;
}
