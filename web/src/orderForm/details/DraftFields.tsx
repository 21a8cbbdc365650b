import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useOrderForm } from '../OrderFormContext';

function useDraftField(name: 'customerName' | 'phone' | 'depositorName' | 'cashReceiptNumber') {
  const { draft, updateDraft, errors } = useOrderForm();
  return {
    value: draft[name],
    onChange: (value: string) => updateDraft({ [name]: value }),
    error: useErrorMessage()(errors[name]),
  };
}

export function NameField() {
  const { t } = useTranslation();
  const fieldProps = useDraftField('customerName');
  return <TextField required label={t('details.name')} autoComplete="name" {...fieldProps} />;
}

export function PhoneField() {
  const { t } = useTranslation();
  return (
    <TextField
      required
      label={t('details.phone')}
      helpText={t('details.phoneHelp')}
      type="tel"
      autoComplete="tel-national"
      placeholder="010-0000-0000"
      {...useDraftField('phone')}
    />
  );
}

export function PaymentFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('details.depositorName')}
        helpText={t('details.depositorNameHelp')}
        autoComplete="off"
        {...useDraftField('depositorName')}
      />
      <TextField
        label={t('details.cashReceiptNumber')}
        helpText={t('details.cashReceiptNumberHelp')}
        inputMode="numeric"
        autoComplete="off"
        {...useDraftField('cashReceiptNumber')}
      />
    </>
  );
}
