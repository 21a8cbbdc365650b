import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildMenuItem } from '../../../testing/builders';
import { NO_RESPONSE } from '../../../testing/fakeServer';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton } from '../../../testing/userActions';
import { MenuScreen } from './MenuScreen';

const toppings = {
  id: 'toppings',
  name: 'Toppings',
  required: false,
  multi: true,
  maxPicks: 2,
  choices: [
    { id: 'berries', name: 'Berries', priceDelta: 3000 },
    { id: 'candle', name: 'Candle', priceDelta: 0 },
  ],
};
const cake = buildMenuItem({ id: 'cake', name: 'Cake', sort: 0, optionGroups: [toppings] });
const tart = buildMenuItem({ id: 'tart', name: 'Tart', sort: 1, optionGroups: [] });

function renderMenu(options = {}) {
  return renderWithProviders(<MenuScreen />, { menuItems: [cake, tart], ...options });
}

async function saveCake(edit: () => Promise<unknown>) {
  const { server } = renderMenu({ params: { selectedId: cake.id } });
  await edit();
  await pressButton('Save');
  return server.listRequests('PATCH /menu-items/cake')[0]?.body;
}

test('saving keeps the ids of existing groups and choices', async () => {
  const body = await saveCake(() => userEvent.paste(screen.getByLabelText('Choice 1'), 'Figs'));

  expect(body.optionGroups).toMatchObject([
    { id: 'toppings', choices: [{ id: 'berries', name: 'Figs' }, { id: 'candle' }] },
  ]);
});

test('removing a choice lowers max picks to the number of choices', async () => {
  const body = await saveCake(() => pressButton('Remove choice 2'));

  expect(body.optionGroups[0].maxPicks).toBe(1);
});

test('an added choice takes the focus', async () => {
  renderMenu({ params: { selectedId: cake.id } });

  await pressButton('Add choice');

  expect(screen.getByLabelText('Choice 3')).toHaveProp('autoFocus', true);
});

test('saves allergens and a longer lead time', async () => {
  const body = await saveCake(async () => {
    await userEvent.press(screen.getByRole('checkbox', { name: 'Walnut' }));
    await userEvent.press(screen.getByRole('switch', { name: 'Needs a longer lead time' }));
    await userEvent.paste(screen.getByLabelText('Lead time in days'), '7');
  });

  expect(body).toMatchObject({ allergens: ['walnut'], leadDays: 7 });
});

test('a failed save opens the collapsed group that has the error', async () => {
  await saveCake(async () => {
    await userEvent.clear(screen.getByLabelText('Choice 1'));
    await pressButton('Collapse Toppings');
  });

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('the switch returns to its stored state when the request fails', async () => {
  const { server } = renderMenu({ responses: { 'PATCH /menu-items/tart': NO_RESPONSE } });
  const toggle = screen.getByRole('switch', { name: 'Show Tart on the order form' });

  await userEvent.press(toggle);

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(server.listRequests('PATCH /menu-items/tart')[0].body).toEqual({ active: false });
  expect(toggle).toBeChecked();
});

test('an item can be moved without dragging', async () => {
  const { server } = renderMenu();

  await pressButton('Reorder Tart');
  await pressButton('Move up');

  await waitFor(() =>
    expect(server.listRequests('PUT /menu-items/order')[0].body.menuItemIds).toEqual([
      'tart',
      'cake',
    ]),
  );
});

test('deletes an item only after a confirmation', async () => {
  const { server } = renderMenu({
    params: { selectedId: tart.id },
    responses: { 'DELETE /menu-items/tart': null },
  });

  await pressButton('Delete item');
  expect(server.listRequests('DELETE /menu-items/tart')).toEqual([]);
  await pressButton('Delete');

  expect(await screen.findByText('No item selected')).toBeOnTheScreen();
  expect(screen.queryByText('Tart')).toBeNull();
});

test('an empty menu shows a guide instead of asking for a selection', () => {
  renderMenu({ menuItems: [] });

  expect(screen.getByText('Three steps to your first order')).toBeOnTheScreen();
  expect(screen.queryByText('No item selected')).toBeNull();
});
