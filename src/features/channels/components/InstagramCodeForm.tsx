import type { FormikHelpers } from 'formik';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { toApiError } from '../../../api/errors';
import { useConfirmInstagramAuthorizationMutation } from '../../../api/generated';
import { Form } from '../../../components/form/Form';
import { FormError, SubmitButton } from '../../../components/form/FormActions';
import { TextField } from '../../../components/form/TextField';

const schema = z.object({
  confirmationCode: z
    .string()
    .overwrite(text => text.replace(/\D/g, ''))
    .min(1, 'required'),
});

type CodeValues = z.infer<typeof schema>;

export function InstagramCodeForm() {
  const { t } = useTranslation('channels');
  const [confirmAuthorization] = useConfirmInstagramAuthorizationMutation();

  const handleSubmit = async (values: CodeValues, { setStatus }: FormikHelpers<CodeValues>) => {
    try {
      await confirmAuthorization({ authorizationConfirmation: values }).unwrap();
    } catch (error) {
      // The shared text of this code speaks of a pasted key.
      if (toApiError(error).code !== 'channel_credential_rejected') {
        throw error;
      }
      setStatus(t('instagram.rejected'));
      return false;
    }
    return true;
  };

  return (
    <Form
      initialValues={{ confirmationCode: '' }}
      schema={schema}
      warnsBeforeDiscard={false}
      onSubmit={handleSubmit}
    >
      <TextField
        name="confirmationCode"
        label={t('instagram.codeLabel')}
        inputMode="numeric"
        autoComplete="off"
        submitsOnReturn
      />
      <FormError />
      <SubmitButton label={t('connect')} />
    </Form>
  );
}
