import { extractAccountNumber } from './accountNumber';

test('returns the digits of the one account number', () => {
  expect(extractAccountNumber('샘플은행 000-1234-5678\n케이크24')).toBe('00012345678');
});

test.each(['A Bank 000-1234-5678, B Bank 111-1234-5678', 'Bank 000 1234 5678', 'Pay in the shop'])(
  'returns %p unchanged',
  bankInfo => {
    expect(extractAccountNumber(bankInfo)).toBe(bankInfo);
  },
);
