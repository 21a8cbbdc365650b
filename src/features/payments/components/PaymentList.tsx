import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { useSelection } from '../../../navigation/useSelection';
import { OrderResults } from '../../orders/components/list/OrderResults';
import { useOrderSearch } from '../../orders/hooks/useOrderSearch';
import type { OrderFilters } from '../../orders/orderFilters';
import { CashReceiptRow } from './CashReceiptRow';
import { OverdueBanner } from './OverdueBanner';

export type PaymentListName = 'unpaid' | 'refundDue' | 'cashReceiptDue';

interface ListDefinition {
  filters: OrderFilters;
  RowFooter?: ComponentType<{ order: Order }>;
}

export const PAYMENT_LISTS: Record<PaymentListName, ListDefinition> = {
  unpaid: { filters: { unpaid: true }, RowFooter: OverdueBanner },
  refundDue: { filters: { refundDue: true } },
  cashReceiptDue: { filters: { cashReceiptDue: true }, RowFooter: CashReceiptRow },
};

export function PaymentList({ name }: { name: PaymentListName }) {
  const { t } = useTranslation('payments');
  const { selectedId, select } = useSelection();
  const { filters, RowFooter } = PAYMENT_LISTS[name];

  return (
    <OrderResults
      search={useOrderSearch(filters)}
      selectedId={selectedId}
      onSelect={select}
      RowFooter={RowFooter}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t(`empty.${name}.title`)}
          message={t(`empty.${name}.message`)}
        />
      }
    />
  );
}
