import { SplitView } from '../../../navigation/SplitView';
import { OrderListPane } from '../components/list/OrderListPane';
import { OrderDetailPane, OrderDetailPlaceholder } from '../components/OrderDetailPane';

export function OrderListScreen() {
  return (
    <SplitView
      widePane="list"
      list={<OrderListPane />}
      renderDetail={orderId => <OrderDetailPane orderId={orderId} />}
      placeholder={<OrderDetailPlaceholder />}
    />
  );
}
