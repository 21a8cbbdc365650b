import { StyleSheet } from 'react-native';

import type { Order, OrderItem } from '../../../../api/generated';
import { Column } from '../../../../components/Stack';
import { formatPriceDelta } from '../../../../domain/money';
import { calculateLineTotal } from '../../../../domain/pricing';
import { useLanguage } from '../../../../i18n';
import { spacing } from '../../../../theme';
import { LINE_PHOTO_SIZE, LineSummary } from '../LineSummary';
import { AmountRow } from './AmountRow';
import { AnswerList } from './AnswerList';

function OrderLine({ item }: { item: OrderItem }) {
  const language = useLanguage();
  const choices = item.choices.map(({ name, priceDelta }) =>
    priceDelta === 0 ? name : `${name} ${formatPriceDelta(priceDelta, language)}`,
  );

  return (
    <Column gap="sm">
      <LineSummary
        photoUrl={item.photoUrl}
        title={`${item.nameSnapshot} × ${item.qty}`}
        choices={choices}
        total={calculateLineTotal(item)}
      />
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
  answers: { marginLeft: LINE_PHOTO_SIZE + spacing.md },
});
