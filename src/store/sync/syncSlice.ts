import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Changes } from '../../api/generated';
import type { Checkpoint } from '../persistence/storedFormat';
import { sessionStarted } from '../session/sessionSlice';

interface SyncState {
  /** Null until the first page of changes has arrived. */
  checkpoint: Checkpoint | null;
  /** False when the device has no network or the last request for changes failed. */
  isOnline: boolean;
  /** True once every page of changes has arrived since the device came online. */
  isCaughtUp: boolean;
  isStorageFailing: boolean;
}

const initialState: SyncState = {
  checkpoint: null,
  isOnline: true,
  isCaughtUp: false,
  isStorageFailing: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    changesReceived(
      state,
      { payload }: PayloadAction<{ changes: Changes; clockOffsetMs: number }>,
    ) {
      const { cursor, revision, hasMore, isReset } = payload.changes;
      const hadFirstSync = !isReset && Boolean(state.checkpoint?.hasFirstSync);
      state.checkpoint = {
        cursor,
        revision,
        hasFirstSync: hadFirstSync || !hasMore,
        clockOffsetMs: payload.clockOffsetMs,
      };
      state.isOnline = true;
      state.isCaughtUp = !hasMore;
    },
    onlineChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
      state.isCaughtUp &&= isOnline;
    },
    storageWriteFinished(state, { payload }: PayloadAction<{ isSaved: boolean }>) {
      state.isStorageFailing = !payload.isSaved;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, (_state, { payload }) => ({
      ...initialState,
      checkpoint: payload.cache?.checkpoint ?? null,
    })),
});

export const { changesReceived, onlineChanged, storageWriteFinished } = syncSlice.actions;

/** Dispatched for every Socket.IO event from the server. */
export const realtimeEventReceived = createAction<{ name: string; data: unknown }>(
  'sync/realtimeEventReceived',
);
