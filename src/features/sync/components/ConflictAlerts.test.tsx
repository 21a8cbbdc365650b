import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { changeOrderStatus, selectOutboxEntries } from '../../../store';
import { buildOrder } from '../../../testing/builders';
import { buildErrorResponse } from '../../../testing/fakeServer';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ConflictAlerts } from './ConflictAlerts';

const order = buildOrder();
const ROUTE = `POST /orders/${order.id}/status`;
const lostResult = { ...order, revision: 2, conflict: 'commandLost' };

async function confirmOrder(response) {
  const testStore = renderWithProviders(<ConflictAlerts />, {
    orders: [order],
    responses: { [ROUTE]: response },
  });
  await act(async () => testStore.store.dispatch(changeOrderStatus(order.id, 'confirmed')));
  await screen.findByText(/^Your change · /);
  return testStore;
}

test('a lost command is shown beside the current state', async () => {
  await confirmOrder(lostResult);

  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  expect(screen.getByText('Requested')).toBeOnTheScreen();
});

test('Apply again sends the lost command once more', async () => {
  const { server } = await confirmOrder(lostResult);
  server.respond(ROUTE, { ...order, revision: 3, status: 'confirmed' });

  await userEvent.press(screen.getByRole('button', { name: 'Apply again' }));

  await waitFor(() => expect(server.listRequests(ROUTE)).toHaveLength(2));
});

test('a lost command that is now illegal cannot be applied again', async () => {
  await confirmOrder({ ...lostResult, status: 'cancelled' });

  expect(screen.queryByRole('button', { name: 'Apply again' })).toBeNull();
});

test('a command for a deleted order says that the order is gone', async () => {
  await confirmOrder(buildErrorResponse(404, 'not_found'));

  expect(screen.getByText('The order was deleted on another device.')).toBeOnTheScreen();
});

test('closing the alert of a command that won removes its entry', async () => {
  const { store } = await confirmOrder({
    ...lostResult,
    status: 'confirmed',
    conflict: 'commandWon',
  });

  await userEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

  await waitFor(() => expect(selectOutboxEntries(store.getState())).toEqual([]));
});
