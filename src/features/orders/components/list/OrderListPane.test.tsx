import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import * as itemDescriptions from '../../../../components/order/describeItems';
import { buildOrder } from '../../../../testing/builders';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import { OrderListPane } from './OrderListPane';

const orders = ['Kim', 'Lee', 'Park'].map(customerName => buildOrder({ customerName }));

/** Returns a function that lists the customer of each card rendered after this call. */
function watchCardRenders() {
  const describeItems = jest.spyOn(itemDescriptions, 'describeItems').mockClear();
  return () => describeItems.mock.calls.map(([order]) => order.customerName);
}

async function renderList(listedOrders = orders) {
  const result = renderWithProviders(<OrderListPane />, { orders: listedOrders });
  await screen.findAllByText('Kim');
  return result;
}

test('an event renders only the card of its order', async () => {
  const { receiveEvent } = await renderList();
  const listRenderedCards = watchCardRenders();

  act(() => receiveEvent('order:updated', { ...orders[1], revision: 2, status: 'confirmed' }));

  expect(listRenderedCards()).toEqual(['Lee']);
});

test('selecting an order renders only its card', async () => {
  await renderList();
  const listRenderedCards = watchCardRenders();

  await userEvent.press(screen.getByText('Lee'));

  expect(listRenderedCards()).toEqual(['Lee']);
});

test('matches below the first screen are listed once typing pauses', async () => {
  const matches = Array.from({ length: 8 }, (_, index) =>
    buildOrder({ customerName: 'Kim', number: index + 1 }),
  );
  await renderList(matches);

  fireEvent.changeText(screen.getByRole('searchbox'), 'K');

  expect(screen.queryByText(/^#8 /)).toBeNull();
  expect(await screen.findByText(/^#8 /)).toBeOnTheScreen();
});
