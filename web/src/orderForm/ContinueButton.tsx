import { arrowForward } from 'ionicons/icons';
import type { MouseEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Spinner } from '../components/Spinner';
import { useFormat } from '../hooks/useFormat';
import { calculateCartTotal, countCartItems } from './cart';
import styles from './ContinueButton.module.css';
import { useOrderForm } from './OrderFormContext';
import type { Step } from './steps';

interface ContinueButtonProps {
  /** Undefined on the last step, where the button places the order. */
  nextStep: Step | undefined;
  isSubmitting: boolean;
}

/** The button stays in position between steps, so a double tap would skip the review. */
function ignoreRepeatedClick(event: MouseEvent) {
  if (event.detail > 1) {
    event.preventDefault();
  }
}

export function ContinueButton({ nextStep, isSubmitting }: ContinueButtonProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const { page, draft, uploadCount } = useOrderForm();
  const itemCount = countCartItems(page, draft.lines);
  const isBusy = isSubmitting || uploadCount > 0;

  return (
    <Button type="submit" aria-disabled={isBusy} onClick={ignoreRepeatedClick}>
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
