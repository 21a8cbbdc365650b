import {
  applyEntryAgain,
  changeOrderPaid,
  changeOrderStatus,
  selectIsOrderPending,
  selectOrderAlerts,
  selectOrderById,
  selectPendingCount,
} from '..';
import { buildOrder } from '../../testing/builders';
import { createTestDevice } from '../../testing/createTestDevice';
import { buildErrorResponse, NO_RESPONSE } from '../../testing/fakeServer';

jest.useFakeTimers();

const HOUR_MS = 3_600_000;
const order = buildOrder();
const PAID_ROUTE = `POST /orders/${order.id}/paid`;
const STATUS_ROUTE = `POST /orders/${order.id}/status`;
const paidOrder = { ...order, paid: true, revision: 2, conflict: null };

let device;

const getOrder = () => device.select(state => selectOrderById(state, order.id));

beforeEach(async () => {
  jest.clearAllTimers();
  device = createTestDevice();
  await device.signIn({ orders: [order] });
});

test('a command made offline shows immediately and is pending', async () => {
  await device.setOnline(false);

  await device.dispatch(changeOrderPaid(order.id, true));

  expect(getOrder()).toMatchObject({ paid: true, balanceDue: 0 });
  expect(device.select(state => selectIsOrderPending(state, order.id))).toBe(true);
});

test('commands replay in order on reconnect', async () => {
  device.server.respond(STATUS_ROUTE, order);
  device.server.respond(PAID_ROUTE, order);
  await device.setOnline(false);
  await device.dispatch(changeOrderStatus(order.id, 'confirmed'));
  await device.dispatch(changeOrderPaid(order.id, true));
  await device.dispatch(changeOrderStatus(order.id, 'ready'));
  await device.restart();

  await device.setOnline(true);

  const commands = device.server.listRequests().filter(request => request.body);
  expect(commands.map(({ body }) => body.status ?? 'paid')).toEqual(['confirmed', 'paid', 'ready']);
});

test('the result of a command replaces the cached order', async () => {
  device.server.respond(PAID_ROUTE, paidOrder);

  await device.dispatch(changeOrderPaid(order.id, true));

  expect(getOrder().revision).toBe(2);
  expect(device.select(selectPendingCount)).toBe(0);
});

test('a double tap queues one command', async () => {
  await device.dispatch(changeOrderStatus(order.id, 'confirmed'));
  await device.dispatch(changeOrderStatus(order.id, 'confirmed'));

  expect(device.select(selectPendingCount)).toBe(1);
});

test('a command in flight when the app is killed is sent again unchanged', async () => {
  await device.dispatch(changeOrderPaid(order.id, true));

  await device.restart();

  const [firstRequest, secondRequest] = device.server.listRequests(PAID_ROUTE);
  expect(secondRequest).toEqual(firstRequest);
});

test.each([
  ['a lost response', NO_RESPONSE],
  ['a 500', buildErrorResponse(500, 'internal_error')],
  ['a 429', buildErrorResponse(429, 'rate_limited')],
])('a command is retried with the same key after %s', async (_failure, response) => {
  device.server.respond(PAID_ROUTE, response);
  await device.dispatch(changeOrderPaid(order.id, true));
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  device.server.respond(PAID_ROUTE, paidOrder);

  await jest.advanceTimersByTimeAsync(30_000);

  const keys = device.server.listRequests(PAID_ROUTE).map(request => request.idempotencyKey);
  expect(new Set(keys).size).toBe(1);
  expect(getOrder().revision).toBe(2);
});

test('a refused command becomes an alert and does not block the next one', async () => {
  device.server.respond(STATUS_ROUTE, buildErrorResponse(409, 'invalid_transition'));
  device.server.respond(PAID_ROUTE, paidOrder);

  await device.dispatch(changeOrderStatus(order.id, 'confirmed'));
  await device.dispatch(changeOrderPaid(order.id, true));

  expect(device.select(selectOrderAlerts)).toMatchObject([{ errorCode: 'invalid_transition' }]);
  expect(getOrder()).toMatchObject({ status: 'requested', paid: true });
});

test.each(['commandWon', 'commandLost'])('the alert for %s survives a restart', async conflict => {
  device.server.respond(PAID_ROUTE, { ...order, revision: 2, conflict });
  await device.dispatch(changeOrderPaid(order.id, true));

  await device.restart();

  expect(device.select(selectOrderAlerts)).toMatchObject([{ state: conflict }]);
});

test('applying a lost command again uses a new key and the current revision', async () => {
  device.server.respond(PAID_ROUTE, { ...order, revision: 2, conflict: 'commandLost' });
  await device.dispatch(changeOrderPaid(order.id, true));

  await device.dispatch(applyEntryAgain(device.select(selectOrderAlerts)[0]));

  const [firstRequest, secondRequest] = device.server.listRequests(PAID_ROUTE);
  expect(secondRequest.idempotencyKey).not.toBe(firstRequest.idempotencyKey);
  expect(secondRequest.body.baseRevision).toBe(2);
});

test('a pending command does not show an illegal transition of a changed order', async () => {
  await device.dispatch(changeOrderStatus(order.id, 'confirmed'));

  device.socket.receive('order:updated', { ...order, status: 'cancelled', revision: 2 });

  expect(getOrder().status).toBe('cancelled');
});

test('actedAt is server time on a device whose clock is an hour ahead', async () => {
  const serverTime = new Date(Date.now() - HOUR_MS).toISOString();
  await device.signIn({ serverTime });
  await device.restart();
  await device.setOnline(false);
  await device.restart();

  await device.dispatch(changeOrderPaid(order.id, true));
  await device.setOnline(true);

  expect(device.server.listRequests(PAID_ROUTE)[0].body.actedAt).toBe(serverTime);
});
