import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredAccount } from '../persistence/storedFormat';

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

interface SessionState {
  isRestoring: boolean;
  token: string | null;
  deviceId: string;
  endReason: SessionEndReason | null;
}

type SessionStart = StoredAccount & { token: string; deviceId: string };

const initialState: SessionState = {
  isRestoring: true,
  token: null,
  deviceId: '',
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<SessionStart>) => ({
      isRestoring: false,
      token: payload.token,
      deviceId: payload.deviceId,
      endReason: null,
    }),
    tokenReplaced(state, { payload }: PayloadAction<string>) {
      state.token = payload;
    },
    sessionEnded: (_state, { payload }: PayloadAction<SessionEndReason>) => ({
      ...initialState,
      isRestoring: false,
      endReason: payload,
    }),
  },
});

export const { sessionStarted, tokenReplaced, sessionEnded } = sessionSlice.actions;
