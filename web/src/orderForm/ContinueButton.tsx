import { arrowForward } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Spinner } from '../components/Spinner';
import { useFormat } from '../hooks/useFormat';
import { calculateCartTotal } from './cart';
import styles from './ContinueButton.module.css';
import { useOrderForm } from './OrderFormContext';
import type { Step } from './steps';

interface ContinueButtonProps {
  /** Undefined on the last step, where the button places the order. */
  nextStep: Step | undefined;
  isSubmitting: boolean;
}

export function ContinueButton({ nextStep, isSubmitting }: ContinueButtonProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const { page, draft, uploadCount } = useOrderForm();
  const itemCount = draft.lines.reduce((count, line) => count + line.qty, 0);
  const isBusy = isSubmitting || uploadCount > 0;

  return (
    <Button type="submit" aria-disabled={isBusy}>
      {itemCount > 0 && (
        <span className={styles.summary}>
          {t('cart.itemCount', { count: itemCount })} ·{' '}
          {formatWon(calculateCartTotal(page, draft.lines))}
        </span>
      )}
      <span>{nextStep ? t(`steps.${nextStep.type}.action`) : t('review.placeOrder')}</span>
      {isBusy ? <Spinner /> : <Icon source={arrowForward} />}
    </Button>
  );
}
