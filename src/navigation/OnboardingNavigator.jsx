import { useIsGuardianOnly } from '../features/account/api.js';
import { NotificationRouter } from '../features/notifications/NotificationRouter.jsx';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen.jsx';
import { EditPhotosScreen } from '../features/photos/screens/EditPhotosScreen.jsx';
import { PrivacyScreen } from '../features/privacy/screens/PrivacyScreen.jsx';
import { ReportSentScreen } from '../features/safety/screens/ReportSentScreen.jsx';
import { DataExportScreen } from '../features/settings/screens/DataExportScreen.jsx';
import { DeleteAccountScreen } from '../features/settings/screens/DeleteAccountScreen.jsx';
import { GuardianSettingsScreen } from '../features/settings/screens/GuardianSettingsScreen.jsx';
import { FAMILY_SCREENS } from './familyScreens.jsx';
import { Stack, StackContainer } from './StackContainer.jsx';

/** The screens of an account without a profile. Accepting an invitation restarts it on Family. */
export function OnboardingNavigator() {
  const isGuardianOnly = useIsGuardianOnly();
  const rootName = isGuardianOnly ? 'Family' : 'Onboarding';
  return (
    <StackContainer
      key={rootName}
      initialRouteNames={[rootName]}
      listeners={<NotificationRouter />}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      {/* Photos are reviewed during onboarding, and a rejection's notification opens this screen. */}
      <Stack.Screen name="EditPhotos" component={EditPhotosScreen} />
      {FAMILY_SCREENS}
      <Stack.Screen name="ReportSent" component={ReportSentScreen} />
      <Stack.Screen name="Settings" component={GuardianSettingsScreen} />
      <Stack.Screen name="DataExport" component={DataExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </StackContainer>
  );
}
