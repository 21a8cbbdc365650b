import { StyleSheet } from 'react-native';

import type { Order, OrderItem } from '../../../../api/generated';
import { RemoteImage } from '../../../../components/RemoteImage';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { formatPriceDelta, formatWon } from '../../../../domain/money';
import { calculateLineTotal } from '../../../../domain/pricing';
import { useLanguage } from '../../../../i18n';
import { spacing } from '../../../../theme';
import { AmountRow } from './AmountRow';
import { AnswerList } from './AnswerList';

const PHOTO_SIZE = 44;

function OrderLine({ item }: { item: OrderItem }) {
  const language = useLanguage();
  const choices = item.choices.map(({ name, priceDelta }) =>
    priceDelta === 0 ? name : `${name} ${formatPriceDelta(priceDelta, language)}`,
  );

  return (
    <Column gap="sm">
      <Row gap="md">
        <RemoteImage path={item.photoUrl} size={PHOTO_SIZE} />
        <Column fill>
          <Text variant="bodyStrong">{`${item.nameSnapshot} × ${item.qty}`}</Text>
          {choices.length > 0 && (
            <Text variant="footnote" color="secondaryText">
              {choices.join(' · ')}
            </Text>
          )}
        </Column>
        <Text variant="smallStrong">{formatWon(calculateLineTotal(item), language)}</Text>
      </Row>
      {item.answers.length > 0 && (
        <Column gap="sm" style={styles.answers}>
          <AnswerList answers={item.answers} />
        </Column>
      )}
    </Column>
  );
}

export function OrderLines({ order: { items, adjustment } }: { order: Order }) {
  const language = useLanguage();
  return (
    <>
      {items.map(item => (
        <OrderLine key={item.id} item={item} />
      ))}
      {adjustment && (
        <AmountRow
          label={adjustment.label}
          amount={formatPriceDelta(adjustment.amount, language)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { marginLeft: PHOTO_SIZE + spacing.md },
});
