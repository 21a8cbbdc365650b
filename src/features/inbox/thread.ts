import type { AnswerPhoto, Message, Order } from '../../api/generated';
import { getSeoulDate, getSeoulTime, type SeoulDate } from '../../domain/seoulTime';
import type { ReplyEntry } from '../../store';

/** A stored message, or a reply that is still in this device's outbox. */
export type ThreadMessage = Message & { entry?: ReplyEntry };

/** Opens a conversation at its newest message that contains `query`. */
export interface MessageSearch {
  conversationId: string;
  query: string;
}

export type ThreadItem =
  | { type: 'day'; key: string; date: SeoulDate }
  | { type: 'order'; key: string; order: Order }
  | { type: 'message'; key: string; message: ThreadMessage; isLastOfGroup: boolean };

/**
 * Combines two sets of a conversation's messages, preferring the copies in `newer`.
 * Messages below a gap in the sequence are dropped, so that paging back fills the gap.
 */
export function mergeMessages(older: Message[], newer: Message[]): Message[] {
  const bySequence = new Map([...older, ...newer].map(message => [message.sequence, message]));
  const messages = [...bySequence.values()].sort(
    (first, second) => first.sequence - second.sequence,
  );
  const lastSequence = messages[messages.length - 1]?.sequence;
  return messages.filter(
    (message, index) => lastSequence - message.sequence === messages.length - 1 - index,
  );
}

function toThreadMessage(entry: ReplyEntry): ThreadMessage {
  const { conversationId, text = '', image } = entry.command;
  const isRefused = entry.state === 'refused';
  return {
    id: entry.id,
    conversationId,
    sequence: 0,
    direction: 'out',
    sentAt: entry.actedAt,
    text,
    mediaId: image?.id ?? null,
    imageUrl: image?.url ?? null,
    thumbnailUrl: image?.thumbnailUrl ?? null,
    hasUnsupportedContent: false,
    isDeleted: false,
    deliveryStatus: isRefused ? 'failed' : 'pending',
    failureReason: isRefused ? 'rejected' : null,
    entry,
  };
}

/** Returns what the thread shows, oldest first: messages by time, then the queued replies. */
export function listThreadMessages(messages: Message[], entries: ReplyEntry[]): ThreadMessage[] {
  const isDiscarded = (message: Message) =>
    message.isDeleted && message.deliveryStatus === 'failed';
  const queuedEntries = entries.filter(entry => !messages.some(({ id }) => id === entry.id));
  return messages
    .filter(message => !isDiscarded(message))
    .sort(
      (first, second) =>
        Date.parse(first.sentAt) - Date.parse(second.sentAt) || first.sequence - second.sequence,
    )
    .concat(queuedEntries.map(toThreadMessage));
}

/** Consecutive messages from one side in one minute share a time and a status. */
function isSameGroup(message: Message, nextMessage: Message | undefined): boolean {
  return (
    nextMessage?.direction === message.direction &&
    nextMessage.deliveryStatus === message.deliveryStatus &&
    getSeoulDate(nextMessage.sentAt) === getSeoulDate(message.sentAt) &&
    getSeoulTime(nextMessage.sentAt) === getSeoulTime(message.sentAt)
  );
}

/** Interleaves `messages` with `orders` and day separators, oldest first. */
export function buildThreadItems(messages: ThreadMessage[], orders: Order[]): ThreadItem[] {
  const items: ThreadItem[] = [];
  let currentDate = '';
  const addItem = (timestamp: string, item: ThreadItem) => {
    const date = getSeoulDate(timestamp);
    if (date > currentDate) {
      items.push({ type: 'day', key: date, date });
      currentDate = date;
    }
    items.push(item);
  };

  const remainingOrders = [...orders].sort((first, second) => first.number - second.number);
  const addOrdersBefore = (timeMs: number) => {
    while (remainingOrders.length > 0 && Date.parse(remainingOrders[0].createdAt) < timeMs) {
      const [order] = remainingOrders.splice(0, 1);
      addItem(order.createdAt, { type: 'order', key: order.id, order });
    }
  };

  messages.forEach((message, index) => {
    addOrdersBefore(Date.parse(message.sentAt));
    const isLastOfGroup = !isSameGroup(message, messages[index + 1]);
    addItem(message.sentAt, { type: 'message', key: message.id, message, isLastOfGroup });
  });
  addOrdersBefore(Infinity);
  return items;
}

/** Lists the photos that an order may keep, newest first. Instagram's are never stored. */
export function listStoredPhotos(messages: Message[]): AnswerPhoto[] {
  return messages
    .flatMap(({ mediaId: id, imageUrl: url, thumbnailUrl }) =>
      id && url && thumbnailUrl ? [{ id, url, thumbnailUrl }] : [],
    )
    .reverse();
}
