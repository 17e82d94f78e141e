import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LaunchGate } from './screens/launch/LaunchGate';
import { RecoveryScreen } from './screens/launch/RecoveryScreen';
import { Navigator } from './screens/Navigator';
import type { Services } from './services';
import { createAppStore } from './state/createAppStore';
import { StoreContext } from './state/StoreContext';
import { createStyleHook, ThemeProvider, useIsDark } from './theme';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    const { launch, handleLifecycleChange } = store.getState();
    void launch();
    return services.lifecycle.subscribe(handleLifecycleChange);
  }, [services, store]);

  return (
    <ThemeProvider>
      <AppWindow>
        <StoreContext value={store}>
          <ErrorBoundary FallbackComponent={RenderErrorFallback}>
            <LaunchGate>
              <Navigator />
            </LaunchGate>
          </ErrorBoundary>
        </StoreContext>
      </AppWindow>
    </ThemeProvider>
  );
}

function AppWindow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>{children}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RenderErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <RecoveryScreen problem="renderError" onRetry={resetErrorBoundary} />;
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    // Opaque, because the native launch screen stays behind it.
    root: { backgroundColor: colors.background, flex: 1 },
  })
);
