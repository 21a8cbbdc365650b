import { calendarClearOutline, timeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { Icon } from '../components/Icon';
import type { Shop } from '../types';
import styles from './ShopHeader.module.css';
import { useHoursRows } from './useHoursRows';

/** More rows than this are left to the shop information at the end of the page. */
const MAX_HOURS_ROW_COUNT = 2;

export function ShopFacts({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const openRows = useHoursRows(shop.hours).filter(row => row.times);
  return (
    <ul className={styles.facts}>
      <li>
        <Icon source={calendarClearOutline} size={15} />
        {shop.leadDays === 0 ? t('shop.sameDay') : t('shop.leadTime', { count: shop.leadDays })}
      </li>
      {openRows.length <= MAX_HOURS_ROW_COUNT &&
        openRows.map(({ days, times }) => (
          <li key={days}>
            <Icon source={timeOutline} size={15} />
            {days} {times}
          </li>
        ))}
    </ul>
  );
}
