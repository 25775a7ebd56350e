import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SheetHost } from '../components/sheets/SheetHost.jsx';
import { COLORS } from '../constants/theme.js';
import { LegalDocumentScreen } from '../features/settings/screens/LegalDocumentScreen.jsx';

export const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.accent, background: COLORS.white },
};

// On iOS 26 the back gesture starts anywhere by default, so dragging a slider would pop its screen.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function renderScreenLayout({ children }) {
  return <SheetHost>{children}</SheetHost>;
}

/**
 * A navigation container with one stack of `children`, plus the legal documents. No screen uses a
 * modal `presentation`, because iOS draws those outside the app switcher's protection.
 * @param {string[]} props.initialRouteNames The screens on the stack at first, bottom to top.
 * @param {React.ReactNode} [props.listeners] Components that navigate but belong to no screen.
 */
export function StackContainer({ initialRouteNames, listeners, children }) {
  const initialState = { routes: initialRouteNames.map(name => ({ name })) };
  return (
    <NavigationContainer theme={NAVIGATION_THEME} initialState={initialState}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {children}
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      </Stack.Navigator>
      {listeners}
    </NavigationContainer>
  );
}
