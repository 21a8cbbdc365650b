import type { ChannelConnection } from '../../../api/generated';
import { selectChannelConnections, useAppSelector } from '../../../store';
import type { Channel } from '../connectionState';

/** Returns a connection for each channel that the shop has ever connected. */
export function useChannelConnections(): ChannelConnection[] {
  return useAppSelector(selectChannelConnections);
}

export function useChannelConnection(channel: Channel): ChannelConnection | undefined {
  return useChannelConnections().find(connection => connection.channel === channel);
}
