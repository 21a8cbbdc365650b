import { add, remove, trashOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { MAX_QUANTITY } from '../../../src/domain/pricing';
import { IconButton } from './Button';
import styles from './Stepper.module.css';

interface StepperProps {
  itemName: string;
  quantity: number;
  onChange: (quantity: number) => void;
  /** Replaces the minus button at a quantity of 1. */
  onRemove?: () => void;
}

export function Stepper({ itemName, quantity, onChange, onRemove }: StepperProps) {
  const { t } = useTranslation();
  return (
    <div role="group" aria-label={t('cart.quantity', { itemName })} className={styles.stepper}>
      {quantity === 1 && onRemove ? (
        <IconButton icon={trashOutline} label={t('cart.remove', { itemName })} onClick={onRemove} />
      ) : (
        <IconButton
          icon={remove}
          label={t('cart.decrease')}
          aria-disabled={quantity === 1}
          onClick={() => onChange(Math.max(quantity - 1, 1))}
        />
      )}
      <output>{quantity}</output>
      <IconButton
        icon={add}
        label={t('cart.increase')}
        aria-disabled={quantity === MAX_QUANTITY}
        onClick={() => onChange(Math.min(quantity + 1, MAX_QUANTITY))}
      />
    </div>
  );
}
