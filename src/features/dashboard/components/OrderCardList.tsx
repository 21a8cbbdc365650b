import type { ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import type { Order } from '../../../api/generated';
import { OrderCard } from '../../../components/order/OrderCard';
import { useSelection } from '../../../navigation/useSelection';
import { usePullToRefresh } from '../../../store';
import { palette, spacing } from '../../../theme';
import { HandoverButton } from './HandoverButton';

interface OrderCardListProps {
  /** An element is rendered as it is, such as a heading between two groups of orders. */
  rows: (Order | ReactElement)[];
  isWide: boolean;
  showDate?: boolean;
  header?: ReactElement;
  empty?: ReactElement;
}

const isOrder = (row: Order | ReactElement): row is Order => 'id' in row;
const renderAction = (order: Order) => order.status === 'ready' && <HandoverButton order={order} />;

export function OrderCardList({ rows, isWide, showDate, header, empty }: OrderCardListProps) {
  const { selectedId, select } = useSelection();
  const refreshProps = usePullToRefresh();

  return (
    <FlatList
      data={rows}
      keyExtractor={row => (isOrder(row) ? row.id : String(row.key))}
      renderItem={({ item: row }) =>
        isOrder(row) ? (
          <OrderCard
            order={row}
            isSelected={row.id === selectedId}
            isWide={isWide}
            showDate={showDate}
            onPress={select}
            renderAction={renderAction}
          />
        ) : (
          row
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      refreshControl={
        <RefreshControl {...refreshProps} tintColor={palette.accent} colors={[palette.accent]} />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, padding: spacing.lg },
});
