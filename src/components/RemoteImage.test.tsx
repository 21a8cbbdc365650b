import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { renderWithProviders } from '../testing/renderWithProviders';
import { RemoteImage } from './RemoteImage';

test('an image that failed offline is loaded again on reconnect', async () => {
  const { setOnline } = renderWithProviders(<RemoteImage path="/media/cake.jpg" />, {
    isOnline: false,
  });
  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  await act(async () => setOnline(true));

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1);
});
