import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { PaneHeader } from '../../../components/PaneHeader';
import { Column } from '../../../components/Stack';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectOrderById, useAppSelector } from '../../../store';
import { OrderEditor } from '../components/editor/OrderEditor';

export function OrderEditorScreen({ route, navigation }: RootScreenProps<'OrderEditor'>) {
  const { t } = useTranslation(['orders', 'common']);
  const { orderId, prefill = {} } = route.params ?? {};
  const cachedOrder = useAppSelector(state => selectOrderById(state, orderId ?? ''));
  // A full resync empties the cache for a moment, which must not unmount the draft.
  const [openedOrder] = useState(cachedOrder);
  const order = cachedOrder ?? openedOrder;
  const goBack = () => navigation.goBack();

  return (
    <Column fill>
      <PaneHeader
        title={order ? t('editor.editTitle', { number: order.number }) : t('newOrder')}
        onBack={goBack}
      />
      {orderId && !order ? (
        <EmptyState
          icon="receipt-outline"
          title={t('editor.deletedOrder')}
          action={{ label: t('common:close'), onPress: goBack }}
        />
      ) : (
        <OrderEditor key={orderId} order={order} prefill={prefill} />
      )}
    </Column>
  );
}
