import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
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

test.each([
  [RESULTS.GRANTED, 'picked'],
  [RESULTS.BLOCKED, 'denied'],
  [RESULTS.UNAVAILABLE, 'failed'],
])('maps the iOS camera permission %s to the status %s', async (permission, expectedStatus) => {
  request.mockResolvedValue(permission);
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///cake.jpg' }] });

  const result = await imagePicker.pickImage('camera');

  expect(result.status).toBe(expectedStatus);
});
