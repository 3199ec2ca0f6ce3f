import './global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/common/ToastHost';
import { RecoveryScreen } from '@/components/errors/RecoveryScreen';
import { RootNavigator } from '@/navigation/RootNavigator';
import { SessionProvider } from '@/providers/SessionProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { ServicesContext, type Services } from '@/services';
import { useSettingsStore } from '@/storage/settingsStore';

// RootNavigator hides the splash screen once the fonts and the session are loaded.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const { themeName, colorMode, hasHigherContrast } = useSettingsStore();
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider
              themeName={themeName}
              colorMode={colorMode}
              hasHigherContrast={hasHigherContrast}
            >
              <SessionProvider>
                <ErrorBoundary
                  FallbackComponent={RecoveryScreen}
                  onError={(error) => services.crashReporter.reportError(error)}
                >
                  <RootNavigator />
                </ErrorBoundary>
              </SessionProvider>
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
