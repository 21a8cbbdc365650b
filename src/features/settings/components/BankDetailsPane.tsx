import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';
import { createTextSchema } from '../../../components/form/validation';
import { Text } from '../../../components/Text';
import { useShop } from '../../../store';
import { ShopForm } from './ShopForm';

const BANK_INFO_LIMIT = 200;

const schema = z.object({ bankInfo: createTextSchema(BANK_INFO_LIMIT, { isOptional: true }) });

export function BankDetailsPane() {
  const { t } = useTranslation('settings');
  const { bankInfo } = useShop();

  return (
    <ShopForm title={t('bank.title')} initialValues={{ bankInfo }} schema={schema}>
      <Card>
        <Text color="secondaryText">{t('bank.description')}</Text>
        <TextField
          multiline
          name="bankInfo"
          label={t('bank.field')}
          placeholder={t('bank.placeholder')}
          characterLimit={BANK_INFO_LIMIT}
        />
      </Card>
    </ShopForm>
  );
}
