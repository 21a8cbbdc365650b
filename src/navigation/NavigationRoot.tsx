import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalProvider } from '../components/dialog/ModalProvider';
import { KeyboardAvoider } from '../components/KeyboardAvoider';
import { ToastHost } from '../components/Toast';
import { selectSessionStatus, useAppSelector } from '../store';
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

/** Keeps every screen clear of the keyboard, and of a cutout or navigation bar at the side. */
function ScreenArea({ children }: { children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoider style={{ paddingLeft: left, paddingRight: right }}>{children}</KeyboardAvoider>
  );
}

/** Hosts a navigator together with the dialogs and toasts that appear above its screens. */
export function NavigationRoot({ children }: { children: ReactNode }) {
  const sessionStatus = useAppSelector(selectSessionStatus);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
        <ModalProvider promptScope={sessionStatus}>
          <ScreenArea>{children}</ScreenArea>
        </ModalProvider>
      </NavigationContainer>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
});
