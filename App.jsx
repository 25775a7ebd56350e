import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppErrorBoundary } from './src/components/AppErrorBoundary.jsx';
import { ProtectionOverlay } from './src/components/ProtectionOverlay.jsx';
import { RootView } from './src/components/RootView.jsx';
import { ToastHost } from './src/components/ToastHost.jsx';
import { RootNavigator } from './src/navigation/RootNavigator.jsx';
import { ServicesProvider } from './src/services/ServicesProvider.jsx';
import { ThemeProvider } from './src/theme/ThemeProvider.jsx';

/** The root component. `services` is the result of startAppServices. */
export function App({ services }) {
  return (
    <ServicesProvider services={services}>
      <ThemeProvider>
        <RootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppErrorBoundary>
                <RootNavigator />
                <ToastHost />
                <ProtectionOverlay />
              </AppErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </RootView>
      </ThemeProvider>
    </ServicesProvider>
  );
}
