import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../../components/Banner';
import { ChannelBadge } from '../../../components/ChannelBadge';
import { FlashListCell } from '../../../components/FlashListCell';
import { GradientHeader } from '../../../components/GradientHeader';
import { PillGroup, type PillOption } from '../../../components/Pill';
import { SearchField } from '../../../components/SearchField';
import { Column } from '../../../components/Stack';
import { useLayout } from '../../../hooks/useLayout';
import { useSelection } from '../../../navigation/useSelection';
import { selectHasFirstSync, useAppSelector, usePullToRefresh, useToday } from '../../../store';
import { palette, spacing } from '../../../theme';
import { ReconnectBanner } from '../../channels/components/ReconnectBanner';
import { CHANNELS } from '../../channels/connectionState';
import { OfflineBanner } from '../../sync/components/OfflineBanner';
import { useConversationList, type ConversationFilter } from '../hooks/useConversationList';
import type { MessageSearch } from '../thread';
import { ConversationListSkeleton } from './ConversationListSkeleton';
import { ConversationRow } from './ConversationRow';
import { EmptyInbox } from './EmptyInbox';

// Anchoring would follow a conversation that a new message moves to the top.
const SCROLL_ANCHORING = { disabled: true };

interface ConversationListProps {
  /** Called when a row is pressed, with the search if it matched one of the row's messages. */
  onOpen?(search: MessageSearch | undefined): void;
}

export function ConversationList({ onOpen }: ConversationListProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const { isSplit } = useLayout();
  const { selectedId, select } = useSelection();
  const today = useToday();
  const hasFirstSync = useAppSelector(selectHasFirstSync);
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const list = useConversationList(searchText, filter, selectedId);

  const openConversation = useCallback(
    (conversationId: string, query?: string) => {
      onOpen?.(query ? { conversationId, query } : undefined);
      select(conversationId);
    },
    [onOpen, select],
  );

  const filterOptions: PillOption<ConversationFilter>[] = [
    { value: 'all', label: t('list.all') },
    { value: 'unread', label: t('list.unread') },
    ...CHANNELS.map(channel => ({
      value: channel,
      label: t(`common:channel.${channel}`),
      content: <ChannelBadge channel={channel} />,
    })),
  ];

  const hasFilters = list.hasConversations || !hasFirstSync || filter !== 'all';
  const emptyState = hasFirstSync ? (
    <EmptyInbox
      hasConversations={list.hasConversations}
      isSearching={searchText.trim() !== ''}
      filter={filter}
      onShowAll={() => {
        setSearchText('');
        setFilter('all');
      }}
    />
  ) : (
    <ConversationListSkeleton />
  );

  return (
    <Column fill style={styles.pane}>
      <GradientHeader title={t('common:sections.Inbox')}>
        <SearchField
          placeholder={t('list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </GradientHeader>
      <OfflineBanner />
      {!(isSplit && selectedId) && <ReconnectBanner />}
      {list.isSearchPartial && <Banner message={t('list.partialSearch')} />}
      {hasFilters && (
        <PillGroup
          label={t('list.filter')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
          contentStyle={styles.filters}
        />
      )}
      <FlashList
        CellRendererComponent={FlashListCell}
        data={list.matches}
        keyExtractor={match => match.conversation.id}
        renderItem={({ item }) => (
          <ConversationRow
            {...item}
            searchText={searchText}
            today={today}
            isSelected={item.conversation.id === selectedId}
            onSelect={openConversation}
          />
        )}
        ListEmptyComponent={list.isLoading ? null : emptyState}
        ListEmptyComponentStyle={hasFirstSync && styles.empty}
        ListFooterComponent={
          list.isLoading ? (
            <ActivityIndicator
              aria-label={t('common:loading')}
              color={palette.accent}
              style={styles.spinner}
            />
          ) : null
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        onEndReached={list.loadMore}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...pullToRefresh}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  pane: { backgroundColor: palette.card },
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  empty: { paddingTop: spacing.xxxl },
  spinner: { padding: spacing.lg },
});
