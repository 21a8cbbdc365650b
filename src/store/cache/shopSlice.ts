import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api, type Shop } from '../../api/generated';
import { sessionStarted } from '../session/sessionSlice';
import { changesReceived } from '../sync/syncSlice';

interface ShopState {
  record: Shop | null;
  /** The server reported that the account has not set up a shop. */
  isMissing: boolean;
}

const initialState: ShopState = { record: null, isMissing: false };

function putShop(state: ShopState, shop: Shop): void {
  if (!state.record || shop.revision > state.record.revision) {
    state.record = shop;
  }
}

const { createShop, updateShop } = api.endpoints;

export const shopSlice = createSlice({
  name: 'shop',
  initialState,
  reducers: {
    shopFoundMissing(state) {
      state.isMissing = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        ...initialState,
        record: payload.cache?.shop ?? null,
      }))
      .addCase(changesReceived, (state, { payload: { changes } }) => {
        if (changes.isReset) {
          state.record = null;
        }
        putShop(state, changes.shop);
      })
      .addMatcher(
        isAnyOf(createShop.matchFulfilled, updateShop.matchFulfilled),
        (state, { payload }) => putShop(state, payload),
      ),
});

export const { shopFoundMissing } = shopSlice.actions;

export const selectShop = (state: { shop: ShopState }) => state.shop.record;
