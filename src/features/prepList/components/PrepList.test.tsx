import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, View } from 'react-native';

import { buildOrder, buildOrderItem } from '../../../testing/builders';
import { NO_RESPONSE } from '../../../testing/fakeServer';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { PrepList } from './PrepList';

const renderPrepList = (options, date = '2027-01-11') =>
  renderWithProviders(<PrepList isWide date={date} viewPicker={<View />} />, options);

const buildCakeOrder = (size: string, qty: number, values = {}) =>
  buildOrder({
    status: 'confirmed',
    items: [buildOrderItem({ qty, choices: [{ name: size, priceDelta: 0 }] })],
    ...values,
  });

async function printLabels() {
  await userEvent.press(screen.getByRole('button', { name: 'Print' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Box labels' }));
}

test('sums quantities by item and by options', () => {
  const orders = [
    buildCakeOrder('15 cm', 1),
    buildCakeOrder('18 cm', 2),
    buildCakeOrder('15 cm', 3),
  ];

  renderPrepList({ orders });

  expect(screen.getByLabelText('Lettering cake, 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('15 cm, 4')).toBeOnTheScreen();
});

test('excludes cancelled orders', () => {
  renderPrepList({ orders: [buildCakeOrder('15 cm', 1, { status: 'cancelled' })] });

  expect(screen.getByText('Nothing to prepare')).toBeOnTheScreen();
});

test('says that the quantities include an unconfirmed order, which cannot be marked ready', () => {
  renderPrepList({ orders: [buildOrder({ status: 'requested' })] });

  expect(screen.getByText('Includes 1 order that you have not confirmed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Mark ready/ })).toBeNull();
});

test('shows the lettering exactly as it was typed', () => {
  const lettering = 'Happy  60th,\n엄마 ♥';
  const answer = { questionId: 'a', label: 'Lettering', type: 'shortText', values: [lettering] };

  renderPrepList({ orders: [buildOrder({ items: [buildOrderItem({ answers: [answer] })] })] });

  expect(screen.getByText(lettering, { normalizer: text => text })).toBeOnTheScreen();
});

test('a range adds the following days', async () => {
  const tomorrow = { pickupAt: '2027-01-12T00:30:00+09:00' };
  renderPrepList({ orders: [buildCakeOrder('15 cm', 1), buildCakeOrder('15 cm', 2, tomorrow)] });

  await userEvent.press(screen.getByRole('radio', { name: '3 days' }));

  expect(screen.getByLabelText('Lettering cake, 3')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tuesday, Jan 12' })).toBeOnTheScreen();
});

test('marking an order ready offline counts down and shows Pending', async () => {
  const orders = [buildCakeOrder('15 cm', 1), buildCakeOrder('18 cm', 2, { customerName: 'Lee' })];
  renderPrepList({ orders, isOnline: false });

  await userEvent.press(screen.getByRole('button', { name: 'Mark ready: 14:00 · Lee' }));

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lettering cake, 3, 1 to make')).toBeOnTheScreen();
});

test('a date older than the cache shows an error instead of wrong quantities', async () => {
  const orders = [buildOrder({ pickupAt: '2026-11-02T14:00:00+09:00' })];

  renderPrepList({ orders, responses: { 'GET /orders': NO_RESPONSE } }, '2026-11-02');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Quantities')).toBeNull();
});

test('printing opens the signed link of the shown range', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const responses = { 'POST /reports/document-links': { url: '/documents/token' } };
  const { server, services } = renderPrepList({ orders: [buildOrder()], responses });
  await userEvent.press(screen.getByRole('radio', { name: '3 days' }));

  await printLabels();

  await waitFor(() =>
    expect(openUrl).toHaveBeenCalledWith(`${services.config.apiUrl}/documents/token`),
  );
  expect(server.listRequests('POST /reports/document-links')[0].body).toEqual({
    type: 'boxLabels',
    from: '2027-01-11',
    to: '2027-01-13',
    language: 'en',
  });
});

test('printing without a connection says so', async () => {
  const responses = { 'POST /reports/document-links': NO_RESPONSE };
  renderPrepList({ orders: [buildOrder()], responses });

  await printLabels();

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
});
