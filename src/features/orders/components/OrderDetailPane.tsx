import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toApiError } from '../../../api/errors';
import { useGetOrderQuery, type Order } from '../../../api/generated';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { Skeleton } from '../../../components/Skeleton';
import { selectOrderById, useAppSelector } from '../../../store';
import { palette, spacing } from '../../../theme';
import { OrderMessages } from '../../messages/components/OrderMessages';
import { useOrderMenu } from '../hooks/useOrderMenu';
import { CustomerHeader } from './detail/CustomerHeader';
import { OrderActionBar } from './detail/OrderActionBar';
import { OrderAnswers } from './detail/OrderAnswers';
import { OrderDialogs, type OrderDialogName } from './detail/OrderDialogs';
import { OrderHistory } from './detail/OrderHistory';
import { OrderLines } from './detail/OrderLines';
import { OrderWarnings } from './detail/OrderWarnings';
import { PaymentSummary } from './detail/PaymentSummary';
import { PickupRow } from './detail/PickupRow';
import { StatusTimeline } from './detail/StatusTimeline';

export function OrderDetailPlaceholder() {
  const { t } = useTranslation('orderDetail');
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('placeholder.title')}
      message={t('placeholder.message')}
    />
  );
}

/** Shows a cached order immediately, and fetches one that is older than the cache. */
export function OrderDetailPane({ orderId }: { orderId: string }) {
  const order = useAppSelector(state => selectOrderById(state, orderId));
  return order ? <OrderDetail order={order} /> : <UncachedOrder orderId={orderId} />;
}

function UncachedOrder({ orderId }: { orderId: string }) {
  const { t } = useTranslation('orderDetail');
  const { error, isFetching, refetch } = useGetOrderQuery({ orderId });

  const renderContent = () => {
    if (!error || isFetching) {
      return <Skeleton />;
    }
    return toApiError(error).status === 404 ? (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t('missing.title')}
        message={t('missing.message')}
      />
    ) : (
      <ErrorState error={error} onRetry={refetch} />
    );
  };

  return (
    <>
      <PaneHeader isHiddenInSplit title="" />
      {renderContent()}
    </>
  );
}

function OrderDetail({ order }: { order: Order }) {
  const { t } = useTranslation('orderDetail');
  const [dialog, setDialog] = useState<OrderDialogName | null>(null);
  const showMenu = useOrderMenu(order, setDialog);
  const title = t('title', { number: order.number });

  return (
    <View role="region" aria-label={title} style={styles.pane}>
      <PaneHeader isHiddenInSplit title={title} />
      <ScrollPane contentContainerStyle={styles.content}>
        <CustomerHeader order={order} onShowMenu={showMenu} />
        <StatusTimeline order={order} />
        <OrderWarnings order={order} />
        <PickupRow order={order} />
        <OrderLines order={order} />
        <Divider />
        <PaymentSummary order={order} onOpenDialog={setDialog} />
        <OrderAnswers order={order} />
        <Divider />
        <OrderMessages order={order} />
        <Divider />
        <OrderHistory order={order} />
      </ScrollPane>
      <OrderActionBar order={order} onReject={() => setDialog('reject')} />
      <OrderDialogs order={order} dialog={dialog} onClose={() => setDialog(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: palette.card },
  content: { padding: spacing.xl },
});
