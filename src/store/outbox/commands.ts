import { z } from 'zod';

import type { ApiRequest } from '../../api/apiClient';
import { ORDER_STATUSES } from '../../domain/orderStatus';

const orderStatusCommand = z.object({
  type: z.literal('changeOrderStatus'),
  orderId: z.string(),
  baseRevision: z.int(),
  status: z.enum(ORDER_STATUSES),
  reason: z.string().optional(),
  sendMessage: z.boolean().optional(),
});

const orderPaidCommand = z.object({
  type: z.literal('changeOrderPaid'),
  orderId: z.string(),
  baseRevision: z.int(),
  paid: z.boolean(),
});

/** Has either `text` or an uploaded `image`. The entry's id becomes the message's id. */
const replyCommand = z.object({
  type: z.literal('createReply'),
  conversationId: z.string(),
  text: z.string().optional(),
  image: z.object({ id: z.string(), url: z.string(), thumbnailUrl: z.string() }).optional(),
});

const readMarkerCommand = z.object({
  type: z.literal('markConversationRead'),
  conversationId: z.string(),
  sequence: z.int(),
});

/** Every write that can be queued. To add one, add its schema here and its case to `toRequest`. */
const commandSchema = z.discriminatedUnion('type', [
  orderStatusCommand,
  orderPaidCommand,
  replyCommand,
  readMarkerCommand,
]);

export const outboxEntrySchema = z.object({
  /** Also the request's idempotency key. */
  id: z.string(),
  /** The entry's position in the queue. */
  sequence: z.int(),
  /** When the owner acted, by the server's clock. */
  actedAt: z.string(),
  deviceId: z.string(),
  command: commandSchema,
  /** An entry that is no longer pending stays as an alert until the owner dismisses it. */
  state: z.enum(['pending', 'commandWon', 'commandLost', 'refused']),
  /** The server's error code, when `state` is `refused`. */
  errorCode: z.string().optional(),
});

export type Command = z.infer<typeof commandSchema>;
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type OrderCommand = z.infer<typeof orderStatusCommand | typeof orderPaidCommand>;
export type OrderEntry = OutboxEntry & { command: OrderCommand };
export type ReplyEntry = OutboxEntry & { command: z.infer<typeof replyCommand> };

export function isOrderEntry(entry: OutboxEntry): entry is OrderEntry {
  return entry.command.type === 'changeOrderStatus' || entry.command.type === 'changeOrderPaid';
}

export function isReplyEntry(entry: OutboxEntry): entry is ReplyEntry {
  return entry.command.type === 'createReply';
}

export function toRequest({ id, command, actedAt, deviceId }: OutboxEntry): ApiRequest {
  switch (command.type) {
    case 'changeOrderStatus': {
      const { orderId, baseRevision, status, reason, sendMessage } = command;
      const body = { status, reason, sendMessage, baseRevision, actedAt, deviceId };
      return { method: 'POST', url: `/orders/${orderId}/status`, body };
    }
    case 'changeOrderPaid': {
      const { orderId, baseRevision, paid } = command;
      const body = { paid, baseRevision, actedAt, deviceId };
      return { method: 'POST', url: `/orders/${orderId}/paid`, body };
    }
    case 'createReply': {
      const body = { id, text: command.text, mediaId: command.image?.id };
      return { method: 'POST', url: `/conversations/${command.conversationId}/messages`, body };
    }
    case 'markConversationRead': {
      const body = { sequence: command.sequence };
      return { method: 'POST', url: `/conversations/${command.conversationId}/read`, body };
    }
  }
}
