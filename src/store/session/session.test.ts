import {
  changeOrderPaid,
  selectOrders,
  selectPendingCount,
  selectSessionStatus,
  signIn,
  signOut,
} from '..';
import { api } from '../../api/generated';
import { buildOrder, buildShop, buildToken } from '../../testing/builders';
import { createTestDevice } from '../../testing/createTestDevice';
import { buildErrorResponse } from '../../testing/fakeServer';

jest.useFakeTimers();

const order = buildOrder();
const PAID_ROUTE = `POST /orders/${order.id}/paid`;

let device;

beforeEach(() => {
  jest.clearAllTimers();
  device = createTestDevice();
});

async function queueCommandThatGets401(code = 'unauthorized') {
  await device.signIn({ orders: [order] });
  device.server.respond(PAID_ROUTE, buildErrorResponse(401, code));
  await device.dispatch(changeOrderPaid(order.id, true));
}

test('a device without a token starts signed out', async () => {
  await device.restart();

  expect(device.select(selectSessionStatus)).toBe('signedOut');
});

test('a new account needs a shop', async () => {
  device.server.respond('GET /changes', buildErrorResponse(404, 'shop_required'));

  await device.dispatch(signIn(buildToken()));

  expect(device.select(selectSessionStatus)).toBe('needsShop');
});

test('creating the shop opens the socket', async () => {
  device.server.respond('GET /changes', buildErrorResponse(404, 'shop_required'));
  device.server.respond('POST /shop', buildShop());
  await device.dispatch(signIn(buildToken()));

  await device.dispatch(api.endpoints.createShop.initiate({ shopInput: {} }));

  expect(device.socket.connected).toBe(true);
});

test('a 401 signs out and removes the token', async () => {
  await queueCommandThatGets401();

  expect(device.select(selectSessionStatus)).toBe('signedOut');
  expect(await device.services.tokenStore.getToken()).toBeNull();
});

test('a command that got a 401 is sent after the same account signs in again', async () => {
  await queueCommandThatGets401();
  device.server.respond(PAID_ROUTE, { ...order, paid: true, revision: 2 });

  await device.signIn();

  expect(device.select(selectOrders)).toMatchObject([{ paid: true, revision: 2 }]);
});

test('another account sees neither the cache nor the outbox of an expired session', async () => {
  await queueCommandThatGets401();

  await device.signIn({}, 'other-account');

  expect(device.select(selectOrders)).toEqual([]);
  expect(device.select(selectPendingCount)).toBe(0);
});

test("a response to the previous account does not reach the next account's cache", async () => {
  let finishRequest;
  await device.signIn();
  device.server.respond('POST /orders', new Promise(resolve => (finishRequest = resolve)));
  await device.dispatch(api.endpoints.createOrder.initiate({}));
  await device.dispatch(signOut());
  await device.signIn({}, 'other-account');

  finishRequest(order);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.select(selectOrders)).toEqual([]);
});

test('an account_deleted response erases the cache and the outbox', async () => {
  await queueCommandThatGets401('account_deleted');

  expect(await device.services.storage.getAllKeys()).toEqual(['deviceId']);
});

test('signing out offline erases the cache and the outbox', async () => {
  await device.signIn({ orders: [order] });
  await device.setOnline(false);
  await device.dispatch(changeOrderPaid(order.id, true));

  await device.dispatch(signOut());

  expect(await device.services.storage.getAllKeys()).toEqual(['deviceId']);
});

test('signing out revokes the token and closes the socket', async () => {
  await device.signIn();

  await device.dispatch(signOut());

  expect(device.server.listRequests('POST /auth/logout')).toHaveLength(1);
  expect(device.socket.connected).toBe(false);
});

describe('after signing out offline', () => {
  let token;

  const listRevocations = () =>
    device.server.listRequests('POST /auth/logout').map(request => request.authorization);

  async function reconnect() {
    await device.setOnline(true);
    await jest.advanceTimersByTimeAsync(30_000);
  }

  beforeEach(async () => {
    device.server.respond('POST /auth/logout', '');
    await device.signIn();
    token = await device.services.tokenStore.getToken();
    await device.setOnline(false);
    await device.dispatch(signOut());
  });

  test('the token is revoked once the device is online', async () => {
    await reconnect();

    expect(listRevocations()).toEqual([`Bearer ${token}`]);
  });

  test('the token is revoked after a restart', async () => {
    await device.restart();

    await reconnect();

    expect(listRevocations()).toEqual([`Bearer ${token}`]);
  });

  test('a restart does not sign in with the token', async () => {
    await device.restart();

    expect(device.select(selectSessionStatus)).toBe('signedOut');
  });

  test('a token that was already revoked is dropped without ending the next session', async () => {
    device.server.respond('POST /auth/logout', buildErrorResponse(401, 'unauthorized'));
    await device.signIn({}, 'other-account');

    await reconnect();

    expect(await device.services.signedOutTokenStore.getToken()).toBeNull();
    expect(device.select(selectSessionStatus)).not.toBe('signedOut');
  });
});
