import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarProvider } from '~/components/feedback/SnackbarProvider';
import { AppContext } from '~/contexts/AppContext';
import { useLaunch } from '~/hooks/useLaunch';
import { AppNavigator } from '~/navigation/AppNavigator';
import type { AppServices } from '~/services/AppServices';
import { createAppStores } from '~/stores/createAppStores';
import { colors } from '~/theme/colors';
import { paperTheme } from '~/theme/libraryThemes';
import { CrashView } from '~/views/CrashView';

/**
 * Returns the root component. The stores are created here, outside React, because the background
 * task uses them without mounting a view.
 */
export function createApp(services: AppServices): ComponentType {
  const context = { services, stores: createAppStores(services) };
  void SplashScreen.preventAutoHideAsync();

  return function App(): ReactElement {
    return (
      <AppContext.Provider value={context}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <StatusBar style="light" />
            <AppContent />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppContext.Provider>
    );
  };
}

function AppContent(): ReactElement | null {
  const isReady = useLaunch();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <ErrorBoundary FallbackComponent={CrashView}>
      <PaperProvider theme={paperTheme}>
        <SnackbarProvider>
          <AppNavigator />
        </SnackbarProvider>
      </PaperProvider>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
