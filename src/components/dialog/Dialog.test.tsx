import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { nativePresenter } from '../../testing/IosModal';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { Button } from '../Button';
import { Dialog } from './Dialog';
import { useConfirm } from './useConfirm';

function TwoDialogs({ visibleTitle }: { visibleTitle: string }) {
  return ['First', 'Second'].map(title => (
    <Dialog key={title} title={title} isVisible={title === visibleTitle} onClose={jest.fn()} />
  ));
}

test('opens a dialog only after the previous one has closed', async () => {
  renderWithProviders(<TwoDialogs visibleTitle="Second" />);

  screen.rerender(<TwoDialogs visibleTitle="First" />);

  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
  expect(await screen.findByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second', { includeHiddenElements: true })).toBeNull();
});

test('opens a dialog only after iOS has dismissed the previous one', async () => {
  const dismiss = jest.spyOn(nativePresenter, 'dismiss').mockImplementationOnce(() => {});
  renderWithProviders(<TwoDialogs visibleTitle="Second" />);
  screen.rerender(<TwoDialogs visibleTitle="First" />);
  await waitFor(() => expect(dismiss).toHaveBeenCalled());
  await act(async () => {});
  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();

  act(dismiss.mock.calls[0][0]);

  expect(await screen.findByText('First')).toBeOnTheScreen();
});

test('shows a confirmation that directly follows another', async () => {
  function ConsecutivePrompts() {
    const confirm = useConfirm();
    const showTwoConfirmations = async () => {
      await confirm({ title: 'Delete?', confirmLabel: 'Yes' });
      await confirm({ title: 'Really?', confirmLabel: 'Yes' });
    };
    return <Button label="Delete" onPress={showTwoConfirmations} />;
  }
  renderWithProviders(<ConsecutivePrompts />);

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Yes' }));

  expect(await screen.findByText('Really?')).toBeOnTheScreen();
});
