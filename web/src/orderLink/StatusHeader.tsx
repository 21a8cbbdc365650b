import { alertCircle, bagCheck, checkmarkCircle, closeCircle, heartCircle } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { Icon } from '../components/Icon';
import type { PublicOrder } from '../types';
import styles from './OrderLinkPage.module.css';

const APPEARANCES: Record<PublicOrder['status'], { icon: string; className: string }> = {
  requested: { icon: checkmarkCircle, className: styles.successIcon },
  confirmed: { icon: checkmarkCircle, className: styles.successIcon },
  ready: { icon: bagCheck, className: styles.accentIcon },
  pickedUp: { icon: heartCircle, className: styles.accentIcon },
  noShow: { icon: alertCircle, className: styles.neutralIcon },
  cancelled: { icon: closeCircle, className: styles.neutralIcon },
  rejected: { icon: closeCircle, className: styles.neutralIcon },
};

export function StatusHeader({ order }: { order: PublicOrder }) {
  const { t } = useTranslation();
  const { icon, className } = APPEARANCES[order.status];
  return (
    <div aria-live="polite" className={styles.statusHeader}>
      <span className={className}>
        <Icon source={icon} size={64} />
      </span>
      <h1>{t(`status.${order.status}.title`)}</h1>
      <p>{t(`status.${order.status}.message`, { shopName: order.shop.name })}</p>
    </div>
  );
}
