import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ShopSetupScreen } from './ShopSetupScreen';

async function renderFilledForm(responses = {}) {
  const { server } = renderWithProviders(<ShopSetupScreen />, { responses });
  await userEvent.paste(screen.getByLabelText('Shop name'), 'Butter Moon');
  await userEvent.paste(screen.getByLabelText('Shop phone'), '0507-1234-5678');
  await userEvent.paste(screen.getByLabelText('Order form address'), 'Butter-Moon');

  return async function submitForm() {
    await userEvent.press(screen.getByRole('button', { name: 'Create shop' }));
    return server.listRequests('POST /shop')[0]?.body;
  };
}

async function pickTime(label: RegExp, time: string) {
  await userEvent.press(screen.getByRole('button', { name: label }));
  fireEvent.changeText(screen.getByLabelText('Picker'), time);
}

test('defaults to a lead time of 2 days and no daily cap', async () => {
  const submitForm = await renderFilledForm();

  expect(await submitForm()).toMatchObject({ slug: 'butter-moon', leadDays: 2, dailyCap: null });
});

test('one opening time applies to every open day', async () => {
  const submitForm = await renderFilledForm();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));
  await pickTime(/^Opens/, '10:00');

  const openDay = { open: '10:00', close: '19:00' };
  expect((await submitForm()).hours).toMatchObject({ 0: openDay, 1: null, 6: openDay });
});

test('one day can have its own hours', async () => {
  const submitForm = await renderFilledForm();

  await userEvent.press(screen.getByRole('switch', { name: 'Different hours on some days' }));
  await pickTime(/^Saturday Closes/, '16:00');

  expect((await submitForm()).hours).toMatchObject({
    5: { close: '19:00' },
    6: { close: '16:00' },
  });
});

test('refuses a closing time before the opening time', async () => {
  const submitForm = await renderFilledForm();

  await pickTime(/^Closes/, '09:00');

  expect(await submitForm()).toBeUndefined();
  expect(screen.getByText('Closing time must be after opening time.')).toBeOnTheScreen();
});

test('reports a taken slug before the form is submitted', async () => {
  await renderFilledForm({ 'GET /shop/slug-availability': { available: false } });

  expect(await screen.findByText('Another shop uses this address.')).toBeOnTheScreen();
});
