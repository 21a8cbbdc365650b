import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.useFakeTimers();

test('reports a library photo on iOS only after the picker has closed', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cake.jpg' }] });
  const onResult = jest.fn();

  imagePicker.pickImage('library').then(onResult);

  await jest.advanceTimersByTimeAsync(0);
  expect(onResult).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ status: 'picked' }));
});
