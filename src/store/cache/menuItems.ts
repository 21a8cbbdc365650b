import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api } from '../../api/generated';
import { createCollection } from './createCollection';

const { createMenuItem, updateMenuItem, reorderMenuItems, deleteMenuItem } = api.endpoints;

export const menuItems = createCollection('menuItems', {
  storedFields: { name: z.string(), basePrice: z.int(), optionGroups: z.array(z.unknown()) },
  addResultCases: (builder, { upsert, remove }) =>
    builder
      .addMatcher(
        isAnyOf(createMenuItem.matchFulfilled, updateMenuItem.matchFulfilled),
        (table, { payload }) => upsert(table, [payload]),
      )
      .addMatcher(reorderMenuItems.matchFulfilled, (table, { payload }) =>
        upsert(table, payload.items),
      )
      .addMatcher(deleteMenuItem.matchFulfilled, (table, { meta }) =>
        remove(table, meta.arg.originalArgs.menuItemId),
      ),
});

export const selectMenuItemById = menuItems.selectById;

/** Returns the menu in the owner's order, inactive items included. */
export const selectMenuItems = createSelector(menuItems.selectAll, items =>
  [...items].sort((first, second) => first.sort - second.sort),
);
