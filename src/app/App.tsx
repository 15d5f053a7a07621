import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppConfig } from '../config/appConfig';
import type { Gateways } from '../gateways';
import { logError } from '../lib/logError';
import { RootNavigator } from '../navigation/RootNavigator';
import { createRuntime, type Runtime } from '../session/runtime';
import { ThemeProvider, useTheme } from '../theme';
import { LaunchScreen } from './LaunchScreen';
import { Providers } from './Providers';
import { RecoveryScreen } from './RecoveryScreen';

interface AppProps {
  gateways: Gateways;
  config: AppConfig;
}

/** Android mounts the app again in a process that a live share kept alive. */
const runtimes = new WeakMap<Gateways, Promise<Runtime>>();

function loadRuntime({ gateways, config }: AppProps): Promise<Runtime> {
  const runtime =
    runtimes.get(gateways) ??
    createRuntime(gateways, config).catch(error => {
      runtimes.delete(gateways);
      throw error;
    });
  runtimes.set(gateways, runtime);
  return runtime;
}

export function App({ gateways, config }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider preference="system">
            <ErrorBoundary
              onError={error => logError('Rendering', error)}
              fallbackRender={({ resetErrorBoundary }) => (
                <RecoveryScreen
                  gateways={gateways}
                  onRetry={resetErrorBoundary}
                />
              )}
            >
              <LoadedApp gateways={gateways} config={config} />
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LoadedApp({ gateways, config }: AppProps) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    loadRuntime({ gateways, config }).then(setRuntime, showBoundary);
  }, [gateways, config, showBoundary]);

  if (!runtime) {
    return <LaunchScreen />;
  }
  return (
    <Providers runtime={runtime}>
      <ThemedStatusBar />
      <RootNavigator />
    </Providers>
  );
}

function ThemedStatusBar() {
  const isDark = useTheme().colorScheme === 'dark';
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
