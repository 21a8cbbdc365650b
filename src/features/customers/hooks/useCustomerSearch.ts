import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useSearchCustomersQuery, type Customer } from '../../../api/generated';
import { normalizeText } from '../../../domain/text';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { selectCustomers, useAppSelector } from '../../../store';
import { createContactMatcher } from '../contactMatcher';

/** Lists matching customers, frequent ones first. Server results extend the cached ones. */
export function useCustomerSearch(text: string): Customer[] {
  const query = normalizeText(text);
  const debouncedQuery = useDebouncedValue(query);
  const cachedCustomers = useAppSelector(selectCustomers);
  const { data } = useSearchCustomersQuery(debouncedQuery ? { q: debouncedQuery } : skipToken);

  return useMemo(() => {
    const matchesContact = createContactMatcher(query);
    const matches = [...(data?.items ?? []), ...cachedCustomers].filter(
      ({ name, phone }) => query !== '' && matchesContact(name, phone),
    );
    const matchesById = new Map(matches.map(customer => [customer.id, customer]));
    return [...matchesById.values()].sort((first, second) => second.orderCount - first.orderCount);
  }, [cachedCustomers, data, query]);
}
