import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';

import { createApiClient } from '../api/apiClient';
import { api } from '../api/generated';
import { createSocket, type SocketFactory } from '../api/socket';
import { rootReducer } from './rootReducer';
import { handleUnauthorized } from './session/sessionThunks';
import { createTokenRevoker } from './session/tokenRevoker';
import type { StoreServices, ThunkExtra } from './types';

// Both checks would traverse every cached record on every action. They still traverse a page of
// changes, which takes longer than the default `warnAfter`.
const DEVELOPMENT_CHECK_OPTIONS = { ignoredPaths: ['collections'], warnAfter: 1_000 };

export interface Transport {
  httpAdapter?: AxiosAdapter;
  createSocket: SocketFactory;
}

export function createStore(services: StoreServices, transport: Transport = { createSocket }) {
  const apiClient = createApiClient({
    baseUrl: services.config.apiUrl,
    adapter: transport.httpAdapter,
    getToken: (): string | null => store.getState().session.token,
    onUnauthorized: (token, error): void => {
      store.dispatch(handleUnauthorized(token, error));
    },
  });
  const extraArgument: ThunkExtra = {
    services,
    apiClient,
    tokenRevoker: createTokenRevoker(apiClient, services.signedOutTokenStore),
    createSocket: transport.createSocket,
    workers: null,
  };

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: DEVELOPMENT_CHECK_OPTIONS,
        serializableCheck: DEVELOPMENT_CHECK_OPTIONS,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
    // The default waits for an animation frame, and none arrives while the app is in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
