import { SignInScreen } from '../features/auth/screens/SignInScreen.jsx';
import { WelcomeScreen } from '../features/auth/screens/WelcomeScreen.jsx';
import { useSession } from '../services/session/useSession.js';
import { Stack, StackContainer } from './StackContainer.jsx';

export function SignedOutNavigator() {
  const hasSessionExpired = useSession(state => state.hasExpired);
  return (
    <StackContainer initialRouteNames={hasSessionExpired ? ['Welcome', 'SignIn'] : ['Welcome']}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </StackContainer>
  );
}
