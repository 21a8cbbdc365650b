import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  BackHandler,
  Platform,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useReducedMotion } from '../hooks/useReducedMotion';

const EDGE_WIDTH = 24;
const SLIDE_DISTANCE = 48;
const BACK_SWIPE_FRACTION = 0.3;

interface PushedPaneProps {
  /** False renders an ordinary view. */
  isPushed: boolean;
  onBack(): Promise<void>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Covers its parent like a pushed screen, with Android's back button and iOS's edge swipe. */
export function PushedPane({ isPushed, onBack, style, children }: PushedPaneProps) {
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(isPushed ? SLIDE_DISTANCE : 0));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: 0,
      duration: isMotionReduced ? 0 : 160,
      useNativeDriver: true,
    }).start();
  }, [translateX, isMotionReduced]);

  useEffect(() => {
    if (Platform.OS === 'android' && isPushed && isFocused) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }
  }, [isPushed, isFocused, onBack]);

  const edgeSwipe = usePanGesture({
    enabled: Platform.OS === 'ios' && isPushed,
    runOnJS: true,
    hitSlop: { left: 0, width: EDGE_WIDTH },
    activeOffsetX: 10,
    failOffsetY: [-20, 20],
    onUpdate: event => translateX.setValue(Math.max(0, event.translationX)),
    onDeactivate: async event => {
      if (!event.canceled && event.translationX > width * BACK_SWIPE_FRACTION) {
        await onBack();
      }
      Animated.timing(translateX, { toValue: 0, duration: 160, useNativeDriver: true }).start();
    },
  });

  return (
    <GestureDetector gesture={edgeSwipe}>
      <Animated.View
        style={[style, isPushed && StyleSheet.absoluteFill, { transform: [{ translateX }] }]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
