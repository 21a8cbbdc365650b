import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { api } from '../api/generated';
import { collections } from './cache/collections';
import { orderFormSlice } from './cache/orderFormSlice';
import { orderMessagesSlice } from './cache/orderMessagesSlice';
import { pickupDaysSlice } from './cache/pickupDaysSlice';
import { shopSlice } from './cache/shopSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { replyDraftsSlice } from './replyDrafts';
import { sessionEnded, sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';

const combinedReducer = combineReducers({
  [api.reducerPath]: api.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
  outbox: outboxSlice.reducer,
  replyDrafts: replyDraftsSlice.reducer,
  shop: shopSlice.reducer,
  orderForm: orderFormSlice.reducer,
  pickupDays: pickupDaysSlice.reducer,
  orderMessages: orderMessagesSlice.reducer,
  collections: combineReducers(
    Object.fromEntries(collections.map(({ name, reducer }) => [name, reducer])),
  ),
});

export type RootState = ReturnType<typeof combinedReducer>;

/** Discards all account data when the session ends, so that the next account never sees it. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return combinedReducer(sessionEnded.match(action) ? { api: state?.api } : state, action);
}
