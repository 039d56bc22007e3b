import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext } from './src/adapters/context';
import type { Adapters } from './src/adapters/types';
import { ErrorBoundary } from './src/components/ui/ErrorBoundary';
import { ToastHost } from './src/components/ui/toast';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AuthProvider, type AppConfig } from './src/session/AuthProvider';
import { PreferencesProvider } from './src/session/PreferencesProvider';

type Props = { adapters: Adapters; config: AppConfig };

export default function App({ adapters, config }: Props) {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <AdaptersContext value={adapters}>
            <PreferencesProvider>
              <ErrorBoundary onError={adapters.device.hideSplash}>
                <AuthProvider config={config}>
                  <RootNavigator />
                </AuthProvider>
              </ErrorBoundary>
              <ToastHost />
            </PreferencesProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
