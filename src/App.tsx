import { useEffect, useState, type ReactNode } from 'react';
import { AppState, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppNotices, ErrorBoundary } from './components';
import { AppearanceProvider, LocaleScope, useTheme } from './design';
import { RootNavigator } from './navigation';
import { CrashScreen, ReadErrorScreen } from './screens';
import { AppStoreContext, createAppStore, useAppStore } from './state';
import type { AppDependencies } from './types';

interface AppProps {
  dependencies: AppDependencies;
}

function LaunchGate(): ReactNode {
  const launchStatus = useAppStore(state => state.launchStatus);
  const launchApp = useAppStore(state => state.launchApp);

  switch (launchStatus) {
    // The bare background continues the native launch screen.
    case 'loading':
      return null;
    case 'readError':
      return <ReadErrorScreen />;
    case 'crashed':
      return <CrashScreen onRetry={launchApp} />;
    case 'ready':
      return (
        <ErrorBoundary renderFallback={retry => <CrashScreen onRetry={retry} />}>
          <RootNavigator />
          <AppNotices />
        </ErrorBoundary>
      );
  }
}

function RootView(): ReactNode {
  const { colors, isDark } = useTheme();
  const localeCode = useAppStore(state => state.locale.code);
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <LocaleScope localeCode={localeCode} style={styles.fill}>
          <LaunchGate />
        </LocaleScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ dependencies }: AppProps): ReactNode {
  const [store] = useState(() => createAppStore(dependencies));

  useEffect(() => {
    const { launchApp, refreshToday } = store.getState();
    launchApp();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => subscription.remove();
  }, [store]);

  return (
    <AppStoreContext value={store}>
      <AppearanceProvider>
        <RootView />
      </AppearanceProvider>
    </AppStoreContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
