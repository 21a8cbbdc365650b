import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignInMutation } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Form } from '../../../components/form/Form';
import { FormError, SubmitButton } from '../../../components/form/FormActions';
import { EmailField, PasswordField } from '../../../components/form/TextField';
import { Column } from '../../../components/Stack';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectSessionEndReason, signIn, useAppDispatch, useAppSelector } from '../../../store';
import { AuthFrame } from '../components/AuthFrame';
import { currentPasswordSchema, emailSchema } from '../credentialSchemas';

const schema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const endReason = useAppSelector(selectSessionEndReason);
  const [requestSession] = useSignInMutation();

  const handleSubmit = async (credentials: z.output<typeof schema>) => {
    const { sessionToken } = await requestSession({ signIn: credentials }).unwrap();
    await dispatch(signIn(sessionToken));
  };

  return (
    <Form
      initialValues={{ email: '', password: '' }}
      schema={schema}
      onSubmit={handleSubmit}
      warnsBeforeDiscard={false}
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
    </Form>
  );
}
