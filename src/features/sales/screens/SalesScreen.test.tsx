import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { NO_RESPONSE } from '../../../testing/fakeServer';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { SalesScreen } from './SalesScreen';

const SALES_ROUTE = 'GET /reports/sales';

const REPORT = {
  orderCount: 3,
  revenue: 120000,
  days: [
    { date: '2027-01-01', orderCount: 1, revenue: 40000 },
    { date: '2027-01-02', orderCount: 2, revenue: 80000 },
  ],
  months: [{ date: '2027-01-01', orderCount: 3, revenue: 120000 }],
  bestSellers: [{ menuItemId: 'cake', name: 'Cake', photoUrl: null, quantity: 3, revenue: 120000 }],
  channels: [{ channel: 'kakao', orderCount: 3, revenue: 120000 }],
  noShows: { count: 1, total: 300 },
  repeatCustomers: { count: 1, total: 2 },
};

const renderSales = (report: unknown = REPORT, responses = {}) =>
  renderWithProviders(<SalesScreen />, { responses: { [SALES_ROUTE]: report, ...responses } });

test('shows each rate with the counts behind it', async () => {
  renderSales();

  expect(await screen.findByLabelText('No-show rate, 0.3%, 1 of 300 pickups')).toBeOnTheScreen();
  expect(screen.getByLabelText('Repeat rate, 50%, 1 of 2 customers')).toBeOnTheScreen();
});

test('shows a dash for a rate without data', async () => {
  renderSales({ ...REPORT, noShows: { count: 0, total: 0 } });

  expect(await screen.findByLabelText(/^No-show rate, –/)).toBeOnTheScreen();
});

test('a tapped bar shows its figures', async () => {
  renderSales();

  await userEvent.press(await screen.findByRole('radio', { name: 'Fri, Jan 1, ₩40,000' }));

  expect(screen.getByText('Fri, Jan 1 · 1 order')).toBeOnTheScreen();
});

test('requests the month, the month before and its year', async () => {
  const { server } = renderSales();

  await userEvent.press(screen.getByRole('button', { name: 'Previous month' }));
  await userEvent.press(screen.getByRole('radio', { name: 'By month' }));

  expect(server.listRequests(SALES_ROUTE).map(request => request.params)).toEqual([
    { from: '2027-01-01', to: '2027-01-31' },
    { from: '2026-12-01', to: '2026-12-31' },
    { from: '2026-01-01', to: '2026-12-31' },
  ]);
});

test("does not show one month's figures under another month", async () => {
  const { server } = renderSales();
  await screen.findByText('Best sellers');
  server.respond(SALES_ROUTE, NO_RESPONSE);

  await userEvent.press(screen.getByRole('button', { name: 'Next month' }));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Best sellers')).toBeNull();
});

test('a period without sales says so', async () => {
  renderSales({ ...REPORT, orderCount: 0, noShows: { count: 0, total: 0 } });

  expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
});

test('exports the shown period', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const route = 'POST /reports/document-links';
  const { server } = renderSales(REPORT, { [route]: { url: '/documents/token' } });

  await userEvent.press(screen.getByRole('button', { name: 'Export' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Download' }));

  await waitFor(() => expect(openUrl).toHaveBeenCalled());
  expect(server.listRequests(route)[0].body).toMatchObject({
    type: 'orderExport',
    from: '2027-01-01',
    to: '2027-01-31',
  });
});
