import { useTranslation } from 'react-i18next';

import type { Order } from '../../../api/generated';
import { Button, type ButtonProps } from '../../../components/Button';
import { showToast } from '../../../components/Toast';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import {
  changeOrderStatus,
  selectRequestedCount,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

/** Confirms a request without opening it. */
export function ConfirmButton({ order, style }: { order: Order; style?: ButtonProps['style'] }) {
  const { t } = useTranslation('dashboard');
  const dispatch = useAppDispatch();
  // When the count changes, another request's button may move under the finger.
  const isGuarded = useDoubleTapGuard(`${order.id}/${useAppSelector(selectRequestedCount)}`);
  const name = order.customerName;

  const confirmOrder = () => {
    dispatch(changeOrderStatus(order.id, 'confirmed'));
    showToast({ message: t('requests.confirmed', { name }) });
  };

  return (
    <Button
      isCompact
      variant="tinted"
      label={t('requests.confirm')}
      aria-label={t('requests.confirmFor', { name })}
      disabled={isGuarded}
      onPress={confirmOrder}
      style={style}
    />
  );
}
