import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useFormat } from '../../hooks/useFormat';
import type { MenuItem } from '../../types';
import { useOrderForm } from '../OrderFormContext';
import styles from './Menu.module.css';

export function ItemDateLimits({ item }: { item: MenuItem }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const { page } = useOrderForm();
  const { seasonStart, seasonEnd } = item;
  const leadDays = item.leadDays ?? 0;
  const start = seasonStart && formatCalendarDate(seasonStart, 'monthDay');
  const end = seasonEnd && formatCalendarDate(seasonEnd, 'monthDay');
  const openEndedKey = start ? 'menu.seasonFrom' : 'menu.seasonUntil';

  return (
    <div className={styles.chips}>
      {leadDays > page.shop.leadDays && (
        <Chip tone="neutral">{t('shop.leadTime', { count: leadDays })}</Chip>
      )}
      {(start || end) && (
        <Chip tone="warning">{t(start && end ? 'menu.season' : openEndedKey, { start, end })}</Chip>
      )}
    </div>
  );
}
