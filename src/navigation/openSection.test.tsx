import { act, screen } from '@testing-library/react-native';

import { buildOrder } from '../testing/builders';
import { renderWithProviders } from '../testing/renderWithProviders';
import { pressButton } from '../testing/userActions';
import { navigationRef, openOrder, openSection } from './openSection';
import { RootNavigator } from './RootNavigator';

const order = buildOrder();

const renderApp = () =>
  renderWithProviders(<RootNavigator />, { isNavigator: true, device: 'phone', orders: [order] });

test('Back returns to the record from which another section was opened', async () => {
  renderApp();
  await act(() => openSection('Dashboard', { selectedId: order.id }));
  await act(() => openSection('Settings', { selectedId: 'bank' }));

  await pressButton('Back');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Dashboard',
    params: { selectedId: order.id },
  });
});

test('Back returns to the list when the record was opened inside its own section', async () => {
  renderApp();
  await act(() => openSection('Orders'));
  await act(() => openOrder(order.id));

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: /^Orders/ })).toBeSelected();
});
