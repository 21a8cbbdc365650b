import { createSlice } from '@reduxjs/toolkit';

import { api, type OrderForm } from '../../api/generated';
import { sessionStarted } from '../session/sessionSlice';

/** The last fetched order form, which `GET /changes` does not include. */
export const orderFormSlice = createSlice({
  name: 'orderForm',
  initialState: null as OrderForm | null,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_form, { payload }) => payload.cache?.orderForm ?? null)
      .addMatcher(api.endpoints.getOrderForm.matchFulfilled, (_form, { payload }) => payload),
});

export const selectCachedOrderForm = (state: { orderForm: OrderForm | null }) => state.orderForm;
