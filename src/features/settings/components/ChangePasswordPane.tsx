import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useChangePasswordMutation } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Form } from '../../../components/form/Form';
import { FormActionBar } from '../../../components/form/FormActions';
import { PasswordField } from '../../../components/form/TextField';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { showToast } from '../../../components/Toast';
import { useSelection } from '../../../navigation/useSelection';
import { currentPasswordSchema, newPasswordSchema } from '../../auth/credentialSchemas';

const schema = z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function ChangePasswordPane() {
  const { t } = useTranslation(['settings', 'auth']);
  const { replaceSelection } = useSelection();
  const [changePassword] = useChangePasswordMutation();

  const handleSubmit = async (passwordChange: z.output<typeof schema>) => {
    await changePassword({ passwordChange }).unwrap();
    showToast({ message: t('password.changed') });
    replaceSelection(undefined);
  };

  return (
    <Form
      initialValues={{ currentPassword: '', newPassword: '' }}
      schema={schema}
      onSubmit={handleSubmit}
    >
      <PaneHeader title={t('password.title')} />
      <ScrollPane>
        <Card>
          <PasswordField
            name="currentPassword"
            label={t('password.current')}
            autoComplete="current-password"
          />
          <PasswordField
            name="newPassword"
            label={t('password.new')}
            hint={t('auth:passwordHint')}
            autoComplete="new-password"
            submitsOnReturn
          />
        </Card>
        <Banner isInset message={t('password.description')} />
      </ScrollPane>
      <FormActionBar />
    </Form>
  );
}
