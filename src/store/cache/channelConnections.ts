import { isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api } from '../../api/generated';
import { createCollection } from './createCollection';

const { connectChannel, disconnectChannel, rotateChannelWebhook } = api.endpoints;

export const channelConnections = createCollection('channelConnections', {
  events: ['channel:status'],
  storedFields: { channel: z.string(), status: z.string() },
  addResultCases: (builder, { upsert }) =>
    builder.addMatcher(
      isAnyOf(
        connectChannel.matchFulfilled,
        disconnectChannel.matchFulfilled,
        rotateChannelWebhook.matchFulfilled,
      ),
      (table, { payload }) => upsert(table, [payload]),
    ),
});

export const selectChannelConnections = channelConnections.selectAll;
