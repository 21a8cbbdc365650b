import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCreateOrderMutation, useUpdateOrderMutation, type Order } from '../../../api/generated';
import { showToast } from '../../../components/Toast';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { useLanguage } from '../../../i18n';
import { openOrder } from '../../../navigation/openSection';
import type { OrderPrefill } from '../../../navigation/routes';
import { changeOrderStatus, useAppDispatch } from '../../../store';
import type { OrderValues } from '../orderValues';
import { buildNewOrder, buildOrderChanges } from '../orderRequests';
import { useOverrideLimits } from './useOverrideLimits';

/** Returns the editor's submit handler, which closes the editor once the order is saved. */
export function useSaveOrder(prefill: OrderPrefill) {
  const { t } = useTranslation(['orders', 'common']);
  const language = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sendWithOverrides = useOverrideLimits();
  const [createOrder] = useCreateOrderMutation();
  const [updateOrder] = useUpdateOrderMutation();

  const saveNewOrder = async (values: OrderValues) => {
    const order = await sendWithOverrides(buildNewOrder(values, prefill), newOrder =>
      createOrder({ newOrder }).unwrap(),
    );
    if (!order) {
      return false;
    }
    if (values.isConfirmed) {
      dispatch(changeOrderStatus(order.id, 'confirmed', { sendMessage: values.sendMessage }));
    }
    showToast({
      message: t('editor.created', { number: order.number }),
      description: `${order.customerName} · ${formatSeoulDateTime(order.pickupAt, language)}`,
      onPress: () => openOrder(order.id),
    });
    return true;
  };

  const saveChanges = async (values: OrderValues, storedOrder: Order) => {
    const order = await sendWithOverrides(buildOrderChanges(values, storedOrder), orderChanges =>
      updateOrder({ orderId: storedOrder.id, orderChanges }).unwrap(),
    );
    if (order) {
      showToast({ message: t('common:saved') });
    }
    return order !== null;
  };

  return async (values: OrderValues) => {
    const { storedOrder } = values;
    const isSaved = await (storedOrder ? saveChanges(values, storedOrder) : saveNewOrder(values));
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
    return isSaved;
  };
}
