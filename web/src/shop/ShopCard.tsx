import { callOutline, locationOutline, timeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { formatPhone, toNationalDigits } from '../../../src/domain/phone';
import { Icon } from '../components/Icon';
import type { Shop } from '../types';
import styles from './ShopCard.module.css';
import { useHoursRows } from './useHoursRows';

export function ShopCard({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const hoursRows = useHoursRows(shop.hours);
  return (
    <section className="card stack">
      <h2 className={styles.title}>{t('shop.information')}</h2>
      {shop.address && (
        <div className={styles.row}>
          <Icon source={locationOutline} />
          <p>{shop.address}</p>
        </div>
      )}
      <div className={styles.row}>
        <Icon source={timeOutline} />
        <dl className={styles.hours}>
          {hoursRows.map(({ days, times }) => (
            <div key={days}>
              <dt>{days}</dt>
              <dd>{times ?? t('pickup.closed')}</dd>
            </div>
          ))}
        </dl>
      </div>
      <a className={styles.phone} href={`tel:${toNationalDigits(shop.phone)}`}>
        <Icon source={callOutline} />
        {formatPhone(shop.phone)}
      </a>
    </section>
  );
}
