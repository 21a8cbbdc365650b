import cases from './orderRuleCases.json';
import {
  ORDER_STATUSES,
  canDeleteOrder,
  isActiveStatus,
  isEditableStatus,
  listNextStatuses,
} from './orderStatus';

const pickupAt = '2027-01-16T14:00:00+09:00';
const pickupMs = Date.parse(pickupAt);

test('the shared cases cover every status', () => {
  expect(cases.statuses.map(({ status }) => status)).toEqual(ORDER_STATUSES);
});

describe.each(cases.statuses)('$status', ({ status, ...expected }) => {
  test('transitions until the pickup time', () => {
    expect(listNextStatuses({ status, pickupAt }, pickupMs)).toEqual(expected.nextBeforePickup);
  });

  test('transitions after the pickup time', () => {
    expect(listNextStatuses({ status, pickupAt }, pickupMs + 1)).toEqual(expected.nextAfterPickup);
  });

  test('is editable as the table states', () => {
    expect(isEditableStatus(status)).toBe(expected.isEditable);
  });

  test('is active as the table states', () => {
    expect(isActiveStatus(status)).toBe(expected.isActive);
  });
});

test('an order with a refund due cannot be deleted', () => {
  expect(canDeleteOrder({ status: 'cancelled', refundDue: 1000 })).toBe(false);
});
