import { useTranslation } from 'react-i18next';

import { useDeleteOrderMutation, type Order } from '../../../api/generated';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { showErrorToast, showToast } from '../../../components/Toast';
import { canDeleteOrder } from '../../../domain/orderStatus';
import { useSelection } from '../../../navigation/useSelection';

/** Returns a function that deletes `order` after a confirmation. */
export function useDeleteOrder(order: Order) {
  const { t } = useTranslation(['orderDetail', 'common']);
  const confirm = useConfirm();
  const { replaceSelection } = useSelection();
  const [deleteOrder] = useDeleteOrderMutation();

  return async () => {
    if (!canDeleteOrder(order)) {
      showToast({ message: t('refundBeforeDelete'), tone: 'warning' });
      return;
    }
    const isConfirmed = await confirm({
      title: t('ask.delete.title', { number: order.number }),
      message: t('ask.delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await deleteOrder({ orderId: order.id });
    if (error) {
      showErrorToast(error);
    } else {
      replaceSelection(undefined);
      showToast({ message: t('deleted') });
    }
  };
}
