import { setupListeners } from '@reduxjs/toolkit/query';

import { selectShop } from '../cache/shopSlice';
import { createRetryingTask } from '../retryingTask';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';
import { fetchChanges } from './fetchChanges';
import { selectIsOnline, selectSyncRevision } from './syncSelectors';
import { onlineChanged, realtimeEventReceived } from './syncSlice';

const selectShouldConnect = (state: RootState) =>
  selectIsOnline(state) && selectShop(state) !== null;

/** Owns the session's socket and decides when to fetch changes. */
export const startConnection =
  (): AppThunk<{ syncNow(): Promise<void>; stop(): void }> =>
  (dispatch, getState, { services, createSocket }) => {
    const socket = createSocket(services.config.apiUrl, () => getState().session.token);
    const syncTask = createRetryingTask(signal => dispatch(fetchChanges(signal)));

    // A second connect() during the handshake makes the server refuse it, after which the socket
    // reports itself connected but delivers no event.
    let isConnecting = false;
    const socketTask = createRetryingTask(async () => {
      if (!selectShouldConnect(getState())) {
        isConnecting = false;
        socket.disconnect();
        return true;
      }
      if (!socket.connected && !isConnecting) {
        isConnecting = true;
        socket.connect();
      }
      return socket.connected;
    });
    for (const event of ['connect', 'connect_error', 'disconnect']) {
      socket.on(event, () => {
        isConnecting = false;
      });
    }

    // The server joins the shop's room before it confirms the connection, so a change is either
    // in this fetch or announced by a later event.
    socket.on('connect', syncTask.run);
    // The fetch tells a revoked token from an unreachable server, and keeps the cache current on
    // a network that blocks WebSockets.
    socket.on('connect_error', syncTask.run);
    socket.on('disconnect', () => {
      syncTask.run();
      socketTask.schedule();
    });
    socket.on('shop:changed', ({ revision }: { revision: number }) => {
      if (revision !== selectSyncRevision(getState())) {
        syncTask.run();
      }
    });
    socket.onAny((name, data) => dispatch(realtimeEventReceived({ name, data })));

    const unsubscribeFunctions = [
      dispatch(watchState(selectShouldConnect, socketTask.run)),
      setupListeners(dispatch, (_dispatch, { onOnline, onOffline }) =>
        dispatch(
          watchState(selectIsOnline, isOnline => dispatch(isOnline ? onOnline() : onOffline())),
        ),
      ),
      services.connectivity.subscribe(isOnline => {
        dispatch(onlineChanged(isOnline));
        // Also when offline: the failed fetch keeps retrying in case the report is wrong.
        syncTask.run();
      }),
    ];
    socketTask.run();

    return {
      syncNow() {
        socketTask.run();
        return syncTask.run();
      },
      stop() {
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
        syncTask.stop();
        socketTask.stop();
        socket.disconnect();
      },
    };
  };
