import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { sessionStarted } from '../session/sessionSlice';
import type { OutboxEntry } from './commands';

const conflictSchema = z.object({ conflict: z.enum(['commandWon', 'commandLost']) });

function settleEntry(entries: OutboxEntry[], settledEntry: OutboxEntry): OutboxEntry[] {
  return entries.map(entry => (entry.id === settledEntry.id ? settledEntry : entry));
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: {
    commandQueued(entries, { payload }: PayloadAction<Omit<OutboxEntry, 'sequence' | 'state'>>) {
      const lastSequence = entries.length > 0 ? entries[entries.length - 1].sequence : 0;
      entries.push({ ...payload, sequence: lastSequence + 1, state: 'pending' });
    },
    /** The server responded with a 2xx status and the body `data`. */
    commandAcknowledged(
      entries,
      { payload: { entry, data } }: PayloadAction<{ entry: OutboxEntry; data: unknown }>,
    ) {
      const conflict = conflictSchema.safeParse(data).data?.conflict;
      return conflict
        ? settleEntry(entries, { ...entry, state: conflict })
        : entries.filter(({ id }) => id !== entry.id);
    },
    /** The server responded with an error that a retry cannot change. */
    commandRefused: (
      entries,
      { payload: { entry, errorCode } }: PayloadAction<{ entry: OutboxEntry; errorCode: string }>,
    ) => settleEntry(entries, { ...entry, state: 'refused', errorCode }),
    entryDismissed: (entries, { payload: entryId }: PayloadAction<string>) =>
      entries.filter(({ id }) => id !== entryId),
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, (_entries, { payload }) => payload.outbox),
});

export const { commandQueued, commandAcknowledged, commandRefused, entryDismissed } =
  outboxSlice.actions;
