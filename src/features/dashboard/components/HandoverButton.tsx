import { useTranslation } from 'react-i18next';

import type { Order } from '../../../api/generated';
import { Button, type ButtonProps } from '../../../components/Button';
import { useStatusChange } from '../../orders/hooks/useStatusChange';

/** Marks a ready order picked up without opening it. */
export function HandoverButton({ order, style }: { order: Order; style: ButtonProps['style'] }) {
  const { t } = useTranslation('dashboard');
  const changeStatus = useStatusChange(order);

  return (
    <Button
      isCompact
      variant="tinted"
      icon="bag-check-outline"
      label={t('handOver')}
      aria-label={t('handOverTo', { name: order.customerName })}
      onPress={() => changeStatus('pickedUp')}
      style={style}
    />
  );
}
