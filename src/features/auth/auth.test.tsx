import { screen, userEvent } from '@testing-library/react-native';

import { RootNavigator } from '../../navigation/RootNavigator';
import { buildErrorResponse, NO_RESPONSE } from '../../testing/fakeServer';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { pressButton } from '../../testing/userActions';

function renderSignedOut(responses = {}) {
  return renderWithProviders(<RootNavigator />, {
    isNavigator: true,
    isSignedIn: false,
    responses,
  });
}

async function submitCredentials(buttonName: string, password = 'long enough') {
  await userEvent.paste(screen.getByLabelText('E-mail'), 'owner@danji.example ');
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton(buttonName);
}

test('a refused sign-in shows the reason inline', async () => {
  renderSignedOut({ 'POST /auth/login': buildErrorResponse(401, 'invalid_credentials') });

  await submitCredentials('Sign in');

  expect(await screen.findByText('The e-mail or password is incorrect.')).toBeOnTheScreen();
});

test('an unreachable server asks for a retry and keeps the password', async () => {
  renderSignedOut({ 'POST /auth/login': NO_RESPONSE });

  await submitCredentials('Sign in');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('long enough');
});

test('sign-in trims the e-mail address but not the password', async () => {
  const { server } = renderSignedOut();

  await submitCredentials('Sign in', ' spaced ');

  expect(server.listRequests('POST /auth/login')[0].body).toEqual({
    email: 'owner@danji.example',
    password: ' spaced ',
  });
});

test('sign-up refuses a short password without a request', async () => {
  const { server } = renderSignedOut();
  await pressButton('Create an account');

  await submitCredentials('Sign up', 'short');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/signup')).toEqual([]);
});

test('a password reset uses the address typed on the sign-in screen', async () => {
  const { server } = renderSignedOut({ 'POST /auth/password-reset': null });
  await userEvent.paste(screen.getByLabelText('E-mail'), 'owner@danji.example');

  await pressButton('Forgot your password?');
  await pressButton('Send reset link');

  expect(await screen.findByText(/a link is on its way/)).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/password-reset')[0].body).toEqual({
    email: 'owner@danji.example',
    language: 'en',
  });
});
