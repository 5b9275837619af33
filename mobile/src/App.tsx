import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { getAppRuntime } from './app-runtime';
import { RootNavigator } from './navigation/RootNavigator';
import type { DeviceServices } from './services/device-services';
import { ServicesContext } from './services/services-context';
import { useStoreSelector } from './store/store-hooks';
import { useForegroundSync } from './use-foreground-sync';
import { colors } from './theme';
import { ToastHost } from './widgets/toasts';

// A component of its own, so that a sync does not render the navigator again.
const ForegroundSync = (): null => {
  useForegroundSync();
  return null;
};

const RehydratedContent = (): ReactElement | null =>
  useStoreSelector(({ isRehydrated }) => isRehydrated) ? (
    <>
      <RootNavigator />
      <ForegroundSync />
      <ToastHost />
    </>
  ) : null;

export const App = ({ services }: { services: DeviceServices }): ReactElement => (
  <ServicesContext value={services}>
    <Provider store={getAppRuntime(services).store}>
      <SafeAreaProvider initialMetrics={services.initialSafeAreaMetrics} style={styles.root}>
        <StatusBar barStyle="light-content" />
        <RehydratedContent />
      </SafeAreaProvider>
    </Provider>
  </ServicesContext>
);

const styles = StyleSheet.create({
  root: { backgroundColor: colors.screen },
});
