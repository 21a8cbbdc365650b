import type { Ratio } from '../../api/generated';

/** Keeps one decimal below 10%, so that a rare event does not show as 0%. A dash means no data. */
export function formatPercentage({ count, total }: Ratio): string {
  if (total === 0) {
    return '–';
  }
  const percentage = (count / total) * 100;
  return `${Number(percentage.toFixed(percentage < 10 ? 1 : 0))}%`;
}
