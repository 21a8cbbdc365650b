import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetChannelConfigurationQuery } from '../../../api/generated';
import { ChannelBadge } from '../../../components/ChannelBadge';
import { formatSeoulDate } from '../../../domain/dateFormat';
import { getSeoulDate, getSeoulTime } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { useToday } from '../../../store';
import { SettingsLink } from '../../settings/components/SettingsLink';
import { CHANNELS, getConnectionState, type Channel } from '../connectionState';
import { useChannelConnection } from '../hooks/useChannelConnections';
import { ConnectionChip } from './ConnectionChip';

function ChannelLink({ channel, isConfigured }: { channel: Channel; isConfigured: boolean }) {
  const { t } = useTranslation(['channels', 'common']);
  const language = useLanguage();
  const today = useToday();
  const connection = useChannelConnection(channel);
  const state = getConnectionState(connection);

  const getSubtitle = () => {
    if (!isConfigured) {
      return t('notConfigured.title');
    }
    if (state === 'connected' && connection?.lastEventAt) {
      const date = getSeoulDate(connection.lastEventAt);
      const time =
        date === today
          ? getSeoulTime(connection.lastEventAt)
          : formatSeoulDate(date, 'monthDay', language);
      return t('lastEventAt', { time });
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
      badge={state !== 'disconnected' && <ConnectionChip state={state} />}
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
