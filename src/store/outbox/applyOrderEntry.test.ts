import { changeOrderPaid, selectOrderById } from '..';
import { buildOrder } from '../../testing/builders';
import { createTestStore } from '../../testing/createTestStore';

function changePaidOffline(order, ...values) {
  const { store } = createTestStore({ orders: [order], isOnline: false });
  values.forEach(paid => store.dispatch(changeOrderPaid(order.id, paid)));
  return selectOrderById(store.getState(), order.id);
}

test('marking unpaid keeps an earlier deposit', () => {
  const order = buildOrder({ paid: true, amountPaidIfUnpaid: 10_000 });

  expect(changePaidOffline(order, false)).toMatchObject({ amountPaid: 10_000, balanceDue: 22_000 });
});

test('marking paid and then unpaid restores the deposit', () => {
  const order = buildOrder({ amountPaid: 10_000 });

  expect(changePaidOffline(order, true, false)).toMatchObject({ paid: false, amountPaid: 10_000 });
});

test('an order cached without amountPaidIfUnpaid can be marked unpaid', () => {
  const order = buildOrder({ paid: true, amountPaidIfUnpaid: undefined });

  expect(changePaidOffline(order, false)).toMatchObject({ amountPaid: 0, balanceDue: 32_000 });
});
