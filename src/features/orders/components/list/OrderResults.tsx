import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Order } from '../../../../api/generated';
import { Banner } from '../../../../components/Banner';
import { ErrorState } from '../../../../components/ErrorState';
import { FlashListCell } from '../../../../components/FlashListCell';
import { OrderCard } from '../../../../components/order/OrderCard';
import { Skeleton } from '../../../../components/Skeleton';
import { getSeoulDate, type SeoulDate } from '../../../../domain/seoulTime';
import { useLayout } from '../../../../hooks/useLayout';
import { selectHasFirstSync, useAppSelector, usePullToRefresh, useToday } from '../../../../store';
import { palette, spacing } from '../../../../theme';
import type { OrderSearch } from '../../hooks/useOrderSearch';
import { DateHeading } from './DateHeading';

type ListRow = Order | { id: SeoulDate; isFirstPastDate: boolean };

// Lower bounds in points, by which the rows of one screen are estimated.
const MIN_HEADER_HEIGHT = 170;
const MIN_ROW_HEIGHTS = { order: 86, heading: 38 };

const getRowKey = (row: ListRow) => row.id;
const getRowType = (row: ListRow) => ('number' in row ? 'order' : 'heading');

function insertDateHeadings(orders: Order[], today: SeoulDate): ListRow[] {
  const rows: ListRow[] = [];
  let previousDate: SeoulDate | undefined;
  for (const order of orders) {
    const date = getSeoulDate(order.pickupAt);
    if (date !== previousDate) {
      const isFirstPastDate = date < today && previousDate !== undefined && previousDate >= today;
      rows.push({ id: date, isFirstPastDate });
      previousDate = date;
    }
    rows.push(order);
  }
  return rows;
}

function takeVisibleRows(rows: ListRow[], windowHeight: number): ListRow[] {
  let rowCount = 0;
  for (let top = MIN_HEADER_HEIGHT; top < windowHeight && rowCount < rows.length; rowCount++) {
    top += MIN_ROW_HEIGHTS[getRowType(rows[rowCount])];
  }
  return rows.slice(0, rowCount);
}

function OlderOrdersFooter({ state, retry }: OrderSearch['olderOrders']) {
  const { t } = useTranslation(['orders', 'common']);
  return (
    <View style={styles.footer}>
      {state === 'loading' && (
        <ActivityIndicator aria-label={t('common:loading')} color={palette.accent} />
      )}
      {state === 'offline' && (
        <Banner isInset icon="cloud-offline-outline" message={t('list.olderOffline')} />
      )}
      {state === 'failed' && (
        <Banner
          isInset
          tone="warning"
          message={t('list.olderFailed')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
    </View>
  );
}

interface OrderResultsProps {
  search: OrderSearch;
  selectedId?: string;
  onSelect(orderId: string): void;
  header?: ReactElement;
  emptyState: ReactElement;
  /** Renders a control at the bottom of each order's card. */
  renderAction?(order: Order): ReactNode;
}

/** A virtualized list of orders under date headings. */
export function OrderResults({
  search: { filters, isSettled, orders, olderOrders },
  selectedId,
  onSelect,
  header,
  emptyState,
  renderAction,
}: OrderResultsProps) {
  const today = useToday();
  const { hasSidebar } = useLayout();
  const insets = useSafeAreaInsets();
  const hasFirstSync = useAppSelector(selectHasFirstSync);
  const refreshProps = usePullToRefresh();
  const { height } = useWindowDimensions();
  const allRows = useMemo(() => insertDateHeadings(orders, today), [orders, today]);
  // FlashList would render its off-screen rows again on every keystroke.
  const rows = isSettled ? allRows : takeVisibleRows(allRows, height);
  const listRef = useRef<FlashListRef<ListRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const renderEmptyList = () => {
    if (olderOrders.state === 'failed') {
      return <ErrorState error={olderOrders.error} onRetry={olderOrders.retry} />;
    }
    return !hasFirstSync || olderOrders.state === 'loading' ? <Skeleton /> : emptyState;
  };
  const hasFooter = rows.length > 0 || olderOrders.state === 'offline';

  const renderRow = useCallback(
    ({ item: row }: { item: ListRow }) => (
      <View style={styles.row}>
        {'number' in row ? (
          <OrderCard
            order={row}
            showsNumber
            isSelected={row.id === selectedId}
            isWide={hasSidebar}
            onPress={onSelect}
            renderAction={renderAction}
          />
        ) : (
          <DateHeading date={row.id} today={today} isFirstPastDate={row.isFirstPastDate} />
        )}
      </View>
    ),
    [selectedId, hasSidebar, onSelect, renderAction, today],
  );

  return (
    <FlashList
      CellRendererComponent={FlashListCell}
      ref={listRef}
      data={rows}
      // It would hide a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      onEndReached={olderOrders.loadMore}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl tintColor={palette.accent} colors={[palette.accent]} {...refreshProps} />
      }
      contentContainerStyle={[
        rows.length === 0 && styles.emptyList,
        { paddingBottom: insets.bottom },
      ]}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={hasFooter ? <OlderOrdersFooter {...olderOrders} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 5 },
  emptyList: { flexGrow: 1 },
  footer: { padding: spacing.lg },
});
