import { useEffect, useId, useRef, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { palette } from '../../theme';
import { KeyboardAvoider } from '../KeyboardAvoider';
import { ModalToastHost } from '../Toast';
import { useModalStack } from './modalStack';

const ANIMATION_DURATION_MS = 180;

interface ModalSurfaceProps {
  isVisible: boolean;
  /** Accessibility label. */
  label: string;
  placement: 'center' | 'bottom' | 'fullScreen';
  canHostPrompt?: boolean;
  onClose(): void;
  /** Called once the closing animation has ended, when a system picker may be opened. */
  onHidden?(): void;
  children: ReactNode;
}

/** The only user of react-native-modal. Opens after every closing modal has gone. */
export function ModalSurface({
  isVisible,
  label,
  placement,
  canHostPrompt = true,
  onClose,
  onHidden,
  children,
}: ModalSurfaceProps) {
  const id = useId();
  const { entries, dispatch, prompt, promptHostId, windowInsets } = useModalStack();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  const phase = entries.find(entry => entry.id === id)?.phase;
  const canPresent = phase === 'waiting' && entries.every(entry => entry.phase !== 'closing');

  // The caller usually clears its data on close; the last content stays for the closing animation.
  const lastChildren = useRef(children);
  if (isVisible) {
    lastChildren.current = children;
  }

  useEffect(() => {
    if (isVisible) {
      dispatch({ type: 'show', id, canHostPrompt });
      return () => dispatch({ type: 'hide', id });
    }
  }, [isVisible, id, canHostPrompt, dispatch]);

  useEffect(() => {
    if (canPresent) {
      // The modal's own KeyboardAvoider learns only of keyboards that open after it mounts.
      Keyboard.dismiss();
      dispatch({ type: 'present', id });
    }
  }, [canPresent, id, dispatch]);

  useEffect(() => () => dispatch({ type: 'remove', id }), [id, dispatch]);

  if (phase === undefined || phase === 'waiting') {
    return null;
  }

  const handleHidden = () => {
    if (phase === 'closing') {
      dispatch({ type: 'remove', id });
      onHidden?.();
    }
  };
  // `onModalHide` precedes iOS's own dismissal, during which nothing else can be presented.
  const hiddenProps =
    Platform.OS === 'ios' ? { onDismiss: handleHidden } : { onModalHide: handleHidden };
  const shouldSlide = placement === 'bottom' && !isMotionReduced;

  return (
    <Modal
      isVisible={phase === 'open'}
      aria-label={label}
      animationIn={shouldSlide ? 'slideInUp' : 'fadeIn'}
      animationOut={shouldSlide ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      backdropColor={palette.backdrop}
      backdropOpacity={placement === 'fullScreen' ? 0.92 : 0.5}
      deviceWidth={width}
      deviceHeight={height + windowInsets.top + windowInsets.bottom}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      useNativeDriver
      onBackButtonPress={onClose}
      {...hiddenProps}
      style={styles.modal}
    >
      <GestureHandlerRootView>
        {/* The gesture root covers the library's backdrop, so it receives the backdrop's taps. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SafeAreaInsetsContext value={windowInsets}>
          <KeyboardAvoider style={[styles.layer, styles[placement]]}>
            {lastChildren.current}
          </KeyboardAvoider>
          {promptHostId === id && <ModalToastHost />}
        </SafeAreaInsetsContext>
      </GestureHandlerRootView>
      {promptHostId === id && prompt}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  layer: { pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  fullScreen: { alignItems: 'stretch' },
});
