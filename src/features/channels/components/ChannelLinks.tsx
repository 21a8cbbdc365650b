import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetChannelConfigurationQuery } from '../../../api/generated';
import { ChannelBadge } from '../../../components/ChannelBadge';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { useLanguage } from '../../../i18n';
import { SettingsLink } from '../../settings/components/SettingsLink';
import { CHANNELS, getConnectionState, type Channel } from '../connectionState';
import { useChannelConnection } from '../hooks/useChannelConnections';
import { ConnectionChip } from './ConnectionChip';

function ChannelLink({ channel, isConfigured }: { channel: Channel; isConfigured: boolean }) {
  const { t } = useTranslation(['channels', 'common']);
  const language = useLanguage();
  const connection = useChannelConnection(channel);
  const state = getConnectionState(connection);

  const getSubtitle = () => {
    if (!isConfigured) {
      return t('notConfigured.title');
    }
    if (state === 'connected' && connection?.lastEventAt) {
      return t('lastEventAt', { time: formatSeoulDateTime(connection.lastEventAt, language) });
    }
    return t(`summary.${state}`);
  };

  return (
    <SettingsLink
      id={channel}
      leading={
        <View aria-hidden>
          <ChannelBadge channel={channel} size={40} />
        </View>
      }
      title={t(`common:channel.${channel}`)}
      subtitle={getSubtitle()}
      status={state !== 'disconnected' && <ConnectionChip state={state} />}
    />
  );
}

export function ChannelLinks() {
  const { data } = useGetChannelConfigurationQuery();
  const configuredChannels = data?.configuredChannels ?? CHANNELS;

  return CHANNELS.map(channel => (
    <ChannelLink
      key={channel}
      channel={channel}
      isConfigured={configuredChannels.includes(channel)}
    />
  ));
}
