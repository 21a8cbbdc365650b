import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { RemoteImage } from '../../../components/RemoteImage';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { listItemTotals, type Quantity } from '../itemTotals';

interface QuantityRowProps {
  entry: Quantity;
  isItem?: boolean;
  showsProgress: boolean;
}

function QuantityRow({ entry, isItem, showsProgress }: QuantityRowProps) {
  const { t } = useTranslation('prepList');
  const { quantity, remainingQuantity } = entry;
  const name = entry.name || t('noOptions');
  const progress = remainingQuantity === 0 ? t('allReady') : t('remaining', { remainingQuantity });
  const isStarted = showsProgress && remainingQuantity < quantity;

  return (
    <Row
      accessible
      role="group"
      aria-label={[name, quantity, ...(isStarted ? [progress] : [])].join(', ')}
    >
      <Text
        variant={isItem ? 'row' : 'small'}
        color={isItem ? 'text' : 'secondaryText'}
        style={styles.name}
      >
        {name}
      </Text>
      {isStarted && (
        <Text variant="caption" color={remainingQuantity === 0 ? 'success' : 'secondaryText'}>
          {progress}
        </Text>
      )}
      <Text variant={isItem ? 'section' : 'smallStrong'} align="right" style={styles.quantity}>
        {quantity}
      </Text>
    </Row>
  );
}

export function ItemTotalsCard({ orders }: { orders: Order[] }) {
  const { t } = useTranslation('prepList');
  const unconfirmedCount = orders.filter(order => order.status === 'requested').length;

  return (
    <Card
      title={t('quantities')}
      description={
        unconfirmedCount > 0 ? t('includesUnconfirmed', { count: unconfirmedCount }) : undefined
      }
    >
      {listItemTotals(orders).map((total, index) => (
        <Column key={total.name} gap="md">
          {index > 0 && <Divider />}
          <Row gap="md" align="flex-start">
            <RemoteImage path={total.photoUrl} size={44} />
            <Column fill justify="center" style={styles.rows}>
              <QuantityRow isItem showsProgress entry={total} />
              {total.variants.some(variant => variant.name) &&
                total.variants.map(variant => (
                  <QuantityRow
                    key={variant.name}
                    entry={variant}
                    showsProgress={total.variants.length > 1 && total.remainingQuantity > 0}
                  />
                ))}
            </Column>
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { minHeight: 44 },
  name: { flex: 1 },
  quantity: { minWidth: 28, fontVariant: ['tabular-nums'] },
});
