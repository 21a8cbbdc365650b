import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildMenuItem } from '../testing/builders';
import { renderWithProviders, setWindowSize } from '../testing/renderWithProviders';
import { openSection } from './openSection';
import { RootNavigator } from './RootNavigator';

const cake = buildMenuItem({ id: 'cake', name: 'Cake', sort: 0, optionGroups: [] });
const tart = buildMenuItem({ id: 'tart', name: 'Tart', sort: 1, optionGroups: [] });

const pressElement = async (role: string, name: string | RegExp) =>
  userEvent.press(await screen.findByRole(role, { name }));

async function editCake(device: 'tablet' | 'phone' = 'tablet') {
  renderWithProviders(<RootNavigator />, { isNavigator: true, device, menuItems: [cake, tart] });
  await act(() => openSection('Menu', { selectedId: cake.id }));
  await userEvent.type(screen.getByLabelText('Name'), ' roll');
}

test('a phone reaches Settings through More', async () => {
  renderWithProviders(<RootNavigator />, { isNavigator: true, device: 'phone' });
  expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();

  await pressElement('tab', 'More');
  await pressElement('button', /^Settings/);

  expect(await screen.findByText('Shop profile')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
});

test('a detail pane hides the tabs on a phone', async () => {
  await editCake('phone');

  expect(screen.queryByRole('tab', { name: 'Menu' })).toBeNull();
});

test('going back asks before it discards edits', async () => {
  await editCake('phone');

  await pressElement('button', 'Back');
  await pressElement('button', 'Discard changes');

  expect(await screen.findByRole('tab', { name: 'Menu' })).toBeOnTheScreen();
});

test('Keep editing cancels a section switch', async () => {
  await editCake();

  await pressElement('tab', 'Settings');
  await pressElement('button', 'Keep editing');

  await waitFor(() => expect(screen.queryByText('Discard your changes?')).toBeNull());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cake roll');
});

test('edits discarded for a section switch are gone on return', async () => {
  await editCake();

  await pressElement('tab', 'Settings');
  await pressElement('button', 'Discard changes');
  await screen.findByLabelText('Shop name');
  await pressElement('tab', 'Menu');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Cake');
});

test('selecting another record shows its own values once edits are discarded', async () => {
  await editCake();

  await pressElement('button', /^Tart/);
  await pressElement('button', 'Discard changes');

  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tart'));
});

test('resizing the window keeps unsaved edits', async () => {
  await editCake();

  act(() => setWindowSize('phone'));

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cake roll');
});
