import { useTranslation } from 'react-i18next';

import type { DaySummary } from './useDaySummaries';

/** Returns a function that describes a day's load in full: "12 orders, Full". */
export function useDescribeDay() {
  const { t } = useTranslation('dashboard');
  return ({ orderCount, state }: DaySummary) =>
    [orderCount !== null && t('orderCount', { count: orderCount }), state && t(`dayState.${state}`)]
      .filter(Boolean)
      .join(', ');
}
