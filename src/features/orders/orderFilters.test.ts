import { buildCustomer, buildOrder } from '../../testing/builders';
import { filterOrders, sortOrders } from './orderFilters';

const listNumbers = orders => orders.map(order => order.number);

test.each([
  '서연',
  ' 김서연 '.normalize('NFD'),
  '김엄마',
  '0142',
  '010-5550-0142',
  '01055500142',
  '+821055500142',
  '1',
  '#1',
])('finds an order by %p', q => {
  const orders = [
    buildOrder({ number: 1, customerName: '김서연', depositorName: '김엄마' }),
    buildOrder({ number: 2, customerName: '박지호', phone: '+821077771234' }),
  ];

  expect(listNumbers(filterOrders(orders, { q }))).toEqual([1]);
});

test.each([
  ['current name', '김서연'],
  ['current phone', '7777-1234'],
  ['previous name', 'kim_s'],
])("finds an order by its customer's %s", (_field, q) => {
  const customer = buildCustomer({ name: '김서연', phone: '+821077771234' });
  const order = buildOrder({ customerId: customer.id, customerName: '@kim_s', phone: null });

  expect(filterOrders([order, buildOrder()], { q }, [customer])).toEqual([order]);
});

test('the unpaid filter excludes paid and cancelled orders', () => {
  const orders = [
    buildOrder({ number: 1, amountPaid: 1000 }),
    buildOrder({ number: 2, paid: true }),
    buildOrder({ number: 3, status: 'cancelled' }),
  ];

  expect(listNumbers(filterOrders(orders, { unpaid: true }))).toEqual([1]);
});

test('a date range covers whole days in Seoul', () => {
  const orders = ['15T14:59', '15T15:00', '16T14:59', '16T15:00'].map((time, number) =>
    buildOrder({ number, pickupAt: `2027-01-${time}:00Z` }),
  );

  expect(listNumbers(filterOrders(orders, { from: '2027-01-16', to: '2027-01-16' }))).toEqual([
    1, 2,
  ]);
});

test('upcoming pickups come soonest first, then past ones latest first', () => {
  const orders = [12, 11, 10, 9].map(day =>
    buildOrder({ number: day, pickupAt: `2027-01-${String(day).padStart(2, '0')}T00:00:00+09:00` }),
  );

  expect(listNumbers(sortOrders(orders, '2027-01-11'))).toEqual([11, 12, 10, 9]);
});
