/** The store against the real server, without a browser. */
import { setTimeout } from 'node:timers/promises';

import fc from 'fast-check';

import type { Order } from '../src/api/generated';
import { listNextStatuses } from '../src/domain/orderStatus';
import { selectOrderById, selectOrders } from '../src/store/cache/orderSelectors';
import { selectOrderAlerts, selectPendingEntries } from '../src/store/outbox/outboxSelectors';
import { changeOrderPaid, changeOrderStatus } from '../src/store/outbox/outboxThunks';
import { selectSessionStatus } from '../src/store/session/sessionSelectors';
import { signIn } from '../src/store/session/sessionThunks';
import { syncNow } from '../src/store/sync/fetchChanges';
import { selectSyncStatus } from '../src/store/sync/syncSelectors';
import { Device } from './support/device';
import { createCake, createPublicOrder } from './support/orders';
import { createOwner, PASSWORD, type Owner } from './support/owner';
import { test as baseTest, expect } from './support/test';

const SEED = 20270110;
const RUN_COUNT = 12;

async function waitUntilSynced(device: Device): Promise<void> {
  const getStatus = () => selectSyncStatus(device.store.getState());
  await expect.poll(getStatus, { intervals: [20] }).toBe('upToDate');
}

async function listEventTypes(owner: Owner, orderId: string): Promise<string[]> {
  const { items } = await owner.send('GET', `/orders/${orderId}/history`);
  return items.map(event => event.type).filter(type => type !== 'created' && type !== 'edited');
}

const test = baseTest.extend<{ orderId: string; device: Device }>({
  orderId: async ({ owner }, provide) =>
    provide((await createPublicOrder(owner, await createCake(owner))).id),

  device: async ({ serverUrl, owner, orderId: _orderId }, provide) => {
    const device = await new Device(serverUrl, owner.sessionToken).start();
    await waitUntilSynced(device);
    await provide(device);
    await device.stop();
  },
});

test('a command whose response was lost is applied once', async ({ device, owner, orderId }) => {
  device.loseNextResponse();

  device.store.dispatch(changeOrderStatus(orderId, 'confirmed'));
  await waitUntilSynced(device);

  expect(await listEventTypes(owner, orderId)).toEqual(['statusChanged']);
  expect(selectOrderAlerts(device.store.getState())).toEqual([]);
});

test('a command in flight when the app is killed is applied once', async ({
  device,
  owner,
  orderId,
}) => {
  device.store.dispatch(changeOrderStatus(orderId, 'confirmed'));

  await device.restart();
  await waitUntilSynced(device);

  expect(await listEventTypes(owner, orderId)).toEqual(['statusChanged']);
  expect(selectOrderAlerts(device.store.getState())).toEqual([]);
});

test("a device's own queued commands are not conflicts", async ({ device, owner, orderId }) => {
  device.setOnline(false);
  device.store.dispatch(changeOrderStatus(orderId, 'confirmed'));
  device.store.dispatch(changeOrderStatus(orderId, 'ready'));
  device.store.dispatch(changeOrderPaid(orderId, true));

  device.setOnline(true);
  await waitUntilSynced(device);

  expect(await owner.send('GET', `/orders/${orderId}`)).toMatchObject({
    status: 'ready',
    paid: true,
  });
  expect(selectOrderAlerts(device.store.getState())).toEqual([]);
});

test('commands queued under a revoked token are sent after signing in again', async ({
  device,
  owner,
  orderId,
  request,
}) => {
  device.setOnline(false);
  device.store.dispatch(changeOrderPaid(orderId, true));
  await owner.send('POST', '/auth/logout');
  device.setOnline(true);
  await expect.poll(() => selectSessionStatus(device.store.getState())).toBe('signedOut');

  const data = { email: owner.email, password: PASSWORD };
  const { sessionToken } = await (await request.post('/auth/login', { data })).json();
  await device.store.dispatch(signIn(sessionToken));
  await waitUntilSynced(device);

  expect(selectOrderById(device.store.getState(), orderId)).toMatchObject({ paid: true });
});

test('deleting the account signs out a connected device', async ({ device, owner }) => {
  await owner.send('DELETE', '/account');

  await expect.poll(() => device.store.getState().session.endReason).toBe('accountDeleted');
});

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['changeStatus', 'changeStatus', 'togglePaid', 'togglePaid', 'togglePaid'],
    ...['goOffline', 'goOnline', 'goOnline', 'restart', 'loseResponse', 'wait'],
    ...['createOrder', 'editOrder', 'deleteOrders'],
  ),
  deviceIndex: fc.nat(1),
  orderIndex: fc.nat(2),
  statusIndex: fc.nat(3),
});

const sortByNumber = (orders: Order[]) =>
  [...orders].sort((first, second) => first.number - second.number);
const listServerOrders = async (owner: Owner) =>
  sortByNumber((await owner.send('GET', '/orders')).items);

async function runStep({ action, orderIndex, statusIndex }, device: Device, owner: Owner, cake) {
  const orders = sortByNumber(selectOrders(device.store.getState()));
  const order = orders[orderIndex % orders.length];
  const statuses = order ? listNextStatuses(order, Date.now()) : [];
  const actions = {
    changeStatus: () =>
      statuses.length > 0 &&
      device.store.dispatch(
        changeOrderStatus(order.id, statuses[statusIndex % statuses.length], { reason: 'Full' }),
      ),
    togglePaid: () => order && device.store.dispatch(changeOrderPaid(order.id, !order.paid)),
    goOffline: () => device.setOnline(false),
    goOnline: () => device.setOnline(true),
    restart: () => device.restart(),
    loseResponse: () => device.loseNextResponse(),
    wait: () => setTimeout(30),
    createOrder: () => createPublicOrder(owner, cake),
    editOrder: async () => {
      const [{ id, note }] = await listServerOrders(owner);
      await owner.send('PATCH', `/orders/${id}`, { note: `${note}.` });
    },
    // Keeps the first order for editOrder. A device's command may make the server refuse.
    deleteOrders: async () => {
      for (const { id } of (await listServerOrders(owner)).slice(1)) {
        await owner.send('DELETE', `/orders/${id}`).catch(() => {});
      }
    },
  };
  await actions[action]();
}

test('two devices converge, and every command is applied at most once', async ({
  request,
  serverUrl,
}) => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 25, maxLength: 40 });

  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const owner = await createOwner(request);
    const cake = await createCake(owner);
    await Promise.all([0, 1, 2].map(() => createPublicOrder(owner, cake)));
    const devices = [0, 1].map(() => new Device(serverUrl, owner.sessionToken));
    const queuedKeys = new Set<string>();

    try {
      await Promise.all(devices.map(device => device.start().then(waitUntilSynced)));
      for (const step of steps) {
        const device = devices[step.deviceIndex];
        await runStep(step, device, owner, cake);
        selectPendingEntries(device.store.getState()).forEach(entry => queuedKeys.add(entry.id));
      }
      devices.forEach(device => device.setOnline(true));
      await Promise.all(devices.map(waitUntilSynced));
      await Promise.all(devices.map(device => device.store.dispatch(syncNow())));

      const serverOrders = await listServerOrders(owner);
      for (const device of devices) {
        expect(sortByNumber(selectOrders(device.store.getState()))).toMatchObject(serverOrders);
        // A second application would return a higher revision.
        expect([...device.revisionsByKey.values()].filter(({ size }) => size > 1)).toEqual([]);
      }
      expect(new Set(devices.flatMap(device => [...device.respondedKeys]))).toEqual(queuedKeys);
    } finally {
      await Promise.all(devices.map(device => device.stop()));
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
