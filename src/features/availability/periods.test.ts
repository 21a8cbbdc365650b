import { groupOverrides } from './periods';

const closeDate = (date: string, note = '') => ({
  date,
  isClosed: true,
  hours: null,
  dailyCap: null,
  note,
});

test('joins consecutive dates across the end of a month', () => {
  const periods = groupOverrides([closeDate('2027-01-31'), closeDate('2027-02-01')]);

  expect(periods).toMatchObject([{ from: '2027-01-31', to: '2027-02-01' }]);
});

test('separates dates that have a gap between them', () => {
  expect(groupOverrides([closeDate('2027-02-01'), closeDate('2027-02-03')])).toHaveLength(2);
});

test('separates consecutive dates whose settings differ', () => {
  const periods = groupOverrides([closeDate('2027-02-01'), closeDate('2027-02-02', 'Repairs')]);

  expect(periods).toHaveLength(2);
});
