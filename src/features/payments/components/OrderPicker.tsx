import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DepositReviewItem, Order } from '../../../api/generated';
import { Sheet } from '../../../components/dialog/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { useSheetResult } from '../../../hooks/useSheetResult';
import { selectCustomers, selectOrders, useAppSelector, useToday } from '../../../store';
import { filterOrders, sortOrders } from '../../orders/orderFilters';
import { DepositHeading } from './DepositHeading';
import { OrderChoice } from './OrderChoice';

const MAX_RESULT_COUNT = 20;

function OrderSearch({ onPick }: { onPick(order: Order): void }) {
  const { t } = useTranslation(['payments', 'orders']);
  const [query, setQuery] = useState('');
  const filters = { q: query, unpaid: !query };
  const matches = filterOrders(
    useAppSelector(selectOrders),
    filters,
    useAppSelector(selectCustomers),
  );
  const orders = sortOrders(matches, useToday()).slice(0, MAX_RESULT_COUNT);

  return (
    <>
      <SearchField
        isOutlined
        placeholder={t('orders:list.search')}
        value={query}
        onChangeText={setQuery}
      />
      {orders.map(order => (
        <OrderChoice key={order.id} order={order} onPress={() => onPick(order)} />
      ))}
      {orders.length === 0 && (
        <EmptyState icon="search-outline" title={t('orders:list.noResultsTitle')} />
      )}
    </>
  );
}

interface OrderPickerProps {
  isVisible: boolean;
  deposit: DepositReviewItem;
  onPick(order: Order): void;
  onClose(): void;
}

/** Lists the unpaid orders, or any order that a search finds. */
export function OrderPicker({ isVisible, deposit, onPick, onClose }: OrderPickerProps) {
  const { t } = useTranslation('payments');
  const { closeWithResult, onHidden } = useSheetResult(onClose, onPick);
  return (
    <Sheet isVisible={isVisible} title={t('match.pickTitle')} onClose={onClose} onHidden={onHidden}>
      <DepositHeading deposit={deposit} />
      <OrderSearch onPick={closeWithResult} />
    </Sheet>
  );
}
