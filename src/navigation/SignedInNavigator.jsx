import { useAccount, useAccountQuery } from '../features/account/api.js';
import { useAccountSync } from '../features/account/hooks/useAccountSync.js';
import { useDeviceSettingsSync } from '../features/account/hooks/useDeviceSettingsSync.js';
import { usePhotoPrivacy } from '../features/account/hooks/usePhotoPrivacy.js';
import { AccountLoadingScreen } from '../features/account/screens/AccountLoadingScreen.jsx';
import { ChatProvider } from '../features/chat/ChatProvider.jsx';
import { NotificationProvider } from '../features/notifications/NotificationProvider.jsx';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen.jsx';
import { DataExportScreen } from '../features/settings/screens/DataExportScreen.jsx';
import { DeleteAccountScreen } from '../features/settings/screens/DeleteAccountScreen.jsx';
import { SuspendedScreen } from '../features/settings/screens/SuspendedScreen.jsx';
import { MemberNavigator } from './MemberNavigator.jsx';
import { Stack, StackContainer } from './StackContainer.jsx';

function AccountStatusNavigator() {
  const status = useAccount(account => account.user.status);
  useAccountSync();
  useDeviceSettingsSync();

  if (status === 'onboarding') {
    return (
      <StackContainer key={status} initialRouteNames={['Onboarding']}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="DataExport" component={DataExportScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </StackContainer>
    );
  }
  if (status === 'suspended') {
    return (
      <StackContainer key={status} initialRouteNames={['Suspended']}>
        <Stack.Screen name="Suspended" component={SuspendedScreen} />
        <Stack.Screen name="DataExport" component={DataExportScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </StackContainer>
    );
  }
  return <MemberNavigator />;
}

export function SignedInNavigator() {
  const { data: isAccountLoaded } = useAccountQuery(Boolean);
  usePhotoPrivacy();

  // The providers wrap every status, because they clear their data at any sign-out.
  return (
    <ChatProvider>
      <NotificationProvider>
        {isAccountLoaded ? (
          <AccountStatusNavigator />
        ) : (
          <StackContainer initialRouteNames={['AccountLoading']}>
            <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
          </StackContainer>
        )}
      </NotificationProvider>
    </ChatProvider>
  );
}
