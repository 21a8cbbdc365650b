import { checkmark } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { Icon } from '../components/Icon';
import type { PublicOrder } from '../types';
import styles from './StatusTimeline.module.css';

const STAGES: PublicOrder['status'][] = ['requested', 'confirmed', 'ready', 'pickedUp'];

export function StatusTimeline({ status }: { status: PublicOrder['status'] }) {
  const { t } = useTranslation();
  const currentIndex = STAGES.indexOf(status);
  if (currentIndex === -1) {
    return null;
  }
  return (
    <ol aria-label={t('order.progress')} className={`card ${styles.timeline}`}>
      {STAGES.map((stage, index) => (
        <li
          key={stage}
          aria-current={index === currentIndex ? 'step' : undefined}
          data-reached={index <= currentIndex}
        >
          <span className={styles.marker}>
            {index <= currentIndex && <Icon source={checkmark} size={16} />}
          </span>
          {t(`status.${stage}.label`)}
        </li>
      ))}
    </ol>
  );
}
