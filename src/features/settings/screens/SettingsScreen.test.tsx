import { act, screen, userEvent } from '@testing-library/react-native';

import { changeOrderPaid } from '../../../store';
import { buildOrder, buildShop } from '../../../testing/builders';
import { buildErrorResponse } from '../../../testing/fakeServer';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton } from '../../../testing/userActions';
import { SettingsScreen } from './SettingsScreen';

const shop = buildShop({ name: '버터문', bankInfo: '' });

function renderPane(selectedId: string | undefined, options = {}) {
  return renderWithProviders(<SettingsScreen />, { shop, params: { selectedId }, ...options });
}

test('saving bank details sends only that field and updates the list', async () => {
  const savedShop = { ...shop, bankInfo: 'KB 123-45', revision: shop.revision + 1 };
  const { server } = renderPane('bank', { responses: { 'PATCH /shop': savedShop } });

  await userEvent.paste(screen.getByLabelText('Bank, account number and holder'), 'KB 123-45');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /KB 123-45/ })).toBeOnTheScreen();
  expect(server.listRequests('PATCH /shop')[0].body).toEqual({ bankInfo: 'KB 123-45' });
});

test('warns that a new slug breaks shared links', async () => {
  renderPane('profile');

  await userEvent.paste(screen.getByLabelText('Order form address'), 'another-address');

  expect(screen.getByText(/already shared will stop working/)).toBeOnTheScreen();
});

test('shows a wrong current password beside its field', async () => {
  const fieldError = { path: 'currentPassword', code: 'wrong_password', message: '' };
  renderPane('password', {
    responses: {
      'POST /account/password': buildErrorResponse(422, 'invalid_fields', [fieldError]),
    },
  });

  await userEvent.paste(screen.getByLabelText('Current password'), 'guess');
  await userEvent.paste(screen.getByLabelText('New password'), 'long enough');
  await pressButton('Save');

  expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
});

test("account deletion is disabled until the shop's name is typed", async () => {
  renderPane('deleteAccount');
  const deleteButton = screen.getByRole('button', { name: 'Delete account permanently' });

  await userEvent.paste(screen.getByLabelText('Shop name'), '버터');
  expect(deleteButton).toBeDisabled();
  await userEvent.paste(screen.getByLabelText('Shop name'), '버터문');

  expect(deleteButton).toBeEnabled();
});

test('signing out names the changes that would be lost', async () => {
  const order = buildOrder();
  const { store } = renderPane(undefined, { orders: [order], isOnline: false });
  await act(async () => store.dispatch(changeOrderPaid(order.id, true)));

  await pressButton(/^Sign out/);

  expect(
    await screen.findByText("1 change hasn't been sent yet and will be lost."),
  ).toBeOnTheScreen();
});
