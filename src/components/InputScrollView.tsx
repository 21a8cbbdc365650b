import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { spacing } from '../theme';

/** Leaves room for the hint or error below an input. */
const INPUT_MARGIN = spacing.xxxl;

/**
 * A scroll view that keeps its focused input above the keyboard. Android does so by itself when
 * `KeyboardAvoider` shrinks the view; iOS does not for a multiline input.
 */
export function InputScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewport = useRef({ offset: 0, height: 0 }).current;

  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return;
    }
    const scrollToInput = (_left: number, top: number, _width: number, height: number) => {
      const y = Math.min(top, top + height + INPUT_MARGIN - viewport.height);
      if (y > viewport.offset) {
        scrollRef.current?.scrollTo({ y });
      }
    };
    // measureLayout does not call back for an input outside this view.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput),
    );
    return () => subscription.remove();
  }, [contentRef, viewport]);

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={event => {
        viewport.height = event.nativeEvent.layout.height;
      }}
      onScroll={event => {
        viewport.offset = event.nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
