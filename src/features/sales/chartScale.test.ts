import { formatAxisTick, listAxisTicks } from './chartScale';

test.each([
  [0, [0, 10_000]],
  [80_000, [0, 20_000, 40_000, 60_000, 80_000]],
  [432_000, [0, 200_000, 400_000, 600_000]],
  [3_000_000, [0, 1_000_000, 2_000_000, 3_000_000]],
])('the axis for a maximum of %i has round ticks that reach it', (maxAmount, expectedTicks) => {
  expect(listAxisTicks(maxAmount)).toEqual(expectedTicks);
});

test.each([
  [0, 'en', '0'],
  [1_500_000, 'en', '1.5M'],
  [1_500_000, 'ko', '150만'],
  [20_000_000, 'ko', '2,000만'],
  [150_000_000, 'ko', '1.5억'],
])('%i in %s is abbreviated as %s', (amount, language, expectedText) => {
  expect(formatAxisTick(amount, language)).toBe(expectedText);
});
