import {
  changeOrderPaid,
  selectIsStorageFailing,
  selectOrders,
  selectPendingCount,
  selectSessionStatus,
} from '..';
import { buildOrder } from '../../testing/builders';
import { createTestDevice } from '../../testing/createTestDevice';

jest.useFakeTimers({ now: Date.parse('2027-01-11T10:00:00+09:00') });

const order = buildOrder();

let device;
let storage;

beforeEach(() => {
  jest.clearAllTimers();
  device = createTestDevice();
  storage = device.services.storage;
});

async function restartOffline() {
  await device.setOnline(false);
  await device.restart();
}

async function findKey(text) {
  return (await storage.getAllKeys()).find(key => key.includes(text));
}

async function getLargestValueSize() {
  const values = Object.values(await storage.getMany(await storage.getAllKeys()));
  return Math.max(...values.map(value => Buffer.byteLength(value)));
}

test('the app opens from its cache without a network', async () => {
  await device.signIn({ orders: [order] });

  await restartOffline();

  expect(device.select(selectSessionStatus)).toBe('signedIn');
  expect(device.select(selectOrders)).toEqual([order]);
});

test.each([
  ['truncated JSON', text => text.slice(0, 20)],
  ['another version', text => text.replace('"version":1', '"version":0')],
  ['an invalid record', text => text.replace('"requested"', '"unknown"')],
])('a cached value with %s discards the cache and keeps the outbox', async (_case, corrupt) => {
  await device.signIn({ orders: [order] });
  await device.dispatch(changeOrderPaid(order.id, true));
  const key = await findKey('/orders/');
  await storage.setItem(key, corrupt(await storage.getItem(key)));

  await restartOffline();

  expect(await findKey('/cache/')).toBeUndefined();
  expect(device.select(selectPendingCount)).toBe(1);
});

test('a cache without the optional values is restored', async () => {
  await device.signIn({ orders: [order] });
  await storage.removeItem(await findKey('/pickupDays'));

  await restartOffline();

  expect(device.select(selectOrders)).toEqual([order]);
});

test('no stored value exceeds 200 kB with 5,000 orders', async () => {
  const orders = Array.from({ length: 5000 }, () => buildOrder({ note: '가'.repeat(500) }));

  await device.signIn({ orders });

  expect(await getLargestValueSize()).toBeLessThan(200_000);
});

test('a value that Android could not read is not stored', async () => {
  await device.signIn({ orders: [buildOrder({ note: '가'.repeat(700_000) })] });

  expect(await getLargestValueSize()).toBeLessThan(2_000_000);
});

test('a change to one order writes one value', async () => {
  await device.signIn({ orders: [order, ...Array.from({ length: 100 }, () => buildOrder())] });
  const setMany = jest.spyOn(storage, 'setMany');

  device.socket.receive('order:updated', { ...order, revision: 2 });
  await jest.advanceTimersByTimeAsync(0);

  expect(setMany.mock.calls.flatMap(([values]) => Object.keys(values))).toHaveLength(1);
});

test('a failed write is reported', async () => {
  await device.signIn({ orders: [order] });
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk is full'));

  await device.dispatch(changeOrderPaid(order.id, true));

  expect(device.select(selectIsStorageFailing)).toBe(true);
});

test('a failed write is repeated', async () => {
  await device.signIn({ orders: [order] });
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk is full'));
  await device.dispatch(changeOrderPaid(order.id, true));

  await jest.advanceTimersByTimeAsync(1_000);

  expect(await findKey('/outbox/')).toBeDefined();
});

test('orders long past their pickup are evicted at launch', async () => {
  await device.signIn({ orders: [order, buildOrder({ pickupAt: '2026-11-01T14:00:00+09:00' })] });

  await restartOffline();

  expect(device.select(selectOrders)).toEqual([order]);
});
