import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildShop } from '../../../testing/builders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { PickupRulesPane } from './PickupRulesPane';

function renderPane(slots: object[] = []) {
  return renderWithProviders(<PickupRulesPane />, {
    shop: buildShop(),
    responses: { 'PATCH /shop': buildShop(), 'GET /pickup-days': { items: [{ slots }] } },
  });
}

test('saves the slot length, cutoff time and slot cap', async () => {
  const { server } = renderPane();

  await userEvent.press(screen.getByRole('radio', { name: '60 min' }));
  await userEvent.press(screen.getByRole('switch', { name: 'Daily cutoff time' }));
  await userEvent.press(screen.getByRole('switch', { name: 'Limit orders per slot' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(server.listRequests('PATCH /shop')).toMatchObject([
      { body: { slotMinutes: 60, cutoffTime: '18:00', slotCap: 2 } },
    ]),
  );
});

test('shows the first slot that the server offers', async () => {
  renderPane([
    { pickupAt: '2027-01-13T11:00:00+09:00', isAvailable: false },
    { pickupAt: '2027-01-13T11:30:00+09:00', isAvailable: true },
  ]);

  expect(await screen.findByText(/Wed, Jan 13 · 11:30/)).toBeOnTheScreen();
});

test('warns when no slot can be booked', async () => {
  renderPane();

  expect(await screen.findByText(/Customers cannot book/)).toBeOnTheScreen();
});
