import { selectHasFirstSync, selectOrders, selectSyncStatus, signIn } from '..';
import { buildChanges, buildOrder, buildToken } from '../../testing/builders';
import { createTestDevice } from '../../testing/createTestDevice';
import { NO_RESPONSE } from '../../testing/fakeServer';

jest.useFakeTimers();

let device;

const countFetches = () => device.server.listRequests('GET /changes').length;

beforeEach(() => {
  jest.clearAllTimers();
  device = createTestDevice();
});

test('the first sync follows the cursor through every page', async () => {
  device.server.respond('GET /changes', ({ params }) =>
    params.cursor === 'last'
      ? buildChanges({ cursor: 'last' })
      : buildChanges({
          orders: [buildOrder()],
          cursor: params.cursor ? 'last' : 'second',
          hasMore: true,
        }),
  );

  await device.dispatch(signIn(buildToken()));

  expect(device.select(selectOrders)).toHaveLength(2);
  expect(device.select(selectHasFirstSync)).toBe(true);
});

test('a restarted app continues from its stored cursor', async () => {
  await device.signIn({ cursor: 'stored' });
  const fetchCount = countFetches();

  await device.restart();

  expect(device.server.listRequests('GET /changes')[fetchCount].params.cursor).toBe('stored');
});

test.each([
  [5, 0],
  [6, 1],
])('at revision 5, shop:changed for revision %i makes %i fetches', async (revision, expected) => {
  await device.signIn({ revision: 5 });
  const fetchCount = countFetches();

  device.socket.receive('shop:changed', { revision });
  await jest.advanceTimersByTimeAsync(0);

  expect(countFetches() - fetchCount).toBe(expected);
});

test('an unreachable server shows as offline although the device has a network', async () => {
  await device.signIn();
  device.server.respond('GET /changes', NO_RESPONSE);

  device.socket.disconnect();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.select(selectSyncStatus)).toBe('offline');
});

test('retries back off during an outage', async () => {
  await device.signIn();
  device.server.respond('GET /changes', NO_RESPONSE);
  device.socket.disconnect();

  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(countFetches()).toBeLessThan(50);
});

test('the device reconnects and catches up after an outage', async () => {
  await device.signIn();
  device.server.respond('GET /changes', NO_RESPONSE);
  device.socket.disconnect();
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  device.server.respond('GET /changes', buildChanges({ orders: [buildOrder()] }));

  await jest.advanceTimersByTimeAsync(30_000);

  expect(device.select(selectOrders)).toHaveLength(1);
  expect(device.socket.connected).toBe(true);
});

test('a slow handshake is not started a second time', async () => {
  const connect = jest.spyOn(device.socket, 'connect').mockImplementation(() => {});
  await device.signIn();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(connect).toHaveBeenCalledTimes(1);
});

test('a failed handshake is repeated', async () => {
  jest.spyOn(device.socket, 'connect').mockImplementationOnce(() => {});
  await device.signIn();

  device.socket.receive('connect_error', new Error('timeout'));
  await jest.advanceTimersByTimeAsync(30_000);

  expect(device.socket.connected).toBe(true);
});
