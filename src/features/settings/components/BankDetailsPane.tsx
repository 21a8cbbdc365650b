import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../../components/Card';
import { OptionalStepperField } from '../../../components/form/OptionalStepperField';
import { TextField } from '../../../components/form/TextField';
import { createTextSchema } from '../../../components/form/validation';
import { useShop } from '../../../store';
import { BankDetailsPreview } from './BankDetailsPreview';
import { ShopForm } from './ShopForm';

const MAX_BANK_INFO_LENGTH = 200;
const MAX_DEADLINE_HOURS = 168;

const schema = z.object({
  bankInfo: createTextSchema(MAX_BANK_INFO_LENGTH, { isOptional: true }),
  paymentDeadlineHours: z.int().nullable(),
});

export function BankDetailsPane() {
  const { t } = useTranslation(['settings', 'payments']);
  const { bankInfo, paymentDeadlineHours } = useShop();

  return (
    <ShopForm
      title={t('bank.title')}
      initialValues={{ bankInfo, paymentDeadlineHours }}
      schema={schema}
    >
      <Card title={t('bank.section')} description={t('bank.description')}>
        <TextField
          multiline
          name="bankInfo"
          label={t('bank.field')}
          placeholder={t('bank.placeholder')}
          characterLimit={MAX_BANK_INFO_LENGTH}
        />
      </Card>
      <Card>
        <OptionalStepperField
          name="paymentDeadlineHours"
          switchLabel={t('payments:deadline.title')}
          description={t('payments:deadline.description')}
          stepperLabel={t('payments:deadline.hours')}
          defaultValue={24}
          min={1}
          max={MAX_DEADLINE_HOURS}
        />
      </Card>
      <BankDetailsPreview />
    </ShopForm>
  );
}
