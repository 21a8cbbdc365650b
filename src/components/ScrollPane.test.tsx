import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { renderWithProviders } from '../testing/renderWithProviders';
import { spacing } from '../theme';
import { ScrollPane } from './ScrollPane';

const VIEWPORT_HEIGHT = 300;

/** Opens the keyboard for an input at `top` in the pane's content, and returns the scroll spy. */
function showKeyboardForInput({ top, height }) {
  renderWithProviders(<ScrollPane testID="pane" />);
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  scrollTo.mockClear();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onMeasured) => onMeasured(0, top, 200, height),
  });
  fireEvent(screen.getByTestId('pane'), 'layout', {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
  return scrollTo;
}

test('scrolls to an input that the keyboard covers', () => {
  const scrollTo = showKeyboardForInput({ top: 500, height: 100 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 600 + spacing.xxxl - VIEWPORT_HEIGHT });
});

test('does not scroll for an input above the keyboard', () => {
  const scrollTo = showKeyboardForInput({ top: 50, height: 100 });

  expect(scrollTo).not.toHaveBeenCalled();
});
