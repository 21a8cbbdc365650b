import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import type { Order } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { ImageViewer } from '../../../components/ImageViewer';
import { Pill } from '../../../components/Pill';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatDay } from '../../../hooks/useFormatDay';
import { openOrder } from '../../../navigation/openSection';
import { useToday } from '../../../store';
import { palette, radii, shadows, spacing } from '../../../theme';
import { useScrollToMatch } from '../hooks/useScrollToMatch';
import type { Thread } from '../hooks/useThreadMessages';
import { buildThreadItems, type MessageSearch, type ThreadItem } from '../thread';
import { MessageBubble } from './MessageBubble';

const NEAR_LATEST_OFFSET = 120;
// A new message scrolls into view near the end, and leaves the position alone further up.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST_OFFSET };

interface MessageListProps {
  thread: Thread;
  /** Orders that came from this conversation. */
  orders: Order[];
  formLink: string;
  search?: MessageSearch;
  /** Shown below the latest message. */
  footer?: ReactElement;
}

/** Inverted, so that offset 0 is the latest message and it stays in view above the keyboard. */
export function MessageList({ thread, orders, formLink, search, footer }: MessageListProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const formatDay = useFormatDay(useToday());
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [isNearLatest, setIsNearLatest] = useState(true);
  const [viewedImageUrl, setViewedImageUrl] = useState<string | null>(null);
  const { messages, hasOlder, isSearching, hasLoadFailed, loadOlder } = thread;

  const items = useMemo(() => {
    const firstLoadedMs = hasOlder && messages[0] ? Date.parse(messages[0].sentAt) : 0;
    const shownOrders = orders.filter(order => Date.parse(order.createdAt) >= firstLoadedMs);
    return buildThreadItems(messages, shownOrders).reverse();
  }, [messages, orders, hasOlder]);

  const scrollToMatchProps = useScrollToMatch(listRef, items, search);
  const scrollToLatest = () => listRef.current?.scrollToOffset({ offset: 0 });
  const queuedReplyId = messages[messages.length - 1]?.entry?.id;
  useEffect(() => {
    if (queuedReplyId) {
      scrollToLatest();
    }
  }, [queuedReplyId]);

  const renderItem = ({ item }: { item: ThreadItem }) => {
    switch (item.type) {
      case 'day':
        return (
          <Text variant="caption" color="secondaryText" align="center" style={styles.day}>
            {formatDay(item.date, 'long')}
          </Text>
        );
      case 'order':
        return (
          <Pill
            isTinted
            icon="receipt-outline"
            label={t(item.order.source === 'form' ? 'orders.placed' : 'orders.created', {
              number: item.order.number,
            })}
            onPress={() => openOrder(item.order.id)}
            style={styles.order}
          />
        );
      case 'message':
        return (
          <MessageBubble
            message={item.message}
            isLastOfGroup={item.isLastOfGroup}
            formLink={formLink}
            query={search?.query ?? ''}
            onOpenImage={setViewedImageUrl}
          />
        );
    }
  };

  const loadFailure = (
    <Banner
      isInset={!isSearching}
      icon="cloud-offline-outline"
      message={t('thread.olderFailed')}
      action={{ label: t('common:retry'), onPress: loadOlder }}
    />
  );
  const searchProgress = <Banner icon="search" message={t('thread.searching')} />;
  const spinner = <ActivityIndicator aria-label={t('common:loading')} color={palette.accent} />;
  const olderPageState = hasLoadFailed ? loadFailure : spinner;

  return (
    <Column fill>
      {isSearching && (hasLoadFailed ? loadFailure : searchProgress)}
      <FlatList
        ref={listRef}
        inverted
        role="log"
        aria-label={t('thread.label')}
        data={items}
        renderItem={renderItem}
        initialNumToRender={20}
        maxToRenderPerBatch={search ? 50 : 10}
        // Text is not selectable on Android while its list clips subviews.
        removeClippedSubviews={false}
        ListHeaderComponent={footer}
        ListFooterComponent={hasOlder && !isSearching ? olderPageState : null}
        onEndReached={hasLoadFailed ? undefined : loadOlder}
        onEndReachedThreshold={1}
        onScroll={event => setIsNearLatest(event.nativeEvent.contentOffset.y < NEAR_LATEST_OFFSET)}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollToMatchProps}
      />
      {!isNearLatest && (
        <IconButton
          icon="arrow-down"
          variant="onGradient"
          label={t('thread.latest')}
          onPress={scrollToLatest}
          style={styles.latestButton}
        />
      )}
      <ImageViewer path={viewedImageUrl} onClose={() => setViewedImageUrl(null)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  day: { paddingVertical: spacing.md },
  order: { alignSelf: 'center', marginTop: spacing.xs, marginBottom: spacing.md },
  latestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.round,
    ...shadows.floating,
  },
});
