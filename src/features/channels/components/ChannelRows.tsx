import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetChannelConfigurationQuery } from '../../../api/generated';
import { ChannelBadge } from '../../../components/ChannelBadge';
import { SettingsRow } from '../../../components/SettingsRow';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { useLanguage } from '../../../i18n';
import { useSelection } from '../../../navigation/useSelection';
import { CHANNELS, getConnectionState, type Channel } from '../connectionState';
import { useChannelConnection } from '../hooks/useChannelConnections';
import { ConnectionChip } from './ConnectionChip';

function ChannelRow({ channel, isConfigured }: { channel: Channel; isConfigured: boolean }) {
  const { t } = useTranslation(['channels', 'common']);
  const language = useLanguage();
  const { selectedId, select } = useSelection();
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
    <SettingsRow
      leading={
        <View aria-hidden>
          <ChannelBadge channel={channel} size={40} />
        </View>
      }
      title={t(`common:channel.${channel}`)}
      subtitle={getSubtitle()}
      status={state !== 'disconnected' && <ConnectionChip state={state} />}
      isSelected={selectedId === channel}
      onPress={() => select(channel)}
    />
  );
}

/** The rows of the Settings list. Each selects its channel's name as the id of the detail pane. */
export function ChannelRows() {
  const { data } = useGetChannelConfigurationQuery();
  const configuredChannels = data?.configuredChannels ?? CHANNELS;

  return CHANNELS.map(channel => (
    <ChannelRow
      key={channel}
      channel={channel}
      isConfigured={configuredChannels.includes(channel)}
    />
  ));
}
