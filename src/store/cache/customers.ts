import { isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api } from '../../api/generated';
import { createCollection } from './createCollection';

const { getCustomer, updateCustomer } = api.endpoints;

export const customers = createCollection('customers', {
  storedFields: { name: z.string(), phone: z.string().nullable() },
  addResultCases: (builder, { upsert }) =>
    builder.addMatcher(
      isAnyOf(getCustomer.matchFulfilled, updateCustomer.matchFulfilled),
      (table, { payload }) => upsert(table, [payload]),
    ),
});

export const selectCustomers = customers.selectAll;
export const selectCustomerById = customers.selectById;
