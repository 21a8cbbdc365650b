import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignInMutation } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormError, SubmitButton } from '../../../components/form/FormActions';
import { EmailField, PasswordField } from '../../../components/form/TextField';
import { Column } from '../../../components/Stack';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectSessionEndReason, useAppSelector } from '../../../store';
import { AuthFrame } from '../components/AuthFrame';
import { CredentialForm } from '../components/CredentialForm';
import { currentPasswordSchema, emailSchema } from '../credentialSchemas';

const schema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const endReason = useAppSelector(selectSessionEndReason);
  const [requestSession] = useSignInMutation();

  return (
    <CredentialForm
      schema={schema}
      createSession={credentials => requestSession({ signIn: credentials }).unwrap()}
    >
      {({ values }) => (
        <AuthFrame title={t('signIn.title')} message={t('signIn.message')}>
          {endReason && endReason !== 'signedOut' && (
            <Banner isInset tone="warning" message={t(`sessionEnded.${endReason}`)} />
          )}
          <EmailField name="email" label={t('email')} textContentType="username" />
          <PasswordField
            name="password"
            label={t('password')}
            autoComplete="current-password"
            submitsOnReturn
          />
          <FormError />
          <SubmitButton label={t('signIn.submit')} />
          <Column gap="xs">
            <Button
              variant="secondary"
              label={t('signIn.openSignUp')}
              onPress={() => navigation.navigate('SignUp')}
            />
            <Button
              variant="link"
              label={t('signIn.openForgotPassword')}
              onPress={() => navigation.navigate('ForgotPassword', { email: values.email })}
            />
          </Column>
        </AuthFrame>
      )}
    </CredentialForm>
  );
}
