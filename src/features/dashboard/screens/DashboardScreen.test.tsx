import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as itemDescriptions from '../../../components/order/describeItems';
import { selectOrderById } from '../../../store';
import { buildOrder, buildShop } from '../../../testing/builders';
import { NO_RESPONSE } from '../../../testing/fakeServer';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton } from '../../../testing/userActions';
import { DashboardScreen } from './DashboardScreen';

const NEXT_MONTH = '2027-02-14T14:00:00+09:00';
const OLD_DATE = '2026-10-10';

const renderDashboard = (options = {}) => renderWithProviders(<DashboardScreen />, options);
const buildConfirmedOrder = (values = {}) => buildOrder({ status: 'confirmed', ...values });

test('lists the orders of today by pickup time', async () => {
  renderDashboard({
    orders: [
      buildConfirmedOrder({ customerName: 'Late', pickupAt: '2027-01-11T18:00:00+09:00' }),
      buildConfirmedOrder({ customerName: 'Early', pickupAt: '2027-01-11T02:00:00Z' }),
    ],
  });

  const names = await screen.findAllByText(/^(Early|Late)$/);

  expect(names.map(name => name.props.children)).toEqual(['Early', 'Late']);
});

test('today is the date in Seoul', async () => {
  renderDashboard({ now: '2027-01-11T15:30:00Z' });

  expect(await screen.findByRole('tab', { name: /Jan 12/, selected: true })).toBeOnTheScreen();
});

