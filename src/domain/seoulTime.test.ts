import {
  addDays,
  addMonths,
  countDaysBetween,
  getSeoulDate,
  getSeoulTime,
  listMonthWeeks,
  listWeekDates,
  toSeoulTimestamp,
} from './seoulTime';

test.each([
  ['2027-01-10T14:59:59Z', '2027-01-10'],
  ['2027-01-10T15:00:00Z', '2027-01-11'],
  ['2027-01-10T07:30:00-08:00', '2027-01-11'],
])('the Seoul date of %s is %s', (instant, expected) => {
  expect(getSeoulDate(instant)).toBe(expected);
});

test('returns the time of day in Seoul', () => {
  expect(getSeoulTime('2027-01-10T15:30:00Z')).toBe('00:30');
});

test('combines a date and a time with the Seoul offset', () => {
  expect(Date.parse(toSeoulTimestamp('2027-01-16', '14:00'))).toBe(Date.UTC(2027, 0, 16, 5));
});

test('adds days across months', () => {
  expect(addDays('2027-01-11', 60)).toBe('2027-03-12');
});

test('counts days backwards as negative', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
});

test('adds months across a year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('a Sunday is the last day of its week', () => {
  const dates = listWeekDates('2027-01-17');

  expect([dates[0], dates[6]]).toEqual(['2027-01-11', '2027-01-17']);
});

test('a month calendar has a row for every week that overlaps the month', () => {
  const weeks = listMonthWeeks('2027-01');

  expect([weeks[0][0], weeks.at(-1)[6]]).toEqual(['2026-12-27', '2027-02-06']);
});
