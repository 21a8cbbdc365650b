import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api } from '../../api/generated';
import { createCollection } from './createCollection';

const { createSavedReply, updateSavedReply, deleteSavedReply } = api.endpoints;

export const savedReplies = createCollection('savedReplies', {
  storedFields: { title: z.string(), body: z.string() },
  addResultCases: (builder, { upsert, remove }) =>
    builder
      .addMatcher(
        isAnyOf(createSavedReply.matchFulfilled, updateSavedReply.matchFulfilled),
        (table, { payload }) => upsert(table, [payload]),
      )
      .addMatcher(deleteSavedReply.matchFulfilled, (table, { meta }) =>
        remove(table, meta.arg.originalArgs.savedReplyId),
      ),
});

export const selectSavedReplies = createSelector(savedReplies.selectAll, replies =>
  [...replies].sort((first, second) => first.title.localeCompare(second.title)),
);
