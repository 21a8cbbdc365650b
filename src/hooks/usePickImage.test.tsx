import { screen, waitFor } from '@testing-library/react-native';

import { Button } from '../components/Button';
import { createTestServices } from '../testing/createTestServices';
import { renderWithProviders } from '../testing/renderWithProviders';
import { pressButton } from '../testing/userActions';
import { usePickImage } from './usePickImage';

function AttachButton() {
  const pickImage = usePickImage();
  return <Button label="Attach" onPress={() => pickImage(jest.fn())} />;
}

test('opens the picker only after the source menu has closed, as iOS requires', async () => {
  let wasMenuOpen: boolean | undefined;
  const pickImage = async () => {
    wasMenuOpen = screen.queryByText('Photo', { includeHiddenElements: true }) !== null;
    return { status: 'cancelled' };
  };
  renderWithProviders(<AttachButton />, {
    services: createTestServices({ imagePicker: { pickImage } }),
  });
  await pressButton('Attach');
  await screen.findByText('Photo');

  await pressButton(/library/i);

  await waitFor(() => expect(wasMenuOpen).toBe(false));
});
