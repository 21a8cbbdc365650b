import { act, screen, userEvent } from '@testing-library/react-native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { useConfirm } from '../components/dialog/useConfirm';
import { signOut } from '../store';
import { renderWithProviders } from '../testing/renderWithProviders';

function CancelButton() {
  const confirm = useConfirm();
  const options = { title: "Cancel Kim Seoyeon's order?", confirmLabel: 'Yes' };
  return <Button label="Cancel order" onPress={() => confirm(options)} />;
}

test('an open confirmation closes when the session ends', async () => {
  const { store } = renderWithProviders(<CancelButton />);
  await userEvent.press(screen.getByRole('button', { name: 'Cancel order' }));
  await screen.findByText(/Kim Seoyeon/);

  await act(() => store.dispatch(signOut()));

  expect(screen.queryByText(/Kim Seoyeon/)).not.toBeOnTheScreen();
});

test('screens stay clear of a side cutout and navigation bar', () => {
  renderWithProviders(<CancelButton />, { insets: { left: 30, right: 48 } });

  const { style } = screen.UNSAFE_getByType(KeyboardAvoidingView).props;

  expect(StyleSheet.flatten(style)).toMatchObject({ paddingLeft: 30, paddingRight: 48 });
});
