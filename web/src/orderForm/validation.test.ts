import { createDraft } from './draft';
import { validateDraft } from './validation';

const PICKUP_AT = '2027-01-16T14:00:00+09:00';
const CAKE = {
  id: 'cake',
  basePrice: 32000,
  optionGroups: [
    { id: 'extras', required: false, multi: false, choices: [{ id: 'candles', priceDelta: 0 }] },
  ],
};

function validate(pageValues, draftValues = {}) {
  const page = {
    shop: { refundPolicy: '' },
    menuItems: [CAKE],
    form: { blocks: [] },
    availability: [
      { date: '2027-01-16', status: 'open', slots: [{ pickupAt: PICKUP_AT, isAvailable: true }] },
    ],
    ...pageValues,
  };
  const draft = {
    ...createDraft(),
    lines: [{ menuItemId: 'cake', qty: 1, choiceIds: ['candles'], answers: {} }],
    pickupDate: '2027-01-16',
    pickupAt: PICKUP_AT,
    customerName: '김서연',
    phone: '010-5550-0142',
    privacyConsent: true,
    ...draftValues,
  };
  return validateDraft(page, draft);
}

test('a complete draft has no errors', () => {
  expect(validate({})).toEqual({});
});

test('a line whose item has left the menu is reported', () => {
  expect(validate({ menuItems: [] })).toEqual({ 'items.0': 'item_unavailable' });
});

test('an optional choice that the shop removed is reported, not dropped', () => {
  expect(validate({ menuItems: [{ ...CAKE, optionGroups: [] }] })).toEqual({
    'items.0': 'item_changed',
  });
});

test('a slot that has filled is reported', () => {
  const slots = [{ pickupAt: PICKUP_AT, isAvailable: false }];

  expect(validate({ availability: [{ date: '2027-01-16', status: 'open', slots }] })).toEqual({
    pickupAt: 'time_unavailable',
  });
});

test('consent to an earlier refund policy does not count', () => {
  const errors = validate({ shop: { refundPolicy: 'New' } }, { acceptedRefundPolicy: 'Old' });

  expect(errors).toEqual({ refundPolicyConsent: 'consent_required' });
});

test.each(['010-5550-0142', '821-01-00000', '０１０５５５００１４２'])(
  'accepts the cash receipt number %s',
  cashReceiptNumber => {
    expect(validate({}, { cashReceiptNumber })).toEqual({});
  },
);
