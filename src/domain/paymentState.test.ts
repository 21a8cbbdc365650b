import { buildOrder } from '../testing/builders';
import { isCashReceiptDue, isPaymentOverdue } from './paymentState';

const DEADLINE = '2027-01-11T16:00:00+09:00';
const AFTER_DEADLINE_MS = Date.parse(DEADLINE) + 1;

test.each([
  [{ status: 'requested' }, true],
  [{ status: 'confirmed' }, true],
  [{ status: 'ready' }, false],
  [{ paymentDueAt: null }, false],
  [{ amountPaid: 10000 }, false],
])('an order with %j is overdue after the deadline: %s', (values, expected) => {
  const order = buildOrder({ paymentDueAt: DEADLINE, ...values });

  expect(isPaymentOverdue(order, AFTER_DEADLINE_MS)).toBe(expected);
});

test('an order is not overdue at the deadline itself', () => {
  expect(isPaymentOverdue(buildOrder({ paymentDueAt: DEADLINE }), Date.parse(DEADLINE))).toBe(
    false,
  );
});

test.each([
  [{}, true],
  [{ paid: false }, false],
  [{ status: 'cancelled' }, false],
  [{ cashReceiptIssuedAt: DEADLINE }, false],
])('a requested cash receipt with %j is due: %s', (values, expected) => {
  const order = buildOrder({ paid: true, cashReceiptNumber: '01055500142', ...values });

  expect(isCashReceiptDue(order)).toBe(expected);
});
