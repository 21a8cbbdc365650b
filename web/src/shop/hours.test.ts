import { listHoursRanges } from './hours';

test('groups consecutive weekdays with the same hours, Monday first', () => {
  const weekday = { open: '11:00', close: '19:00' };
  const weekend = { open: '10:00', close: '15:00' };
  const hours = { 0: weekend, 1: null, 2: weekday, 3: weekday, 4: weekday, 5: weekday, 6: weekend };

  expect(listHoursRanges(hours)).toEqual([
    { firstWeekday: 1, lastWeekday: 1, times: null },
    { firstWeekday: 2, lastWeekday: 5, times: '11:00–19:00' },
    { firstWeekday: 6, lastWeekday: 0, times: '10:00–15:00' },
  ]);
});
