import { screen, userEvent } from '@testing-library/react-native';

import { RootNavigator } from '../../../navigation/RootNavigator';
import { buildOrder } from '../../../testing/builders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { OverviewPane } from './OverviewPane';

test("counts today's requested and confirmed orders as to make", () => {
  const orders = ['requested', 'confirmed', 'ready', 'cancelled'].map(status =>
    buildOrder({ status }),
  );

  renderWithProviders(<OverviewPane />, { orders });

  expect(screen.getByLabelText('To make: 2')).toBeOnTheScreen();
});

test('omits a payment list that is empty', () => {
  renderWithProviders(<OverviewPane />, { orders: [buildOrder()] });

  expect(screen.queryByText('Refunds to send')).toBeNull();
});

test('opens Payments on the list that was pressed', async () => {
  renderWithProviders(<RootNavigator />, { isNavigator: true, orders: [buildOrder()] });

  await userEvent.press(await screen.findByRole('button', { name: /^Awaiting payment/ }));

  expect(await screen.findByRole('radio', { name: 'Unpaid 1' })).toBeChecked();
});
