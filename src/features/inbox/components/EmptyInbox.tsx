import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { useChannelConnections } from '../../channels/hooks/useChannelConnections';
import { useOpenChannelSettings } from '../../channels/hooks/useOpenChannelSettings';
import type { ConversationFilter } from '../hooks/useConversationList';

interface EmptyInboxProps {
  hasConversations: boolean;
  isSearching: boolean;
  filter: ConversationFilter;
  onShowAll(): void;
}

export function EmptyInbox({ hasConversations, isSearching, filter, onShowAll }: EmptyInboxProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const hasChannel = useChannelConnections().some(({ status }) => status === 'connected');
  const openChannelSettings = useOpenChannelSettings();
  const showAll = { label: t('empty.showAll'), variant: 'tinted', onPress: onShowAll } as const;

  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('common:noResults')}
        message={t('empty.searchHint')}
        action={showAll}
      />
    );
  }
  if (hasConversations) {
    return filter === 'unread' ? (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t('empty.allRead')}
        action={showAll}
      />
    ) : (
      <EmptyState icon="chatbubbles-outline" title={t('empty.channel')} action={showAll} />
    );
  }
  if (hasChannel) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('empty.noMessages')}
        message={t('empty.noMessagesHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('empty.noMessages')}
      message={t('empty.noChannel')}
      action={{ label: t('empty.connect'), icon: 'link', onPress: openChannelSettings }}
    />
  );
}
