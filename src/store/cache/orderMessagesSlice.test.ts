import { createTestStore } from '../../testing/createTestStore';
import {
  MAX_LOGGED_ORDER_COUNT,
  orderMessagesReceived,
  selectOrderMessages,
} from './orderMessagesSlice';

const receiveMessages = (store, orderId, fetchedAt = 0) =>
  store.dispatch(orderMessagesReceived({ orderId, fetchedAt, logs: [] }));

test('the messages of a deleted order are dropped', () => {
  const { store, receiveChanges } = createTestStore();
  receiveMessages(store, 'order');

  receiveChanges({ deletions: [{ collection: 'orders', id: 'order' }] });

  expect(selectOrderMessages(store.getState(), 'order')).toBeUndefined();
});

test('the least recently fetched order is dropped above the limit', () => {
  const { store } = createTestStore();

  for (let index = 0; index <= MAX_LOGGED_ORDER_COUNT; index++) {
    receiveMessages(store, `order${index}`, index);
  }

  expect(selectOrderMessages(store.getState(), 'order0')).toBeUndefined();
  expect(selectOrderMessages(store.getState(), 'order1')).toEqual([]);
});
