import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text, View } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

function MotionSetting() {
  return <Text>{useReducedMotion() ? 'reduced' : 'full'}</Text>;
}

test('a component that mounts later knows the setting in its first render', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  render(<MotionSetting key="first" />, { wrapper: View });
  await screen.findByText('reduced');

  screen.rerender(<MotionSetting key="later" />);

  expect(screen.getByText('reduced')).toBeOnTheScreen();
});
