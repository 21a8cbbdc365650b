import type {
  Action,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';

import type { ApiClient } from '../api/apiClient';
import type { SocketFactory } from '../api/socket';
import type { Services } from '../services';
import type { RootState } from './rootReducer';
import type { TokenRevoker } from './session/tokenRevoker';

export type StoreServices = Pick<
  Services,
  'config' | 'tokenStore' | 'signedOutTokenStore' | 'storage' | 'connectivity' | 'imagePicker'
>;

/** The background work of a signed-in session. */
export interface SessionWorkers {
  syncNow(): Promise<void>;
  /** Resolves when the last storage write has finished. */
  stop(): Promise<void>;
}

export interface ThunkExtra {
  services: StoreServices;
  apiClient: ApiClient;
  tokenRevoker: TokenRevoker;
  createSocket: SocketFactory;
  workers: SessionWorkers | null;
}

type ListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;

export type AppDispatch = ListenerDispatch & ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
