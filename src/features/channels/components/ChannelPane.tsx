import { useTranslation } from 'react-i18next';

import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { usePullToRefresh } from '../../../store';
import type { Channel } from '../connectionState';
import { useChannelConnection } from '../hooks/useChannelConnections';
import { ChannelNotesCard } from './ChannelNotesCard';
import { ConnectGuide } from './ConnectGuide';
import { ConnectionCard } from './ConnectionCard';
import { DisconnectButton } from './DisconnectButton';
import { WebhookCard } from './WebhookCard';

export function ChannelPane({ channel }: { channel: Channel }) {
  const { t } = useTranslation('channels');
  const { refreshing, onRefresh } = usePullToRefresh();
  const connection = useChannelConnection(channel);
  const status = connection?.status ?? 'disconnected';

  return (
    <>
      <PaneHeader title={t('paneTitle')} />
      <ScrollPane isRefreshing={refreshing} onRefresh={onRefresh}>
        <ConnectionCard channel={channel} connection={connection} />
        {status !== 'connected' && (
          <ConnectGuide channel={channel} isExpired={status === 'expired'} />
        )}
        {connection && status === 'connected' && channel !== 'instagram' && (
          <WebhookCard channel={channel} connection={connection} />
        )}
        <ChannelNotesCard channel={channel} />
        {connection && status !== 'disconnected' && <DisconnectButton connection={connection} />}
      </ScrollPane>
    </>
  );
}
