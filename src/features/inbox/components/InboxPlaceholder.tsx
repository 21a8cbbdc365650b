import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChannelBadge } from '../../../components/ChannelBadge';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollPane } from '../../../components/ScrollPane';
import { SettingsRow } from '../../../components/SettingsRow';
import { Text } from '../../../components/Text';
import { openSection } from '../../../navigation/openSection';
import { useSelection } from '../../../navigation/useSelection';
import { selectConversations, selectHasFirstSync, useAppSelector } from '../../../store';
import { ConnectionChip } from '../../channels/components/ConnectionChip';
import { CHANNELS, getConnectionState, type Channel } from '../../channels/connectionState';
import { useChannelConnection } from '../../channels/hooks/useChannelConnections';

function ChannelShortcut({ channel }: { channel: Channel }) {
  const { t } = useTranslation(['channels', 'common']);
  const state = getConnectionState(useChannelConnection(channel));

  return (
    <SettingsRow
      leading={
        <View aria-hidden>
          <ChannelBadge channel={channel} size={40} />
        </View>
      }
      title={t(`common:channel.${channel}`)}
      subtitle={t(`${channel}.description`)}
      badge={<ConnectionChip state={state} />}
      onPress={() => openSection('Settings', { selectedId: channel })}
    />
  );
}

/** Fills the detail pane while nothing is selected. An empty inbox lists the channels instead. */
export function InboxPlaceholder() {
  const { t } = useTranslation('inbox');
  const { select } = useSelection();
  const conversations = useAppSelector(selectConversations);
  const hasFirstSync = useAppSelector(selectHasFirstSync);
  const [oldestUnread] = conversations
    .filter(({ unread }) => unread > 0)
    .sort((first, second) => Date.parse(first.lastMessageAt) - Date.parse(second.lastMessageAt));

  if (conversations.length > 0 || !hasFirstSync) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={t('list.nothingSelected')}
        message={t('list.nothingSelectedHint')}
        action={
          oldestUnread && {
            label: t('list.openOldestUnread'),
            variant: 'tinted',
            icon: 'mail-unread-outline',
            onPress: () => select(oldestUnread.id),
          }
        }
      />
    );
  }
  return (
    <ScrollPane contentContainerStyle={styles.channels}>
      <Text role="heading" variant="section" align="center">
        {t('empty.channelsTitle')}
      </Text>
      {CHANNELS.map(channel => (
        <ChannelShortcut key={channel} channel={channel} />
      ))}
    </ScrollPane>
  );
}

const styles = StyleSheet.create({
  channels: { justifyContent: 'center', maxWidth: 480 },
});
