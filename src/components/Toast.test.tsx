import { act, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';

import { renderWithProviders } from '../testing/renderWithProviders';
import { Sheet } from './dialog/Dialog';
import { showToast } from './Toast';

async function renderOpenSheet() {
  renderWithProviders(<Sheet isVisible title="Saved replies" onClose={jest.fn()} />);
  await screen.findByText('Saved replies');
  return within(screen.UNSAFE_getByType(Modal));
}

test('an error appears inside the open sheet, which covers the screen', async () => {
  const sheet = await renderOpenSheet();

  act(() => showToast({ message: 'Not deleted', tone: 'danger' }));

  expect(await sheet.findByText('Not deleted')).toBeOnTheScreen();
});

test('a success appears outside the open sheet, which is about to close', async () => {
  const sheet = await renderOpenSheet();

  act(() => showToast({ message: 'Deleted' }));

  expect(await screen.findByText('Deleted', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(sheet.queryByText('Deleted')).not.toBeOnTheScreen();
});

test('a toast does not slide in when motion is reduced', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);

  renderWithProviders(<View />);

  await waitFor(() => expect(screen.UNSAFE_getByType(FlashMessage).props.animated).toBe(false));
});
