import { FamilyScreen } from '../features/guardian/screens/FamilyScreen.jsx';
import { GuardianChatScreen } from '../features/guardian/screens/GuardianChatScreen.jsx';
import { GuardianCodeScreen } from '../features/guardian/screens/GuardianCodeScreen.jsx';
import { GuardianProfileScreen } from '../features/guardian/screens/GuardianProfileScreen.jsx';
import { Stack } from './StackContainer.jsx';

/** A guardian's screens, which an account has with or without a profile. */
export const FAMILY_SCREENS = (
  <>
    <Stack.Screen name="GuardianCode" component={GuardianCodeScreen} />
    <Stack.Screen name="Family" component={FamilyScreen} />
    <Stack.Screen
      name="GuardianChat"
      component={GuardianChatScreen}
      getId={({ params }) => params.matchId}
    />
    <Stack.Screen name="GuardianProfile" component={GuardianProfileScreen} />
  </>
);
