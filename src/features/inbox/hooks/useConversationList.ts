import { useMemo, useState } from 'react';

import { useListConversationPagesInfiniteQuery } from '../../../api/conversationPages';
import type { Conversation, ConversationMatch, Customer } from '../../../api/generated';
import { matchesPhone } from '../../../domain/phone';
import { getSeoulDate } from '../../../domain/seoulTime';
import { containsText, normalizeText } from '../../../domain/text';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import {
  getFirstCachedDate,
  selectConversations,
  selectCustomers,
  selectIsOnline,
  useAppSelector,
  useToday,
} from '../../../store';

const MAX_QUERY_LENGTH = 100;

export type ConversationFilter = 'all' | 'unread' | Conversation['channel'];

function matchConversation(
  conversation: Conversation,
  customer: Customer | undefined,
  query: string,
): ConversationMatch | undefined {
  if (query === '') {
    return { conversation, matchedText: null };
  }
  const message = conversation.recentMessages.filter(({ text }) => containsText(text, query)).pop();
  const isCustomerMatch =
    containsText(customer?.name ?? conversation.customerName, query) ||
    matchesPhone(customer?.phone ?? '', query);
  return message || isCustomerMatch
    ? { conversation, matchedText: message?.text ?? null }
    : undefined;
}

/** Reads the cache immediately, and adds older conversations and matches from the server. */
export function useConversationList(
  searchText: string,
  filter: ConversationFilter,
  selectedId: string | undefined,
) {
  const cachedConversations = useAppSelector(selectConversations);
  const customers = useAppSelector(selectCustomers);
  const isOnline = useAppSelector(selectIsOnline);
  const firstCachedDate = getFirstCachedDate(useToday());
  const [hasReachedEnd, setHasReachedEnd] = useState(false);

  const query = Array.from(normalizeText(searchText)).slice(0, MAX_QUERY_LENGTH).join('');
  const serverQuery = useDebouncedValue(query);
  const recentCount = useMemo(
    () =>
      cachedConversations.filter(item => getSeoulDate(item.lastMessageAt) >= firstCachedDate)
        .length,
    [cachedConversations, firstCachedDate],
  );
  const pages = useListConversationPagesInfiniteQuery(
    { q: serverQuery },
    {
      skip: !isOnline || (serverQuery === '' && !hasReachedEnd && recentCount > 0),
      initialPageParam: serverQuery === '' ? recentCount : 0,
    },
  );
  const serverPages = query === serverQuery ? pages.currentData?.pages : undefined;

  const matches = useMemo(() => {
    const customersById = new Map(customers.map(customer => [customer.id, customer]));
    const serverMatches = (serverPages ?? []).flatMap(page => page.items);
    const matchesById = new Map(serverMatches.map(match => [match.conversation.id, match]));
    for (const conversation of cachedConversations) {
      const customer = customersById.get(conversation.customerId);
      const match =
        matchConversation(conversation, customer, query) ?? matchesById.get(conversation.id);
      if (match) {
        matchesById.set(conversation.id, { ...match, conversation });
      }
    }
    // The open conversation stays listed under Unread after it has been read.
    const passesFilter = ({ id, channel, unread }: Conversation) =>
      filter === 'unread' ? unread > 0 || id === selectedId : ['all', channel].includes(filter);
    const getTime = (match: ConversationMatch) => Date.parse(match.conversation.lastMessageAt);
    return [...matchesById.values()]
      .filter(match => passesFilter(match.conversation))
      .sort((first, second) => getTime(second) - getTime(first));
  }, [cachedConversations, customers, serverPages, query, filter, selectedId]);

  const loadMore = () => {
    setHasReachedEnd(true);
    if (pages.hasNextPage && !pages.isFetching) {
      pages.fetchNextPage();
    }
  };

  const isSearching = query !== '' && isOnline && (query !== serverQuery || pages.isFetching);
  return {
    matches,
    hasConversations: cachedConversations.length > 0 || matches.length > 0,
    isLoading: isSearching || pages.isFetchingNextPage,
    /** The search covered only the conversations and messages on this device. */
    isSearchPartial: query !== '' && (!isOnline || pages.isError),
    loadMore,
  };
}
