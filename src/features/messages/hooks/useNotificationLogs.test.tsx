import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildOrder } from '../../../testing/builders';
import { createTestDevice } from '../../../testing/createTestDevice';
import { buildNotificationLog } from '../../../testing/messageBuilders';
import { useOrderMessages } from './useNotificationLogs';

jest.useFakeTimers({ now: Date.parse('2027-01-11T10:00:00+09:00') });

async function readMessages(device, orderId) {
  const { result, unmount } = renderHook(() => useOrderMessages(orderId), {
    wrapper: ({ children }) => <Provider store={device.store}>{children}</Provider>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  unmount();
  return result.current.logs;
}

test("an order's last fetched messages are readable after a restart without a network", async () => {
  const order = buildOrder();
  const log = buildNotificationLog({ orderId: order.id });
  const device = createTestDevice();
  device.server.respond('GET /notification-logs', { items: [log], nextCursor: null });
  await device.signIn({ orders: [order] });
  await readMessages(device, order.id);

  await device.setOnline(false);
  await device.restart();

  expect(await readMessages(device, order.id)).toEqual([log]);
});
