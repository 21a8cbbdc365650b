import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignUpMutation } from '../../../api/generated';
import { Form } from '../../../components/form/Form';
import { FormError, SubmitButton } from '../../../components/form/FormActions';
import { EmailField, PasswordField } from '../../../components/form/TextField';
import type { RootScreenProps } from '../../../navigation/routes';
import { signIn, useAppDispatch } from '../../../store';
import { AuthFrame } from '../components/AuthFrame';
import { emailSchema, newPasswordSchema } from '../credentialSchemas';

const schema = z.object({ email: emailSchema, password: newPasswordSchema });

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [createAccount] = useSignUpMutation();

  const handleSubmit = async (credentials: z.output<typeof schema>) => {
    const { sessionToken } = await createAccount({ signUp: credentials }).unwrap();
    await dispatch(signIn(sessionToken));
  };

  return (
    <Form
      initialValues={{ email: '', password: '' }}
      schema={schema}
      onSubmit={handleSubmit}
      warnsBeforeDiscard={false}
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
    </Form>
  );
}
