import { v4 as createUuid } from 'uuid';

import type { ChannelConnection } from '../api/generated';

export function buildChannelConnection(values: Partial<ChannelConnection> = {}): ChannelConnection {
  return {
    id: createUuid(),
    revision: 1,
    channel: 'instagram',
    status: 'connected',
    externalAccountId: '17840000000000001',
    accountName: null,
    connectedAt: '2027-01-04T09:00:00+09:00',
    disconnectedAt: null,
    lastEventAt: '2027-01-11T09:52:00+09:00',
    ...values,
  };
}
