import { useTranslation } from 'react-i18next';

import type { ChannelConnection } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { openSection } from '../../../navigation/openSection';
import { useNow } from '../../../store';
import type { Channel } from '../connectionState';
import { useChannelConnections } from '../hooks/useChannelConnections';

// An owner who leaves a channel on purpose is not reminded of it forever.
const DISCONNECTED_NOTICE_MS = 7 * 24 * 60 * 60 * 1000;

/** Lists the broken connections. `channel` is that of the open conversation, if any. */
export function ReconnectBanner({ channel }: { channel?: Channel }) {
  const { t } = useTranslation(['channels', 'common']);
  const connections = useChannelConnections();
  const now = useNow();

  const isRelevant = (connection: ChannelConnection) =>
    connection.channel === channel ||
    connection.disconnectedAt === null ||
    now - Date.parse(connection.disconnectedAt) < DISCONNECTED_NOTICE_MS;

  return connections
    .filter(connection => connection.status !== 'connected' && isRelevant(connection))
    .map(connection => {
      // Naver and Kakao keep delivering webhooks after their key has expired.
      const isReceiving = connection.status === 'expired' && connection.channel !== 'instagram';
      return (
        <Banner
          key={connection.id}
          tone="warning"
          message={t(isReceiving ? 'banner.cannotSend' : 'banner.cannotReceive', {
            channel: t(`common:channel.${connection.channel}`),
          })}
          action={{
            label: t('banner.reconnect'),
            onPress: () => openSection('Settings', { selectedId: connection.channel }),
          }}
        />
      );
    });
}
