import type { Message, Order } from '../../api/generated';
import { MAX_DRAFT_MESSAGE_COUNT, MAX_DRAFT_TEXT_LENGTH } from './draftPrefill';

const LOOKBACK_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns the customer's texts of the last week that no order has come of yet, oldest first. */
export function listDraftMessages(messages: Message[], orders: Order[], nowMs: number): Message[] {
  const startMs = Math.max(
    nowMs - LOOKBACK_MS,
    ...orders.map(order => Date.parse(order.createdAt)),
  );
  const draftMessages = messages
    .filter(
      ({ direction, text, sentAt }) => direction === 'in' && text && Date.parse(sentAt) > startMs,
    )
    .slice(-MAX_DRAFT_MESSAGE_COUNT);
  while (joinTexts(draftMessages).length > MAX_DRAFT_TEXT_LENGTH) {
    draftMessages.shift();
  }
  return draftMessages;
}

export function joinTexts(messages: Message[]): string {
  return messages.map(message => message.text).join('\n\n');
}
