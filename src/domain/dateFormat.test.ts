import { formatSeoulDate, formatSeoulDateTime } from './dateFormat';

test.each([
  ['en', 'Sat, Jan 16 · 00:30'],
  ['ko', '1월 16일 (토) · 00:30'],
])('formats an instant in Seoul time in %s', (language, expected) => {
  expect(formatSeoulDateTime('2027-01-15T15:30:00Z', language)).toBe(expected);
});

test('formats a month', () => {
  expect(formatSeoulDate('2027-01', 'yearMonth', 'en')).toBe('January 2027');
});
