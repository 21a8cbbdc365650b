import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { containsText } from '../../../domain/text';
import type { MessageSearch, ThreadItem } from '../thread';

// FlatList can scroll only to rows that it has measured, and has no event for the measurement.
const LAYOUT_DELAY_MS = 50;

/**
 * Centres the first of `items` that matches `search`, once per `search` object.
 * Returns the props that the list needs for it.
 */
export function useScrollToMatch(
  listRef: RefObject<FlatList<ThreadItem> | null>,
  items: ThreadItem[],
  search: MessageSearch | undefined,
): Pick<FlatListProps<ThreadItem>, 'onScrollToIndexFailed'> {
  const completedSearchRef = useRef<MessageSearch>(undefined);
  const [failureCount, setFailureCount] = useState(0);
  const matchIndex = items.findIndex(
    item => search && item.type === 'message' && containsText(item.message.text, search.query),
  );

  useEffect(() => {
    if (matchIndex < 0 || completedSearchRef.current === search) {
      return;
    }
    const timer = setTimeout(() => {
      completedSearchRef.current = search;
      listRef.current?.scrollToIndex({ index: matchIndex, viewPosition: 0.5, animated: false });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [listRef, search, matchIndex, failureCount]);

  return {
    // Scrolling to the estimated offset renders more rows for the next attempt.
    onScrollToIndexFailed({ index, averageItemLength }) {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      completedSearchRef.current = undefined;
      setFailureCount(count => count + 1);
    },
  };
}
