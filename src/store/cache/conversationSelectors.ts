import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Conversation, Order } from '../../api/generated';
import { isReplyEntry, type ReplyEntry } from '../outbox/commands';
import { selectOutboxEntries } from '../outbox/outboxSelectors';
import type { RootState } from '../rootReducer';
import { conversations } from './conversations';

// These selectors return the server's copy with pending read markers applied.

// A refused marker counts too; otherwise the open thread would queue it again without end.
const selectReadSequences = createSelector(selectOutboxEntries, entries => {
  const sequences: Record<string, number | undefined> = {};
  for (const { command } of entries) {
    if (command.type === 'markConversationRead') {
      sequences[command.conversationId] = command.sequence;
    }
  }
  return sequences;
});

const applyReadSequence = weakMapMemoize((conversation: Conversation, sequence?: number) => {
  if (sequence === undefined) {
    return conversation;
  }
  const laterMessages = conversation.recentMessages.filter(
    message => message.sequence > sequence && message.direction === 'in' && !message.isDeleted,
  );
  return { ...conversation, unread: Math.min(conversation.unread, laterMessages.length) };
});

export function selectConversationById(state: RootState, id: string): Conversation | undefined {
  const conversation = conversations.selectById(state, id);
  return conversation && applyReadSequence(conversation, selectReadSequences(state)[id]);
}

/** Returns every cached conversation, in no particular order. */
export const selectConversations = createSelector(
  [conversations.selectAll, selectReadSequences],
  (cachedConversations, sequences) =>
    cachedConversations.map(item => applyReadSequence(item, sequences[item.id])),
);

/** Returns the chat that `order` came from, or else its customer's most recent chat. */
export function selectConversationIdForOrder(state: RootState, order: Order): string | undefined {
  const [newestConversation] = selectConversations(state)
    .filter(conversation => conversation.customerId === order.customerId)
    .sort((first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt));
  return order.conversationId ?? newestConversation?.id;
}

export const selectUnreadMessageCount = createSelector(selectConversations, items =>
  items.reduce((count, item) => count + item.unread, 0),
);

const selectAllReplyEntries = createSelector(selectOutboxEntries, entries =>
  entries.filter(isReplyEntry),
);

/** Returns the replies that the server has not accepted, oldest first. Pass `shallowEqual`. */
export function selectReplyEntries(state: RootState, conversationId: string): ReplyEntry[] {
  return selectAllReplyEntries(state).filter(
    entry => entry.command.conversationId === conversationId,
  );
}
