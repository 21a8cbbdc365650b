import { isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api } from '../../api/generated';
import { createCollection } from './createCollection';

const { confirmInstagramAuthorization, connectChannel, disconnectChannel, rotateChannelWebhook } =
  api.endpoints;

export const channelConnections = createCollection('channelConnections', {
  events: ['channel:status'],
  storedFields: { channel: z.string(), status: z.string() },
  addResultCases: (builder, { upsert }) =>
    builder.addMatcher(
      isAnyOf(
        confirmInstagramAuthorization.matchFulfilled,
        connectChannel.matchFulfilled,
        disconnectChannel.matchFulfilled,
        rotateChannelWebhook.matchFulfilled,
      ),
      (table, { payload }) => upsert(table, [payload]),
    ),
});

export const selectChannelConnections = channelConnections.selectAll;
