import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type Order } from '../../../api/generated';
import { useActionMenu } from '../../../components/dialog/useActionMenu';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { isActiveStatus, isEditableStatus, listNextStatuses } from '../../../domain/orderStatus';
import { useCopyText } from '../../../hooks/useCopyText';
import { changeOrderPaid, changeOrderStatus, useAppDispatch, useNow } from '../../../store';
import type { OrderDialogName } from '../components/detail/OrderDialogs';
import { useDeleteOrder } from './useDeleteOrder';
import { useStatusChange } from './useStatusChange';

/** Returns a function that shows the order's secondary actions. */
export function useOrderMenu(order: Order, openDialog: (name: OrderDialogName) => void) {
  const { t } = useTranslation('orderDetail');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showActionMenu = useActionMenu();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const changeStatus = useStatusChange(order);
  const deleteOrder = useDeleteOrder(order);
  const nextStatuses = listNextStatuses(order, useNow());

  const markUnpaid = async () => {
    const isConfirmed = await confirm({
      title: t('ask.markUnpaid.title'),
      message: t('ask.markUnpaid.message'),
      confirmLabel: t('actions.markUnpaid'),
      cancelLabel: t('ask.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(changeOrderPaid(order.id, false));
    }
  };

  return () =>
    showActionMenu({
      title: t('title', { number: order.number }),
      actions: [
        isEditableStatus(order.status) && {
          label: t('actions.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('OrderEditor', { orderId: order.id }),
        },
        nextStatuses.includes('ready') && {
          label: t('actions.readyWithoutMessage'),
          icon: 'notifications-off-outline',
          onPress: () => dispatch(changeOrderStatus(order.id, 'ready', { sendMessage: false })),
        },
        order.balanceDue > 0 && {
          label: t('actions.recordPayment'),
          icon: 'cash-outline',
          onPress: () => openDialog('payment'),
        },
        order.amountPaid > 0 && {
          label: t('actions.recordRefund'),
          icon: 'return-down-back-outline',
          onPress: () => openDialog('refund'),
        },
        order.paid && {
          label: t('actions.markUnpaid'),
          icon: 'arrow-undo-outline',
          onPress: markUnpaid,
        },
        {
          label: t(order.note ? 'actions.editNote' : 'actions.addNote'),
          icon: 'create-outline',
          onPress: () => openDialog('note'),
        },
        {
          label: t('actions.copyLink'),
          icon: 'link-outline',
          onPress: () => copyText(order.orderLink),
        },
        nextStatuses.includes('cancelled') && {
          label: t('actions.cancelled'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: () => changeStatus('cancelled'),
        },
        !isActiveStatus(order.status) && {
          label: t('actions.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteOrder,
        },
      ],
    });
}
