import { SplitView } from '../../../navigation/SplitView';
import { OrderList } from '../components/list/OrderList';
import { OrderDetailPane, OrderDetailPlaceholder } from '../components/OrderDetailPane';

export function OrderListScreen() {
  return (
    <SplitView
      widePane="list"
      list={<OrderList />}
      renderDetail={orderId => <OrderDetailPane orderId={orderId} />}
      placeholder={<OrderDetailPlaceholder />}
    />
  );
}
