import { useTranslation } from 'react-i18next';

import type { Order } from '../../../api/generated';
import { useActionMenu } from '../../../components/dialog/useActionMenu';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { formatWon } from '../../../domain/money';
import type { OrderStatus } from '../../../domain/orderStatus';
import { useLanguage } from '../../../i18n';
import { changeOrderPaid, changeOrderStatus, useAppDispatch } from '../../../store';

/** Returns a function that changes the status, after a question when that cannot be undone. */
export function useStatusChange(order: Order) {
  const { t } = useTranslation('orderDetail');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showActionMenu = useActionMenu();
  const queueStatus = (status: OrderStatus) => dispatch(changeOrderStatus(order.id, status));

  const askAboutPayment = () =>
    showActionMenu({
      title: t('ask.unpaidPickup.title', { amount: formatWon(order.balanceDue, language) }),
      actions: [
        {
          label: t('ask.unpaidPickup.withPayment'),
          icon: 'card-outline',
          onPress: () => {
            dispatch(changeOrderPaid(order.id, true));
            queueStatus('pickedUp');
          },
        },
        {
          label: t('ask.unpaidPickup.withoutPayment'),
          icon: 'bag-check-outline',
          onPress: () => queueStatus('pickedUp'),
        },
      ],
    });

  const confirmTerminalStatus = (status: 'pickedUp' | 'noShow' | 'cancelled') => {
    const refundNotice = t('ask.refundNotice', { amount: formatWon(order.amountPaid, language) });
    const message = t(`ask.${status}.message`);
    return confirm({
      title: t(`ask.${status}.title`, { name: order.customerName }),
      message:
        status === 'cancelled' && order.amountPaid > 0 ? `${refundNotice} ${message}` : message,
      confirmLabel: t(`actions.${status}`),
      cancelLabel: t('ask.keep'),
      isDestructive: status !== 'pickedUp',
    });
  };

  return async (status: Exclude<OrderStatus, 'requested' | 'rejected'>) => {
    if (status === 'pickedUp' && order.balanceDue > 0) {
      askAboutPayment();
    } else if (
      status === 'confirmed' ||
      status === 'ready' ||
      (await confirmTerminalStatus(status))
    ) {
      queueStatus(status);
    }
  };
}
