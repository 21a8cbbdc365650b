import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/dialog/Dialog';
import { usePromptDialog } from '../../../components/dialog/usePromptDialog';
import { LabelledValue } from '../../../components/LabelledValue';
import { PaymentChip, StatusChip } from '../../../components/order/OrderChips';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { useFormatEventTime } from '../../../hooks/useFormatEventTime';
import { useLanguage } from '../../../i18n';
import {
  canApplyCommand,
  selectOrderById,
  useAppSelector,
  useNow,
  type OrderEntry,
} from '../../../store';
import { palette, radii, spacing } from '../../../theme';

export type ConflictChoice = 'applyAgain' | 'viewOrder';

interface ConflictDialogProps {
  entry: OrderEntry;
  onSettle(choice: ConflictChoice | undefined): void;
}

function CommandSummary({ entry: { command, actedAt } }: { entry: OrderEntry }) {
  const { t } = useTranslation(['sync', 'orderDetail']);
  const formatEventTime = useFormatEventTime();
  const isStatus = command.type === 'changeOrderStatus';
  const change = isStatus
    ? t(`orderDetail:status.${command.status}`)
    : t(command.paid ? 'orderDetail:payment.paid' : 'orderDetail:payment.unpaid');

  return (
    <LabelledValue label={`${t('alert.yourChange')} · ${formatEventTime(actedAt)}`}>
      <Text variant="bodyStrong">{change}</Text>
      {isStatus && command.reason ? <Text variant="small">{command.reason}</Text> : null}
    </LabelledValue>
  );
}

export function ConflictDialog({ entry, onSettle }: ConflictDialogProps) {
  const { t } = useTranslation(['sync', 'common']);
  const language = useLanguage();
  const now = useNow();
  const { dialogProps, closeWithResult } = usePromptDialog(onSettle);
  const order = useAppSelector(state => selectOrderById(state, entry.command.orderId));

  const outcome = entry.state === 'pending' ? 'refused' : entry.state;
  const isOrderDeleted = !order || entry.errorCode === 'not_found';
  const canApplyAgain =
    !isOrderDeleted && outcome !== 'commandWon' && canApplyCommand(order, entry.command, now);
  const choice = canApplyAgain ? 'applyAgain' : 'viewOrder';

  return (
    <Dialog
      {...dialogProps}
      title={t(`alert.${outcome}.title`)}
      message={t(isOrderDeleted ? 'alert.orderDeleted' : `alert.${outcome}.message`)}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t(canApplyAgain ? 'alert.keep' : 'common:close')}
            onPress={dialogProps.onClose}
          />
          {!isOrderDeleted && (
            <Button fill label={t(`alert.${choice}`)} onPress={() => closeWithResult(choice)} />
          )}
        </>
      }
    >
      <Column gap="md" style={styles.facts}>
        {order && (
          <LabelledValue label={`${t('alert.order')} #${order.number}`}>
            <Text variant="bodyStrong">{order.customerName}</Text>
            <Text variant="small">{formatSeoulDateTime(order.pickupAt, language)}</Text>
          </LabelledValue>
        )}
        <CommandSummary entry={entry} />
        {!isOrderDeleted && (
          <LabelledValue label={t('alert.currentState')}>
            <Row wrap gap="xs">
              <StatusChip status={order.status} />
              <PaymentChip showsPaid order={order} />
            </Row>
          </LabelledValue>
        )}
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  facts: { padding: spacing.lg, borderRadius: radii.md, backgroundColor: palette.page },
});
