import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppErrorBoundary } from './src/components/AppErrorBoundary.jsx';
import { ProtectionOverlay } from './src/components/ProtectionOverlay.jsx';
import { ToastHost } from './src/components/ToastHost.jsx';
import { RootNavigator } from './src/navigation/RootNavigator.jsx';
import { ServicesProvider } from './src/services/ServicesProvider.jsx';
import { ThemeProvider } from './src/theme/ThemeProvider.jsx';

/** The root component. `services` holds the settings and every device adapter. */
export function App({ services }) {
  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <AppErrorBoundary>
                <RootNavigator />
                <ToastHost />
                <ProtectionOverlay />
              </AppErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}
