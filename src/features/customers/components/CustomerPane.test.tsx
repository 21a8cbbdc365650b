import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildCustomer } from '../../../testing/builders';
import { buildErrorResponse, NO_RESPONSE } from '../../../testing/fakeServer';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton } from '../../../testing/userActions';
import { CustomerPane } from './CustomerPane';

const customer = buildCustomer({ orderCount: 3, totalSpent: 120000, noShowCount: 1 });
const updateRoute = `PATCH /customers/${customer.id}`;

function renderPane(options = {}) {
  return renderWithProviders(<CustomerPane customerId={customer.id} onBack={jest.fn()} />, {
    customers: [customer],
    ...options,
  });
}

test('shows the totals from the cache while offline', async () => {
  renderPane({ isOnline: false });

  expect(await screen.findByLabelText('Total spent ₩120,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('No-shows 1')).toBeOnTheScreen();
});

test('offers a retry when an uncached customer cannot be loaded', async () => {
  renderPane({ customers: [], responses: { [`GET /customers/${customer.id}`]: NO_RESPONSE } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('calls the customer', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  renderPane();

  await pressButton('Call');

  expect(openURL).toHaveBeenCalledWith('tel:+821055500142');
});

test('shows a note once it is saved', async () => {
  renderPane({
    responses: { [updateRoute]: ({ body }) => ({ ...customer, ...body, revision: 2 }) },
  });
  await pressButton('Add a note');

  await userEvent.paste(await screen.findByLabelText('Note'), 'No walnuts');
  await pressButton('Save');

  expect(await screen.findByText('No walnuts')).toBeOnTheScreen();
});

test("explains that a phone is another customer's", async () => {
  const fieldError = { path: 'phone', code: 'phone_taken', message: '' };
  renderPane({
    responses: { [updateRoute]: buildErrorResponse(422, 'invalid_fields', [fieldError]) },
  });
  await pressButton('Edit customer');

  await pressButton('Save');

  expect(await screen.findByText('Another customer has this number.')).toBeOnTheScreen();
});
