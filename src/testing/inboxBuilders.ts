import { v4 as createUuid } from 'uuid';

import type { Conversation, Message } from '../api/generated';

const SENT_AT = '2027-01-11T09:47:00+09:00';

export function buildMessage(values: Partial<Message> = {}): Message {
  return {
    id: createUuid(),
    conversationId: 'chat',
    sequence: 1,
    direction: 'in',
    sentAt: SENT_AT,
    text: 'Is Saturday free?',
    mediaId: null,
    imageUrl: null,
    thumbnailUrl: null,
    hasUnsupportedContent: false,
    isDeleted: false,
    deliveryStatus: 'sent',
    failureReason: null,
    ...values,
  };
}

/** Builds consecutive messages whose texts are "Message <sequence>". */
export function buildMessages(firstSequence: number, lastSequence: number): Message[] {
  return Array.from({ length: lastSequence - firstSequence + 1 }, (_, index) =>
    buildMessage({ sequence: firstSequence + index, text: `Message ${firstSequence + index}` }),
  );
}

/** Builds a read Instagram conversation whose reply window is open at TEST_NOW. */
export function buildConversation(values: Partial<Conversation> = {}): Conversation {
  const { recentMessages = [buildMessage()] } = values;
  const lastMessage = recentMessages[recentMessages.length - 1];
  return {
    id: 'chat',
    revision: 1,
    customerId: createUuid(),
    customerName: 'mina.bakes',
    channel: 'instagram',
    chatToken: 'chat-token',
    lastMessageAt: lastMessage.sentAt,
    lastSequence: lastMessage.sequence,
    unread: 0,
    replyWindowEndsAt: '2027-01-12T09:47:00+09:00',
    textLimit: { maxLength: 1000, unit: 'utf8Bytes' },
    mentionedPhone: null,
    recentMessages,
    ...values,
  };
}