test('counts and totals exclude cancelled orders', async () => {
  renderDashboard({ orders: [buildConfirmedOrder(), buildOrder({ status: 'cancelled' })] });

  expect(await screen.findByText('1 order · ₩32,000 · 1 unpaid')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Monday, Jan 11, 1 order' })).toBeOnTheScreen();
});

test('cancelled orders are collapsed until their heading is pressed', async () => {
  renderDashboard({ orders: [buildOrder({ status: 'cancelled' })] });
  expect(screen.queryByText('Kim Seoyeon')).toBeNull();

  await pressButton(/Cancelled and rejected \(1\)/);

  expect(screen.getByText('Kim Seoyeon')).toBeOnTheScreen();
});

test('an empty day has no total', async () => {
  renderDashboard({
    shop: buildShop({ dailyCap: 12 }),
    orders: [buildConfirmedOrder({ pickupAt: NEXT_MONTH })],
  });

  expect(await screen.findByText('0 of 12 orders')).toBeOnTheScreen();
});

test('a day at its cap is full', async () => {
  renderDashboard({ shop: buildShop({ dailyCap: 1 }), orders: [buildConfirmedOrder()] });

  expect(await screen.findByRole('tab', { name: /Jan 11, 1 order, Full/ })).toBeOnTheScreen();
});

test('a date that the server reports without slots is closed', async () => {
  const day = { date: '2027-01-12', status: 'closed', slots: [], orderCount: 0, dailyCap: null };

  renderDashboard({ responses: { 'GET /pickup-days': { items: [day] } } });

  expect(await screen.findByRole('tab', { name: /Jan 12, 0 orders, Closed/ })).toBeOnTheScreen();
});

test('swiping left shows the next week', async () => {
  renderDashboard();
  await screen.findByRole('tab', { name: /Jan 11/ });

  act(() => fireGestureHandler(getByGestureTestId('weekSwipe'), [{}, {}, { translationX: -120 }]));

  expect(await screen.findByRole('tab', { name: /Jan 18/, selected: true })).toBeOnTheScreen();
});

test('an event renders only the card of its order', async () => {
  const orders = [buildConfirmedOrder(), buildConfirmedOrder(), buildConfirmedOrder()];
  const { receiveEvent } = renderDashboard({ orders });
  await screen.findAllByText('Kim Seoyeon');
  const describeItems = jest.spyOn(itemDescriptions, 'describeItems');

  act(() => receiveEvent('order:updated', { ...orders[1], revision: 2, status: 'ready' }));

  expect(describeItems.mock.calls.map(([order]) => order.id)).toEqual([orders[1].id]);
});

test('requests on any date are one tap away', async () => {
  const laterOrder = buildOrder({ customerName: 'Later', pickupAt: NEXT_MONTH });
  renderDashboard({ orders: [laterOrder, buildOrder()] });

  await pressButton('2 orders awaiting confirmation');

  expect(screen.getByRole('button', { name: 'Later' })).toHaveTextContent(/Feb 14/);
});

test('a single request opens without its list', async () => {
  renderDashboard({ orders: [buildOrder({ pickupAt: NEXT_MONTH })] });

  await pressButton('1 order awaiting confirmation');

  expect(await screen.findByRole('button', { name: 'Confirm order' })).toBeOnTheScreen();
});

test('a double tap in the list of requests confirms only the first one', async () => {
  const orders = [buildOrder({ customerName: 'First' }), buildOrder({ customerName: 'Second' })];
  const { store } = renderDashboard({ orders });
  await pressButton('2 orders awaiting confirmation');

  await pressButton("Confirm First's request");
  await pressButton("Confirm Second's request");

  const statuses = orders.map(({ id }) => selectOrderById(store.getState(), id).status);
  expect(statuses).toEqual(['confirmed', 'requested']);
});

test('a small phone shows the newest request on one line', async () => {
  renderDashboard({ device: 'smallPhone', orders: [buildOrder({ pickupAt: NEXT_MONTH })] });

  expect(await screen.findByText('Sun, Feb 14 · 14:00 · Kim Seoyeon')).toBeOnTheScreen();
});

test('a request is confirmed in one tap from the prep list of a small phone', async () => {
  const order = buildOrder();
  const { store } = renderDashboard({ device: 'smallPhone', orders: [order] });
  await userEvent.press(await screen.findByRole('radio', { name: 'Prep list' }));

  await pressButton("Confirm Kim Seoyeon's request");

  expect(selectOrderById(store.getState(), order.id).status).toBe('confirmed');
});

test('a double tap on Confirm confirms only the newest request', async () => {
  const orders = [buildOrder(), buildOrder()];
  const { store } = renderDashboard({ orders });

  await pressButton("Confirm Kim Seoyeon's request");
  await pressButton("Confirm Kim Seoyeon's request");

  const statuses = orders.map(({ id }) => selectOrderById(store.getState(), id).status);
  expect(statuses).toEqual(['requested', 'confirmed']);
});

test('a ready, paid order is handed over in two taps', async () => {
  renderDashboard({ orders: [buildOrder({ status: 'ready', paid: true })] });

  await pressButton('Hand over to Kim Seoyeon');
  await pressButton('Mark picked up');

  expect(await screen.findByLabelText('Picked up: 1')).toBeOnTheScreen();
});

test('an empty day offers the next date with an open order', async () => {
  renderDashboard({
    orders: [
      buildOrder({ status: 'cancelled', pickupAt: '2027-01-13T14:00:00+09:00' }),
      buildConfirmedOrder({ pickupAt: NEXT_MONTH }),
    ],
  });

  expect(await screen.findByText('Next pickup: Sunday, Feb 14')).toBeOnTheScreen();
});

test('a date older than the cache is fetched page by page', async () => {
  const listOrders = ({ params }) => ({
    items: [buildOrder({ status: 'pickedUp', pickupAt: `${OLD_DATE}T14:00:00+09:00` })],
    nextCursor: params.cursor ? null : 'second',
  });

  renderDashboard({ params: { date: OLD_DATE }, responses: { 'GET /orders': listOrders } });

  await waitFor(() => expect(screen.getAllByText('Kim Seoyeon')).toHaveLength(2));
});

test('a date older than the cache offers a retry instead of claiming to be empty', async () => {
  renderDashboard({ params: { date: OLD_DATE }, responses: { 'GET /orders': NO_RESPONSE } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a date older than the cache has no count while the server is unreachable', async () => {
  renderDashboard({ params: { date: OLD_DATE }, responses: { 'GET /pickup-days': NO_RESPONSE } });

  expect(await screen.findByRole('tab', { name: /Oct 9/ })).toHaveTextContent('Fri9–');
});

test('a partly cached old date warns when the rest cannot be fetched', async () => {
  renderDashboard({
    params: { date: OLD_DATE },
    orders: [buildOrder({ status: 'pickedUp', pickupAt: `${OLD_DATE}T14:00:00+09:00` })],
    responses: { 'GET /orders': NO_RESPONSE },
  });

  expect(await screen.findByText('Some orders on this date may be missing.')).toBeOnTheScreen();
});

test('the checklist of a new shop marks the finished steps', async () => {
  renderDashboard({ shop: buildShop({ bankInfo: 'KB 123-45' }) });

  expect(await screen.findByRole('button', { name: 'Add bank details, done' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a menu item' })).toBeOnTheScreen();
});

test('a shop with orders and no bank details is asked for them', async () => {
  renderDashboard({ orders: [buildConfirmedOrder()] });

  expect(await screen.findByText("Customers can't see where to pay yet.")).toBeOnTheScreen();
});
