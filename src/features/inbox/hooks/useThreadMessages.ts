import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useLazyListMessagesQuery, type Conversation, type Message } from '../../../api/generated';
import { containsText } from '../../../domain/text';
import { selectReplyEntries, useAppSelector, useRealtimeEvent } from '../../../store';
import { listThreadMessages, mergeMessages } from '../thread';

/**
 * Returns the cached recent messages immediately, extended by the older pages loaded so far.
 * Loads older pages until a message contains `query`.
 */
export function useThreadMessages(
  { id: conversationId, recentMessages }: Conversation,
  query = '',
) {
  const entries = useAppSelector(state => selectReplyEntries(state, conversationId), shallowEqual);
  const [loadedMessages, setLoadedMessages] = useState(recentMessages);
  const [listMessages, { isFetching, isError }] = useLazyListMessagesQuery();

  const addMessages = (messages: Message[]) =>
    setLoadedMessages(current => mergeMessages(current, messages));

  // Keeps a message on screen after newer ones have pushed it out of the recent messages.
  useEffect(() => addMessages(recentMessages), [recentMessages]);
  useRealtimeEvent<Message>('message:updated', message => {
    if (loadedMessages.some(({ id }) => id === message.id)) {
      addMessages([message]);
    }
  });

  const storedMessages = useMemo(
    () => mergeMessages(loadedMessages, recentMessages),
    [loadedMessages, recentMessages],
  );
  const messages = useMemo(
    () => listThreadMessages(storedMessages, entries),
    [storedMessages, entries],
  );
  const firstSequence = storedMessages[0]?.sequence ?? 1;
  const hasOlder = firstSequence > 1;

  const loadPreviousPage = useCallback(async () => {
    const page = await listMessages({ conversationId, cursor: firstSequence });
    addMessages(page.data?.items ?? []);
  }, [listMessages, conversationId, firstSequence]);

  const loadOlder = () => {
    if (hasOlder && !isFetching) {
      loadPreviousPage();
    }
  };

  const isSearching =
    query !== '' && hasOlder && !messages.some(({ text }) => containsText(text, query));
  useEffect(() => {
    if (isSearching) {
      loadPreviousPage();
    }
  }, [isSearching, loadPreviousPage]);

  return { messages, hasOlder, isSearching, hasLoadFailed: isError && !isFetching, loadOlder };
}

export type Thread = ReturnType<typeof useThreadMessages>;
