import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRequestPasswordResetMutation } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Form } from '../../../components/form/Form';
import { FormError, SubmitButton } from '../../../components/form/FormActions';
import { EmailField } from '../../../components/form/TextField';
import { useLanguage } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/routes';
import { AuthFrame } from '../components/AuthFrame';
import { emailSchema } from '../credentialSchemas';

const schema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ navigation, route }: RootScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const goBack = () => navigation.goBack();

  const handleSubmit = async ({ email }: z.output<typeof schema>) => {
    setRequestedEmail(undefined);
    await requestPasswordReset({ passwordResetRequest: { email, language } }).unwrap();
    setRequestedEmail(email);
  };

  return (
    <Form
      initialValues={{ email: route.params.email }}
      schema={schema}
      onSubmit={handleSubmit}
      warnsBeforeDiscard={false}
    >
      <AuthFrame
        title={t('forgotPassword.title')}
        message={t('forgotPassword.message')}
        onBack={goBack}
      >
        <EmailField name="email" label={t('email')} submitsOnReturn />
        <FormError />
        {requestedEmail ? (
          <>
            <Banner
              isInset
              tone="success"
              message={t('forgotPassword.sent', { email: requestedEmail })}
            />
            <Button label={t('forgotPassword.backToSignIn')} onPress={goBack} />
            <SubmitButton variant="secondary" label={t('forgotPassword.resend')} />
          </>
        ) : (
          <SubmitButton label={t('forgotPassword.submit')} />
        )}
      </AuthFrame>
    </Form>
  );
}
