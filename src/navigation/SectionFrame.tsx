import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { createContext, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneBackContext } from '../components/PaneHeader';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useLayout } from '../hooks/useLayout';
import { openSection } from './openSection';
import type { SectionParamList } from './routes';
import { isUnderMore } from './sections';

/** Reports that a pushed pane covers the section's list. */
export const SetCoveredContext = createContext<(isCovered: boolean) => void>(() => {});

const openMore = () => openSection('More');

/** Gives a section the tab bar, status bar and safe area that suit what it currently shows. */
export function SectionFrame({ children }: { children: ReactNode }) {
  const navigation = useNavigation<BottomTabNavigationProp<SectionParamList>>();
  const route = useRoute();
  const isFocused = useIsFocused();
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isCovered, setIsCovered] = useState(false);
  const hidesTabBar = isPhone && (isCovered || isKeyboardVisible);
  const hasTabBar = isPhone && !hidesTabBar;
  const contentInsets = useMemo(
    () => (hasTabBar ? { ...insets, bottom: 0 } : insets),
    [hasTabBar, insets],
  );

  // Each call of `setOptions` renders the whole navigator.
  useLayoutEffect(() => {
    if (hidesTabBar) {
      navigation.setOptions({ tabBarStyle: styles.hidden });
      return () => navigation.setOptions({ tabBarStyle: undefined });
    }
  }, [navigation, hidesTabBar]);

  return (
    <SetCoveredContext value={setIsCovered}>
      <SafeAreaInsetsContext value={contentInsets}>
        <PaneBackContext value={isPhone && isUnderMore(route.name) ? openMore : undefined}>
          {isFocused && isPhone && !isCovered && <StatusBar barStyle="light-content" />}
          <View style={styles.content}>{children}</View>
        </PaneBackContext>
      </SafeAreaInsetsContext>
    </SetCoveredContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: 'none' },
});
