import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ModalProvider } from '../components/dialog/ModalProvider';
import { KeyboardAvoider } from '../components/KeyboardAvoider';
import { ToastHost } from '../components/Toast';
import { palette } from '../theme';
import { navigationRef } from './openSection';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.accent,
    background: palette.page,
    text: palette.text,
  },
};

/** Hosts a navigator together with the dialogs and toasts that appear above its screens. */
export function NavigationRoot({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
        <ModalProvider>
          <KeyboardAvoider>{children}</KeyboardAvoider>
        </ModalProvider>
      </NavigationContainer>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
});
