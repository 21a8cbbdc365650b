import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Order, ShopCalendar } from '../../../api/generated';
import { buildOrder, buildShop } from '../../../testing/builders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton } from '../../../testing/userActions';
import { ShopCalendarPane } from './ShopCalendarPane';

const SAVE_ROUTE = 'PUT /shop/date-overrides';
const CLOSED_WEEKEND = ['2027-01-16', '2027-01-17'].map(date => ({
  date,
  isClosed: true,
  hours: null,
  dailyCap: null,
  note: 'Repairs',
}));

function renderCalendar(calendar: Partial<ShopCalendar> = {}, orders: Order[] = []) {
  const { server } = renderWithProviders(<ShopCalendarPane />, {
    shop: buildShop(),
    orders,
    responses: {
      'GET /shop/calendar': { overrides: [], holidays: [], ...calendar },
      [SAVE_ROUTE]: '',
      'DELETE /shop/date-overrides': '',
    },
  });
  return (route = SAVE_ROUTE) =>
    waitFor(() => {
      expect(server.listRequests(route)).toHaveLength(1);
      return server.listRequests(route)[0];
    });
}

async function pickValue(fieldName: RegExp, value: string) {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByLabelText('Picker'), value);
}

test('closes a range of dates', async () => {
  const waitForRequest = renderCalendar();

  await pressButton(/Saturday, Jan 16/);
  await pickValue(/^To, /, '2027-01-20');
  await pressButton('Save');

  const { body } = await waitForRequest();
  expect(body).toMatchObject({ from: '2027-01-16', to: '2027-01-20', isClosed: true });
});

test('lists the unfinished orders of a date before it is closed', async () => {
  const pickupAt = '2027-01-16T14:00:00+09:00';
  renderCalendar({}, [
    buildOrder({ id: 'open', customerName: 'Kim Seoyeon', pickupAt }),
    buildOrder({ id: 'cancelled', customerName: 'Lee Jiho', pickupAt, status: 'cancelled' }),
  ]);

  await pressButton(/Saturday, Jan 16/);

  expect(await screen.findByText('Kim Seoyeon')).toBeOnTheScreen();
  expect(screen.queryByText('Lee Jiho')).not.toBeOnTheScreen();
});

test('refuses other hours that close before they open', async () => {
  renderCalendar();
  await pressButton(/Saturday, Jan 16/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Open' }));
  await userEvent.press(screen.getByRole('switch', { name: 'Different hours' }));

  await pickValue(/^Closes, /, '06:00');
  await pressButton('Save');

  expect(await screen.findByText('Closing time must be after opening time.')).toBeOnTheScreen();
});

test('replaces the whole period when it is shortened', async () => {
  const waitForRequest = renderCalendar({ overrides: CLOSED_WEEKEND });

  await pressButton(/Repairs/);
  await pickValue(/^To, /, '2027-01-16');
  await pressButton('Save');

  const { body } = await waitForRequest();
  expect(body.replaces).toEqual({ from: '2027-01-16', to: '2027-01-17' });
});

test('resets only the tapped date of a period', async () => {
  const waitForRequest = renderCalendar({ overrides: CLOSED_WEEKEND });

  await pressButton(/Sunday, Jan 17, Closed/);
  await pressButton('Back to the usual hours');

  const { params } = await waitForRequest('DELETE /shop/date-overrides');
  expect(params).toEqual({ from: '2027-01-17', to: '2027-01-17' });
});

test('marks a public holiday as open until the owner closes it', async () => {
  renderCalendar({ holidays: [{ date: '2027-01-16', nameKo: '임시공휴일', nameEn: 'Extra Day' }] });

  expect(await screen.findByLabelText('Saturday, Jan 16, Holiday, Extra Day')).toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
});
