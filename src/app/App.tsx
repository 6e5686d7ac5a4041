import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/toast';
import { CATALOG } from '../simulations/catalog';
import { AppStores, AppStoresContext } from '../stores/AppStores';
import type { AppServices } from '../types/services';
import type { Catalog } from '../types/simulation';
import { AppearanceProviders } from './AppearanceProviders';
import { Navigator } from './Navigator';
import { StorageFailureToast } from './StorageFailureToast';

interface AppProps {
  readonly services: AppServices;
  readonly catalog?: Catalog;
}

export const App = observer(function App({ services, catalog = CATALOG }: AppProps): ReactElement | null {
  const [stores] = useState(() => new AppStores(services, catalog));
  useEffect(() => {
    stores.load();
    return stores.device.subscribe();
  }, [stores]);

  // The native window's background shows until the saved theme is known, so no frame has the wrong theme.
  if (!stores.settings.isLoaded) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={services.initialSafeAreaMetrics}>
        <AppStoresContext value={stores}>
          <AppearanceProviders>
            <Navigator />
            <ToastHost />
            <StorageFailureToast />
          </AppearanceProviders>
        </AppStoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({ root: { flex: 1 } });
