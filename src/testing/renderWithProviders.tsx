import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { SafeAreaProvider, type EdgeInsets } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { i18n, type Language } from '../i18n';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { ServicesContext } from '../services';
import { createTestStore, type TestStoreOptions } from './createTestStore';

const WINDOW_SIZES = {
  tablet: { width: 1280, height: 800 },
  phone: { width: 390, height: 844 },
  smallPhone: { width: 360, height: 640 },
};

const Stack = createNativeStackNavigator();

interface RenderOptions extends TestStoreOptions {
  device?: keyof typeof WINDOW_SIZES;
  language?: Language;
  insets?: Partial<EdgeInsets>;
  /** Parameters of the route that hosts the element, such as `{ selectedId }`. */
  params?: object;
  /** The element is itself a navigator, so it needs no host route. */
  isNavigator?: boolean;
}

export function setWindowSize(device: keyof typeof WINDOW_SIZES) {
  const size = { ...WINDOW_SIZES[device], scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

/** Renders `element` as a screen of a signed-in app. Returns the test store's handles as well. */
export function renderWithProviders(
  element: ReactElement,
  {
    device = 'tablet',
    language = 'en',
    insets,
    params,
    isNavigator,
    ...storeOptions
  }: RenderOptions = {},
) {
  const testStore = createTestStore(storeOptions);
  const metrics = {
    frame: { x: 0, y: 0, ...WINDOW_SIZES[device] },
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  };
  setWindowSize(device);
  i18n.changeLanguage(language);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={testStore.services}>
        <Provider store={testStore.store}>
          <SafeAreaProvider initialMetrics={metrics}>
            <NavigationRoot>
              {isNavigator ? (
                children
              ) : (
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Test" initialParams={params}>
                    {() => children}
                  </Stack.Screen>
                </Stack.Navigator>
              )}
            </NavigationRoot>
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    );
  }

  return { ...testStore, ...render(element, { wrapper: Providers }) };
}
