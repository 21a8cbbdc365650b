import { type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';

/**
 * Shrinks a whole window to the area above the keyboard. The app root and each modal have one,
 * so screens need none. Android needs it too, because an edge-to-edge window is not resized.
 */
export function KeyboardAvoider({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, style]}>
      <SafeAreaInsetsContext value={isKeyboardVisible ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
