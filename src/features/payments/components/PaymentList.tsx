import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { isPaymentOverdue } from '../../../domain/paymentState';
import { useSelection } from '../../../navigation/useSelection';
import { useNow } from '../../../store';
import { spacing } from '../../../theme';
import { OrderResults } from '../../orders/components/list/OrderResults';
import { useOrderSearch } from '../../orders/hooks/useOrderSearch';
import type { OrderFilters } from '../../orders/orderFilters';
import type { PaymentListName } from '../paymentLists';
import { CashReceiptRow } from './CashReceiptRow';
import { OverdueBanner } from './OverdueBanner';

function OverdueAction({ order }: { order: Order }) {
  return (
    isPaymentOverdue(order, useNow()) && (
      <View style={styles.action}>
        <OverdueBanner order={order} />
      </View>
    )
  );
}

interface ListDefinition {
  filters: OrderFilters;
  renderAction?(order: Order): ReactNode;
}

// The keys reset an action's state when FlashList recycles its row.
const PAYMENT_LISTS: Record<PaymentListName, ListDefinition> = {
  unpaid: {
    filters: { unpaid: true },
    renderAction: order => <OverdueAction key={order.id} order={order} />,
  },
  refundDue: { filters: { refundDue: true } },
  cashReceiptDue: {
    filters: { cashReceiptDue: true },
    renderAction: order => (
      <View key={order.id} style={styles.action}>
        <CashReceiptRow order={order} />
      </View>
    ),
  },
};

export function PaymentList({ name }: { name: PaymentListName }) {
  const { t } = useTranslation('payments');
  const { selectedId, select } = useSelection();
  const { filters, renderAction } = PAYMENT_LISTS[name];

  return (
    <OrderResults
      search={useOrderSearch(filters)}
      selectedId={selectedId}
      onSelect={select}
      renderAction={renderAction}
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

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
