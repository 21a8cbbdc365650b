import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api, type Conversation } from '../../api/generated';
import { commandAcknowledged } from '../outbox/outboxSlice';
import { createCollection } from './createCollection';

export const conversationsEvicted = createAction<string[]>('conversations/evicted');

const { getConversation, retryReply, discardReply } = api.endpoints;

export const conversations = createCollection('conversations', {
  events: ['conversation:updated'],
  storedFields: {
    customerName: z.string(),
    lastMessageAt: z.iso.datetime({ offset: true }),
    unread: z.int(),
    textLimit: z.object({ maxLength: z.int() }),
    recentMessages: z.array(z.object({ sequence: z.int(), text: z.string() })),
  },
  addResultCases: (builder, { upsert, evict }) =>
    builder
      .addCase(conversationsEvicted, (table, { payload }) =>
        payload.forEach(id => evict(table, id)),
      )
      .addCase(commandAcknowledged, (table, { payload: { entry, data } }) => {
        if ('conversationId' in entry.command) {
          upsert(table, [data as Conversation]);
        }
      })
      .addMatcher(
        isAnyOf(
          getConversation.matchFulfilled,
          retryReply.matchFulfilled,
          discardReply.matchFulfilled,
        ),
        (table, { payload }) => upsert(table, [payload]),
      ),
});
