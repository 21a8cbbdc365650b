import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme';
import { useStatusChange } from '../../orders/hooks/useStatusChange';

/** Marks a ready order picked up without opening it. */
export function HandoverButton({ order, isInline }: { order: Order; isInline: boolean }) {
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
      style={isInline ? styles.inline : styles.below}
    />
  );
}

const styles = StyleSheet.create({
  inline: { marginRight: spacing.md },
  below: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
