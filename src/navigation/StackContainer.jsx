import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { LegalDocumentScreen } from '../features/settings/screens/LegalDocumentScreen.jsx';
import { useIsAppLocked } from '../services/appLock/useAppLock.js';
import { useTheme } from '../theme/useTheme.js';
import { ProtectedScreen } from './ProtectedScreen.jsx';
import { ScreenLayout } from './ScreenLayout.jsx';

export const Stack = createNativeStackNavigator();

// On iOS 26 the back gesture starts anywhere by default, so dragging a slider would pop its screen.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary: colors.accent, background: colors.background },
    };
  }, [colors, isDark]);
}

function renderScreenLayout({ route, children }) {
  return (
    <ScreenLayout>
      <ProtectedScreen route={route}>{children}</ProtectedScreen>
    </ScreenLayout>
  );
}

/**
 * A navigation container with one stack of `children`, plus the legal documents. No screen uses a
 * modal `presentation`, because iOS draws those outside the app switcher's protection.
 * @param {string[]} props.initialRouteNames The screens on the stack at first, bottom to top.
 * @param {React.ReactNode} [props.listeners] Components that navigate but belong to no screen.
 *   They are unmounted while the app is locked.
 */
export function StackContainer({ initialRouteNames, listeners, children }) {
  const navigationTheme = useNavigationTheme();
  const isAppLocked = useIsAppLocked();
  const initialState = { routes: initialRouteNames.map(name => ({ name })) };
  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {children}
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      </Stack.Navigator>
      {!isAppLocked && listeners}
    </NavigationContainer>
  );
}
