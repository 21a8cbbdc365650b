import { useState } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { LanguageProvider } from './src/i18n/LanguageProvider';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesContext, type Services } from './src/services';
import { createStore, StoreProvider } from './src/store';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <LanguageProvider>
            <NavigationRoot>
              <RootNavigator />
            </NavigationRoot>
          </LanguageProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
