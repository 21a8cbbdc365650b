import { useTranslation } from 'react-i18next';

import { useChangeCashReceiptMutation, type Order } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { formatPhone, parseMobilePhone } from '../../../domain/phone';

export function CashReceiptRow({ order }: { order: Order }) {
  const { t } = useTranslation('payments');
  const [changeCashReceipt, { isLoading }] = useChangeCashReceiptMutation();
  const isIssued = order.cashReceiptIssuedAt !== null;
  const mobilePhone = parseMobilePhone(order.cashReceiptNumber);

  const toggleIssued = () =>
    changeCashReceipt({ orderId: order.id, cashReceiptChange: { issued: !isIssued } })
      .unwrap()
      .catch(showErrorToast);

  return (
    <Row>
      <Column fill>
        <Text variant="label" color="secondaryText">
          {t(isIssued ? 'cashReceipt.issued' : 'cashReceipt.requested')}
        </Text>
        <Text selectable>{mobilePhone ? formatPhone(mobilePhone) : order.cashReceiptNumber}</Text>
      </Column>
      {(isIssued || order.paid) && (
        <Button
          variant="link"
          label={t(isIssued ? 'cashReceipt.markNotIssued' : 'cashReceipt.markIssued')}
          isLoading={isLoading}
          onPress={toggleIssued}
        />
      )}
    </Row>
  );
}
