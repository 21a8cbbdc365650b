import { chevronBack } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/Button';
import styles from './StepHeader.module.css';

interface StepHeaderProps {
  shopName: string;
  stepIndex: number;
  stepCount: number;
}

export function StepHeader({ shopName, stepIndex, stepCount }: StepHeaderProps) {
  const { t } = useTranslation();
  return (
    <header className={styles.header}>
      <div className={styles.content}>
        <IconButton icon={chevronBack} label={t('common.back')} onClick={() => history.back()} />
        <h1>{shopName}</h1>
        <span className="secondary">
          {t('steps.progress', { number: stepIndex + 1, stepCount })}
        </span>
      </div>
      <div
        className={styles.progress}
        style={{ width: `${((stepIndex + 1) / stepCount) * 100}%` }}
      />
    </header>
  );
}
