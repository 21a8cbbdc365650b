import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../../components/Card';
import { EmailField, TextField } from '../../../components/form/TextField';
import { createTextSchema } from '../../../components/form/validation';
import { useShop } from '../../../store';
import { ShopForm } from './ShopForm';

const MAX_BUSINESS_NAME_LENGTH = 60;
const MAX_REPRESENTATIVE_NAME_LENGTH = 40;
const MAX_REFUND_POLICY_LENGTH = 1000;

// The server checks the formats of the registration number and the e-mail address.
const schema = z.object({
  businessName: createTextSchema(MAX_BUSINESS_NAME_LENGTH, { isOptional: true }),
  representativeName: createTextSchema(MAX_REPRESENTATIVE_NAME_LENGTH, { isOptional: true }),
  businessRegistrationNumber: z.string(),
  contactEmail: z.string(),
  refundPolicy: createTextSchema(MAX_REFUND_POLICY_LENGTH, { isOptional: true }),
});

export function SellerDetailsPane() {
  const { t } = useTranslation('settings');
  const {
    businessName,
    representativeName,
    businessRegistrationNumber,
    contactEmail,
    refundPolicy,
  } = useShop();

  return (
    <ShopForm
      title={t('seller.title')}
      initialValues={{
        businessName,
        representativeName,
        businessRegistrationNumber,
        contactEmail,
        refundPolicy,
      }}
      schema={schema}
    >
      <Card title={t('seller.businessSection')} description={t('seller.description')}>
        <TextField
          name="businessName"
          label={t('seller.businessName')}
          characterLimit={MAX_BUSINESS_NAME_LENGTH}
        />
        <TextField
          name="representativeName"
          label={t('seller.representativeName')}
          characterLimit={MAX_REPRESENTATIVE_NAME_LENGTH}
        />
        <TextField
          name="businessRegistrationNumber"
          label={t('seller.registrationNumber')}
          placeholder="123-45-67890"
          inputMode="numeric"
        />
        <EmailField name="contactEmail" label={t('seller.contactEmail')} />
      </Card>
      <Card title={t('seller.refundPolicy')} description={t('seller.refundPolicyDescription')}>
        <TextField
          multiline
          isLabelHidden
          name="refundPolicy"
          label={t('seller.refundPolicy')}
          placeholder={t('seller.refundPolicyPlaceholder')}
          characterLimit={MAX_REFUND_POLICY_LENGTH}
        />
      </Card>
    </ShopForm>
  );
}
