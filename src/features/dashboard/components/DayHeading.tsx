import { useTranslation } from 'react-i18next';

import type { Order } from '../../../api/generated';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatSeoulDate } from '../../../domain/dateFormat';
import { formatWon } from '../../../domain/money';
import { useLanguage } from '../../../i18n';
import type { DaySummary } from '../hooks/useDaySummaries';

/** `orders` are the day's active orders. */
export function DayHeading({ day, orders }: { day: DaySummary; orders: Order[] }) {
  const { t } = useTranslation('dashboard');
  const language = useLanguage();
  const { date, dailyCap, state } = day;
  const total = orders.reduce((sum, order) => sum + order.total, 0);
  const unpaidCount = orders.filter(order => order.balanceDue > 0).length;

  const facts = [
    dailyCap === null
      ? t('orderCount', { count: orders.length })
      : t('orderCountOfCap', { orderCount: orders.length, dailyCap }),
    state && t(`dayState.${state}`),
    formatWon(total, language),
  ];

  return (
    <Column>
      <Text role="heading" variant="section">
        {formatSeoulDate(date, 'long', language)}
      </Text>
      <Text variant="small" color="secondaryText">
        {facts.filter(Boolean).join(' · ')}
        {unpaidCount > 0 && (
          <>
            {' · '}
            <Text variant="smallStrong" color="danger">
              {t('unpaidCount', { unpaidCount })}
            </Text>
          </>
        )}
      </Text>
    </Column>
  );
}
