import { groupOverrides } from './periods';

const buildClosure = (date: string, note = '') => ({
  date,
  isClosed: true,
  hours: null,
  dailyCap: null,
  note,
});

test('joins consecutive dates across the end of a month', () => {
  const periods = groupOverrides([buildClosure('2027-01-31'), buildClosure('2027-02-01')]);

  expect(periods).toMatchObject([{ from: '2027-01-31', to: '2027-02-01' }]);
});

test('separates dates that have a gap between them', () => {
  expect(groupOverrides([buildClosure('2027-02-01'), buildClosure('2027-02-03')])).toHaveLength(2);
});

test('separates consecutive dates whose settings differ', () => {
  const periods = groupOverrides([
    buildClosure('2027-02-01'),
    buildClosure('2027-02-02', 'Repairs'),
  ]);

  expect(periods).toHaveLength(2);
});
