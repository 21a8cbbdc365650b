import type { ChannelConnection, ChannelKey } from '../../api/generated';

export type Channel = ChannelConnection['channel'];

/** A channel that is connected with a pasted key and a webhook URL instead of OAuth. */
export type KeyChannel = ChannelKey['channel'];

export type ConnectionState = ChannelConnection['status'] | 'awaitingWebhook';

export const CHANNELS: Channel[] = ['kakao', 'instagram', 'naver'];

export function getConnectionState(connection: ChannelConnection | undefined): ConnectionState {
  if (!connection) {
    return 'disconnected';
  }
  const { channel, status, lastEventAt } = connection;
  const isWebhookUnconfirmed = channel !== 'instagram' && lastEventAt === null;
  return status === 'connected' && isWebhookUnconfirmed ? 'awaitingWebhook' : status;
}
