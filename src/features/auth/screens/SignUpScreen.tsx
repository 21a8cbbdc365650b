import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignUpMutation } from '../../../api/generated';
import { FormError, SubmitButton } from '../../../components/form/FormActions';
import { EmailField, PasswordField } from '../../../components/form/TextField';
import type { RootScreenProps } from '../../../navigation/routes';
import { AuthFrame } from '../components/AuthFrame';
import { CredentialForm } from '../components/CredentialForm';
import { emailSchema, newPasswordSchema } from '../credentialSchemas';

const schema = z.object({ email: emailSchema, password: newPasswordSchema });

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const [createAccount] = useSignUpMutation();

  return (
    <CredentialForm
      schema={schema}
      createSession={credentials => createAccount({ signUp: credentials }).unwrap()}
    >
      <AuthFrame
        title={t('signUp.title')}
        message={t('signUp.message')}
        onBack={() => navigation.goBack()}
      >
        <EmailField name="email" label={t('email')} textContentType="username" />
        <PasswordField
          name="password"
          label={t('password')}
          hint={t('passwordHint')}
          autoComplete="new-password"
          submitsOnReturn
        />
        <FormError />
        <SubmitButton label={t('signUp.submit')} />
      </AuthFrame>
    </CredentialForm>
  );
}
