import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import * as Animatable from 'react-native-animatable';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Order } from '../../../api/generated';
import { OrderCard } from '../../../components/order/OrderCard';
import { useSelection } from '../../../navigation/useSelection';
import { usePullToRefresh } from '../../../store';
import { palette, spacing } from '../../../theme';
import { ConfirmButton } from './ConfirmButton';
import { HandoverButton } from './HandoverButton';

const FADE_IN_MS = 300;

interface OrderCardListProps {
  /** An element is rendered as it is, such as a heading between two groups of orders. */
  rows: (Order | ReactElement)[];
  isWide: boolean;
  showsDate?: boolean;
  hasConfirmButtons?: boolean;
  header?: ReactElement;
  empty?: ReactElement;
}

// In screen heights. The default of 21 renders every card of a busy day after each day switch.
const WINDOW_SIZE = 3;
// Estimates in points, so that the first frame renders only the cards that fit below the headers.
const HEADERS_HEIGHT = 300;
const MIN_ROW_HEIGHT = 86;
const MIN_INITIAL_ROW_COUNT = 3;

const isOrder = (row: Order | ReactElement): row is Order => 'id' in row;

// A `gap` would belong to no cell, and FlatList renders every row when its window ends in one.
function RowSeparator() {
  return <View style={styles.rowSpacing} />;
}

export function OrderCardList({
  rows,
  isWide,
  showsDate,
  hasConfirmButtons,
  header,
  empty,
}: OrderCardListProps) {
  const { selectedId, select } = useSelection();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  const { height } = useWindowDimensions();
  const visibleRowCount = Math.ceil((height - HEADERS_HEIGHT) / MIN_ROW_HEIGHT);
  const [initialIds] = useState(() => new Set(rows.filter(isOrder).map(order => order.id)));

  const renderAction = useCallback(
    (order: Order) => {
      const style = isWide ? styles.inlineAction : styles.actionBelow;
      if (hasConfirmButtons) {
        return <ConfirmButton order={order} style={style} />;
      }
      return order.status === 'ready' && <HandoverButton order={order} style={style} />;
    },
    [isWide, hasConfirmButtons],
  );

  const renderOrder = (order: Order) => {
    const card = (
      <OrderCard
        order={order}
        isSelected={order.id === selectedId}
        isWide={isWide}
        showsDate={showsDate}
        onPress={select}
        renderAction={renderAction}
        isActionInline={isWide}
      />
    );
    // An order that arrives while the list is shown fades in.
    return initialIds.has(order.id) ? (
      card
    ) : (
      <Animatable.View animation="fadeIn" duration={FADE_IN_MS} useNativeDriver>
        {card}
      </Animatable.View>
    );
  };

  return (
    <FlatList
      data={rows}
      initialNumToRender={Math.max(visibleRowCount, MIN_INITIAL_ROW_COUNT)}
      windowSize={WINDOW_SIZE}
      keyExtractor={row => (isOrder(row) ? row.id : String(row.key))}
      renderItem={({ item: row }) => (isOrder(row) ? renderOrder(row) : row)}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.rowSpacing}
      ListEmptyComponent={empty}
      refreshControl={
        <RefreshControl {...refreshProps} tintColor={palette.accent} colors={[palette.accent]} />
      }
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  rowSpacing: { paddingBottom: 10 },
  inlineAction: { marginRight: spacing.md },
  actionBelow: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
