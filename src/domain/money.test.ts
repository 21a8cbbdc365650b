import { formatPriceDelta, formatWon, parseWon } from './money';

test.each([
  [0, 'en', '₩0'],
  [9999000, 'en', '₩9,999,000'],
  [32000, 'ko', '32,000원'],
  [-2000, 'en', '−₩2,000'],
])('formats %i in %s as %s', (amount, language, expected) => {
  expect(formatWon(amount, language)).toBe(expected);
});

test.each([
  [8000, '+8,000원'],
  [-500, '−500원'],
])('formats the price delta %i as %s', (amount, expected) => {
  expect(formatPriceDelta(amount, 'ko')).toBe(expected);
});

test.each([
  ['32000', 32000],
  [' 32,000원 ', 32000],
  ['−₩2,000', -2000],
  ['￦３２，０００', 32000],
  ['-0', 0],
])('parses %j as %i', (text, expected) => {
  expect(parseWon(text)).toBe(expected);
});

test.each(['', '-', '1.5', '1e3', '3만'])('rejects %j as an amount', text => {
  expect(parseWon(text)).toBeNull();
});
