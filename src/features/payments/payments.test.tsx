import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildOrder } from '../../testing/builders';
import { buildErrorResponse } from '../../testing/fakeServer';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { PaymentsScreen } from './screens/PaymentsScreen';

const order = buildOrder();
const getButton = name => screen.findByRole('button', { name });

async function reviewAlert(itemValues, recordResponse: unknown = { items: [] }) {
  const item = {
    text: 'alert',
    depositorName: '김서연',
    amount: 32000,
    match: 'exact',
    candidates: [order],
    isPossibleDuplicate: false,
    ...itemValues,
  };
  const handles = renderWithProviders(<PaymentsScreen />, {
    orders: [order],
    responses: {
      'POST /deposits/parse': { items: [item], skippedAlerts: [] },
      'POST /deposits': recordResponse,
    },
  });
  await userEvent.paste(screen.getByLabelText('Bank alerts'), 'alert');
  await userEvent.press(await getButton('Find orders'));
  return handles;
}

test('records exact matches with the balance that the owner saw', async () => {
  const { server } = await reviewAlert({});

  await userEvent.press(await getButton('Record 1 payment'));

  await screen.findByText('No deposits left to record.');
  expect(server.listRequests('POST /deposits')[0].body.items).toEqual([
    {
      text: 'alert',
      orderId: order.id,
      expectedBalanceDue: order.balanceDue,
      isSecondPayment: false,
    },
  ]);
});

test('asks whether an identical alert without a time is a second payment', async () => {
  await reviewAlert({ match: 'ambiguous', isPossibleDuplicate: true });

  expect(await screen.findByText(/Is this a second payment/)).toBeOnTheScreen();
});

test('keeps a deposit in the review when recording it fails', async () => {
  await reviewAlert({}, buildErrorResponse(409, 'balance_changed'));

  await userEvent.press(await getButton('Record 1 payment'));

  await screen.findByText(/balance has changed/);
  expect(await getButton('Record 1 payment')).toBeEnabled();
});

describe('a paste with too many deposits', () => {
  const MESSAGE = 'Paste up to 200 deposits at a time.';

  async function submitRefusedAlerts() {
    const fieldErrors = [{ path: 'text', code: 'too_many_deposits', message: '' }];
    renderWithProviders(<PaymentsScreen />, {
      responses: { 'POST /deposits/parse': buildErrorResponse(422, 'invalid_fields', fieldErrors) },
    });
    await userEvent.paste(screen.getByLabelText('Bank alerts'), 'alerts');
    await userEvent.press(await getButton('Find orders'));
    await screen.findByText(MESSAGE);
  }

  test('stays in the field', async () => {
    await submitRefusedAlerts();

    expect(screen.getByLabelText('Bank alerts')).toHaveDisplayValue('alerts');
  });

  test('loses its error once the text changes', async () => {
    await submitRefusedAlerts();

    await userEvent.paste(screen.getByLabelText('Bank alerts'), 'fewer alerts');

    await waitFor(() => expect(screen.queryByText(MESSAGE)).toBeNull());
  });
});

test('cancels an overdue order from the list after a confirmation', async () => {
  const overdueOrder = buildOrder({ paymentDueAt: '2027-01-11T09:00:00+09:00' });
  const { server } = renderWithProviders(<PaymentsScreen />, { orders: [overdueOrder] });
  const listCancellations = () => server.listRequests(`POST /orders/${overdueOrder.id}/status`);
  await userEvent.press(screen.getByRole('radio', { name: 'Unpaid 1' }));

  await userEvent.press(await getButton('Cancel order'));
  expect(listCancellations()).toHaveLength(0);
  await userEvent.press((await screen.findAllByRole('button', { name: 'Cancel order' })).at(-1)!);

  await waitFor(() => expect(listCancellations()[0].body.status).toBe('cancelled'));
});
