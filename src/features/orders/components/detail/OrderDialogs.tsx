import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  useRecordOrderPaymentMutation,
  useRecordOrderRefundMutation,
  useUpdateOrderMutation,
  type Order,
} from '../../../../api/generated';
import { Banner } from '../../../../components/Banner';
import { FormDialog } from '../../../../components/form/FormDialog';
import { MoneyField } from '../../../../components/form/MoneyField';
import { TextField } from '../../../../components/form/TextField';
import { createTextSchema } from '../../../../components/form/validation';
import { Pill } from '../../../../components/Pill';
import { Row } from '../../../../components/Stack';
import { formatWon } from '../../../../domain/money';
import { useLanguage } from '../../../../i18n';
import {
  changeOrderStatus,
  selectIsOnline,
  useAppDispatch,
  useAppSelector,
} from '../../../../store';
import { MAX_NOTE_LENGTH } from '../../../customers/customerSchemas';

const MAX_REASON_LENGTH = 200;

const rejectionSchema = z.object({ reason: createTextSchema(MAX_REASON_LENGTH) });
const noteSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH, { isOptional: true }) });

export type OrderDialogName = 'reject' | 'payment' | 'refund' | 'note';

interface OrderDialogProps {
  order: Order;
  isVisible: boolean;
  onClose(): void;
}

function RejectDialog({ order, ...dialogProps }: OrderDialogProps) {
  const { t } = useTranslation('orderDetail');
  const dispatch = useAppDispatch();
  const suggestions = Object.values(t('reject.suggestions', { returnObjects: true }));

  return (
    <FormDialog
      {...dialogProps}
      isDestructive
      title={t('reject.title', { name: order.customerName })}
      message={t('reject.message')}
      submitLabel={t('reject.submit')}
      initialValues={{ reason: '' }}
      schema={rejectionSchema}
      onSubmit={({ reason }) => dispatch(changeOrderStatus(order.id, 'rejected', { reason }))}
    >
      {({ setFieldValue }) => (
        <>
          <TextField
            multiline
            name="reason"
            label={t('reject.reason')}
            characterLimit={MAX_REASON_LENGTH}
          />
          <Row wrap>
            {suggestions.map(reason => (
              <Pill key={reason} label={reason} onPress={() => setFieldValue('reason', reason)} />
            ))}
          </Row>
        </>
      )}
    </FormDialog>
  );
}

function AmountDialog({ order, isRefund, ...dialogProps }: OrderDialogProps & { isRefund?: true }) {
  const { t } = useTranslation('orderDetail');
  const language = useLanguage();
  const isOnline = useAppSelector(selectIsOnline);
  const [recordPayment] = useRecordOrderPaymentMutation();
  const [recordRefund] = useRecordOrderRefundMutation();
  const recordAmount = isRefund ? recordRefund : recordPayment;
  const title = t(isRefund ? 'actions.recordRefund' : 'actions.recordPayment');

  const amountSchema = z.int().min(1);
  const refundSchema = amountSchema.max(
    order.amountPaid,
    t('payment.exceedsAmountPaid', { amount: formatWon(order.amountPaid, language) }),
  );

  return (
    <FormDialog
      {...dialogProps}
      title={title}
      submitLabel={title}
      initialValues={{ amount: (isRefund ? order.refundDue : order.balanceDue) || null }}
      schema={z.object({ amount: isRefund ? refundSchema : amountSchema })}
      onSubmit={amount => recordAmount({ orderId: order.id, amount }).unwrap()}
    >
      {!isOnline && (
        <Banner isInset icon="cloud-offline-outline" message={t('payment.needsConnection')} />
      )}
      <MoneyField submitsOnReturn name="amount" label={t('payment.amount')} />
    </FormDialog>
  );
}

function NoteDialog({ order, ...dialogProps }: OrderDialogProps) {
  const { t } = useTranslation('orderDetail');
  const [updateOrder] = useUpdateOrderMutation();

  return (
    <FormDialog
      {...dialogProps}
      title={t(order.note ? 'actions.editNote' : 'actions.addNote')}
      message={t('noteHint')}
      initialValues={{ note: order.note }}
      schema={noteSchema}
      onSubmit={orderChanges => updateOrder({ orderId: order.id, orderChanges }).unwrap()}
    >
      <TextField multiline name="note" label={t('note')} characterLimit={MAX_NOTE_LENGTH} />
    </FormDialog>
  );
}

export function OrderDialogs({
  dialog,
  ...props
}: Omit<OrderDialogProps, 'isVisible'> & { dialog: OrderDialogName | null }) {
  return (
    <>
      <RejectDialog {...props} isVisible={dialog === 'reject'} />
      <AmountDialog {...props} isVisible={dialog === 'payment'} />
      <AmountDialog {...props} isRefund isVisible={dialog === 'refund'} />
      <NoteDialog {...props} isVisible={dialog === 'note'} />
    </>
  );
}
