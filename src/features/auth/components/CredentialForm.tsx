import { Form, type FormProps } from '../../../components/form/Form';
import { signIn, useAppDispatch } from '../../../store';

interface Credentials {
  email: string;
  password: string;
}

interface CredentialFormProps
  extends Pick<FormProps<Credentials, Credentials>, 'schema' | 'children'> {
  createSession(credentials: Credentials): Promise<{ sessionToken: string }>;
}

/** An e-mail and password form that signs in with the token from `createSession`. */
export function CredentialForm({ createSession, ...props }: CredentialFormProps) {
  const dispatch = useAppDispatch();

  const handleSubmit = async (credentials: Credentials) => {
    const { sessionToken } = await createSession(credentials);
    await dispatch(signIn(sessionToken));
  };

  return (
    <Form
      initialValues={{ email: '', password: '' }}
      onSubmit={handleSubmit}
      warnsBeforeDiscard={false}
      {...props}
    />
  );
}
