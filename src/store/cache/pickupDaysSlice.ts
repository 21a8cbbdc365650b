import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api } from '../../api/generated';
import type { SeoulDate } from '../../domain/seoulTime';
import { sessionStarted } from '../session/sessionSlice';
import { changesReceived } from '../sync/syncSlice';

const pickupDaySchema = z.object({
  isClosed: z.boolean(),
  dailyCap: z.int().nullable(),
  orderCount: z.int(),
});

export const pickupDaysSchema = z.object({
  /** The shop's weekly hours and daily cap, serialized. A change to them outdates every day. */
  weeklyRules: z.string().nullable(),
  days: z.record(z.string(), pickupDaySchema),
});

export type CachedPickupDay = z.infer<typeof pickupDaySchema>;
export type PickupDays = z.infer<typeof pickupDaysSchema>;

const initialState: PickupDays = { weeklyRules: null, days: {} };

/** The last fetched state of each date. Only the server applies date overrides. */
export const pickupDaysSlice = createSlice({
  name: 'pickupDays',
  initialState,
  reducers: {
    pickupDaysEvicted({ days }, { payload: oldestDate }: PayloadAction<SeoulDate>) {
      Object.keys(days)
        .filter(date => date < oldestDate)
        .forEach(date => delete days[date]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => payload.cache?.pickupDays ?? initialState)
      .addCase(changesReceived, (state, { payload: { changes } }) => {
        const weeklyRules = JSON.stringify([changes.shop.hours, changes.shop.dailyCap]);
        if (state.weeklyRules !== null && state.weeklyRules !== weeklyRules) {
          state.days = {};
        }
        state.weeklyRules = weeklyRules;
      })
      .addMatcher(api.endpoints.listPickupDays.matchFulfilled, ({ days }, { payload }) => {
        for (const { date, slots, dailyCap, orderCount } of payload.items) {
          const day = { isClosed: slots.length === 0, dailyCap, orderCount };
          // Assigning fields keeps the identity of a day that has not changed.
          days[date] = Object.assign(days[date] ?? {}, day);
        }
      }),
});

export const { pickupDaysEvicted } = pickupDaysSlice.actions;

export function selectPickupDay(
  state: { pickupDays: PickupDays },
  date: SeoulDate,
): CachedPickupDay | undefined {
  return state.pickupDays.days[date];
}
