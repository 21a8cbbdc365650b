import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getAccountPrefix } from './persistence/storedFormat';
import type { RootState } from './rootReducer';
import { getAccountId } from './session/accountId';
import type { AppThunk } from './types';

/** Unsent composer text by conversation id. */
type ReplyDrafts = Record<string, string | undefined>;

export const replyDraftsSlice = createSlice({
  name: 'replyDrafts',
  initialState: {} as ReplyDrafts,
  reducers: {
    draftChanged(drafts, { payload }: PayloadAction<{ conversationId: string; text: string }>) {
      drafts[payload.conversationId] = payload.text;
    },
    draftsRestored: (drafts, { payload }: PayloadAction<ReplyDrafts>) => ({
      ...payload,
      ...drafts,
    }),
  },
});

const { draftChanged, draftsRestored } = replyDraftsSlice.actions;

// Below the account's prefix, which signing out erases.
const getKeyPrefix = ({ session }: RootState) =>
  `${getAccountPrefix(getAccountId(session.token) ?? '')}replyDrafts/`;

export const selectReplyDraft = (state: RootState, conversationId: string) =>
  state.replyDrafts[conversationId] ?? '';

/** If storage fails, the draft still lasts until the app closes. */
export const changeReplyDraft =
  (conversationId: string, text: string): AppThunk =>
  (dispatch, getState, { services: { storage } }) => {
    dispatch(draftChanged({ conversationId, text }));
    const key = getKeyPrefix(getState()) + conversationId;
    Promise.allSettled([text ? storage.setItem(key, text) : storage.removeItem(key)]);
  };

export const restoreReplyDrafts =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services: { storage } }) => {
    const prefix = getKeyPrefix(getState());
    const values = await storage
      .getAllKeys()
      .then(keys => storage.getMany(keys.filter(key => key.startsWith(prefix))))
      .catch(() => ({}));
    const drafts = Object.entries(values).map(([key, text]) => [key.slice(prefix.length), text]);
    dispatch(draftsRestored(Object.fromEntries(drafts)));
  };
