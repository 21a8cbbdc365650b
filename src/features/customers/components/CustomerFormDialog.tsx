import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateCustomerMutation, type Customer } from '../../../api/generated';
import { FormDialog } from '../../../components/form/FormDialog';
import { PhoneField, TextField } from '../../../components/form/TextField';
import { createTextSchema } from '../../../components/form/validation';
import { formatPhone, parseMobilePhone } from '../../../domain/phone';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, optionalMobileSchema } from '../customerSchemas';

const customerSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  phone: optionalMobileSchema.transform(parseMobilePhone),
  note: createTextSchema(MAX_NOTE_LENGTH, { isOptional: true }),
});

interface CustomerFormDialogProps {
  customer: Customer;
  isVisible: boolean;
  onClose(): void;
}

export function CustomerFormDialog({ customer, ...dialogProps }: CustomerFormDialogProps) {
  const { t } = useTranslation('orders');
  const [updateCustomer] = useUpdateCustomerMutation();
  const { id, name, phone, note } = customer;

  return (
    <FormDialog
      title={t('customer.edit')}
      initialValues={{ name, phone: phone ? formatPhone(phone) : '', note }}
      schema={customerSchema}
      onSubmit={customerChanges => updateCustomer({ customerId: id, customerChanges }).unwrap()}
      {...dialogProps}
    >
      <TextField
        name="name"
        label={t('customer.name')}
        characterLimit={MAX_NAME_LENGTH}
        autoCorrect={false}
      />
      <PhoneField name="phone" label={t('customer.phone')} hint={t('customer.editHint')} />
      <TextField
        multiline
        name="note"
        label={t('customer.note')}
        placeholder={t('customer.noteExample')}
        characterLimit={MAX_NOTE_LENGTH}
      />
    </FormDialog>
  );
}
