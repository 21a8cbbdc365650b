import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '../../../../api/generated';
import { Button } from '../../../../components/Button';
import { PaymentChip, PendingChip } from '../../../../components/order/OrderChips';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { formatWon } from '../../../../domain/money';
import { isActiveStatus } from '../../../../domain/orderStatus';
import { useLanguage } from '../../../../i18n';
import { changeOrderPaid, useAppDispatch } from '../../../../store';
import { sizes } from '../../../../theme';
import { CashReceiptRow } from '../../../payments/components/CashReceiptRow';
import { AmountRow } from './AmountRow';
import type { OrderDialogName } from './OrderDialogs';

interface PaymentSummaryProps {
  order: Order;
  onOpenDialog(name: OrderDialogName): void;
}

export function PaymentSummary({ order, onOpenDialog }: PaymentSummaryProps) {
  const { t } = useTranslation('orderDetail');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { amountPaid, balanceDue, refundDue, depositorName, cashReceiptNumber } = order;
  const formatAmount = (amount: number) => formatWon(amount, language);

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="row">{t('payment.total')}</Text>
        <Text variant="section">{formatAmount(order.total)}</Text>
      </Row>
      {amountPaid > 0 && balanceDue + refundDue > 0 && (
        <>
          <AmountRow label={t('payment.amountPaid')} amount={formatAmount(amountPaid)} />
          <AmountRow
            isDue
            label={t(refundDue > 0 ? 'payment.refundDue' : 'payment.balanceDue')}
            amount={formatAmount(balanceDue + refundDue)}
          />
        </>
      )}
      <Row style={isActiveStatus(order.status) && styles.state}>
        <Row fill wrap>
          <PaymentChip showsPaid order={order} />
          <PendingChip orderId={order.id} />
          {depositorName ? (
            <Text variant="small" color="secondaryText" style={styles.depositor}>
              {t('payment.depositor', { name: depositorName })}
            </Text>
          ) : null}
        </Row>
        {refundDue > 0 && (
          <Button
            variant="link"
            label={t('actions.recordRefund')}
            onPress={() => onOpenDialog('refund')}
          />
        )}
        {!order.paid && isActiveStatus(order.status) && (
          <Button
            variant="link"
            label={t('actions.markPaid')}
            onPress={() => dispatch(changeOrderPaid(order.id, true))}
          />
        )}
      </Row>
      {cashReceiptNumber ? <CashReceiptRow order={order} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Keeps its height when Mark paid disappears. A cancelled order's row can be empty.
  state: { minHeight: sizes.touchTarget },
  depositor: { flexShrink: 1 },
});
