import {
  changeOrderStatus,
  selectMenuItems,
  selectOrderById,
  selectOrders,
  selectOrdersOnDate,
  selectPendingCount,
  selectRequestedOrders,
  selectShop,
} from '..';
import { api } from '../../api/generated';
import { buildMenuItem, buildOrder, buildShop } from '../../testing/builders';
import { createTestStore } from '../../testing/createTestStore';

const order = buildOrder({ revision: 5, pickupAt: '2027-01-16T14:00:00+09:00' });
const deletion = { collection: 'orders', id: order.id };

test('an older revision does not overwrite a newer one', () => {
  const { store, receiveEvent } = createTestStore({ orders: [order] });

  receiveEvent('order:updated', { ...order, revision: 4, note: 'stale' });

  expect(selectOrderById(store.getState(), order.id)).toEqual(order);
});

test('an older shop revision does not overwrite a newer one', () => {
  const { store, receiveChanges } = createTestStore({ shop: buildShop({ revision: 5 }) });

  receiveChanges({ shop: buildShop({ revision: 4 }) });

  expect(selectShop(store.getState()).revision).toBe(5);
});

test('a deletion removes the order from its date', () => {
  const { store, receiveChanges } = createTestStore({ orders: [order] });

  receiveChanges({ deletions: [deletion] });

  expect(selectOrdersOnDate(store.getState(), '2027-01-16')).toEqual([]);
});

test('a late event does not restore a deleted order', () => {
  const { store, receiveEvent } = createTestStore({ deletions: [deletion] });

  receiveEvent('order:updated', order);

  expect(selectOrders(store.getState())).toEqual([]);
});

test('a reset replaces the cache and keeps the outbox', () => {
  const { store, receiveChanges } = createTestStore({ orders: [order, buildOrder()] });
  store.dispatch(changeOrderStatus(order.id, 'confirmed'));

  receiveChanges({ isReset: true, orders: [{ ...order, revision: 2 }] });

  expect(selectOrders(store.getState())).toMatchObject([{ revision: 2 }]);
  expect(selectPendingCount(store.getState())).toBe(1);
});

test('a new pickup time moves the order to its date in Seoul', () => {
  const { store, receiveEvent } = createTestStore({ orders: [order] });

  receiveEvent('order:updated', { ...order, revision: 6, pickupAt: '2027-01-16T15:30:00Z' });

  expect(selectOrdersOnDate(store.getState(), '2027-01-16')).toEqual([]);
  expect(selectOrdersOnDate(store.getState(), '2027-01-17')).toHaveLength(1);
});

test('an order with a pending confirmation no longer awaits one', () => {
  const { store } = createTestStore({ orders: [order], isOnline: false });

  store.dispatch(changeOrderStatus(order.id, 'confirmed'));

  expect(selectRequestedOrders(store.getState())).toEqual([]);
});

test('an order keeps its identity when another order changes', () => {
  const { store, receiveEvent } = createTestStore({ orders: [order], isOnline: false });
  store.dispatch(changeOrderStatus(order.id, 'confirmed'));
  const selectedOrder = selectOrderById(store.getState(), order.id);

  receiveEvent('order:created', buildOrder({ pickupAt: order.pickupAt }));

  expect(selectOrderById(store.getState(), order.id)).toBe(selectedOrder);
});

test('the result of a mutation is cached without a sync', async () => {
  const item = buildMenuItem();
  const { store } = createTestStore({ responses: { 'POST /menu-items': item } });

  await store.dispatch(api.endpoints.createMenuItem.initiate({}));

  expect(selectMenuItems(store.getState())).toEqual([item]);
});
