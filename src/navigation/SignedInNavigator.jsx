import { useAccount, useAccountQuery } from '../features/account/api.js';
import { useAccountSync } from '../features/account/hooks/useAccountSync.js';
import { useDeviceSettingsSync } from '../features/account/hooks/useDeviceSettingsSync.js';
import { usePhotoPrivacy } from '../features/account/hooks/usePhotoPrivacy.js';
import { AccountLoadingScreen } from '../features/account/screens/AccountLoadingScreen.jsx';
import { ChatProvider } from '../features/chat/ChatProvider.jsx';
import { useFirstPagePrefetch } from '../features/discovery/firstPagePrefetch.js';
import { NotificationProvider } from '../features/notifications/NotificationProvider.jsx';
import { useUploadCancellationSync } from '../features/photos/hooks/useUploadCancellations.js';
import { DataExportScreen } from '../features/settings/screens/DataExportScreen.jsx';
import { DeleteAccountScreen } from '../features/settings/screens/DeleteAccountScreen.jsx';
import { SuspendedScreen } from '../features/settings/screens/SuspendedScreen.jsx';
import { UpdateRequiredScreen } from '../features/settings/screens/UpdateRequiredScreen.jsx';
import { useSession } from '../services/session/useSession.js';
import { AppLockLayout } from './AppLockLayout.jsx';
import { MemberNavigator } from './MemberNavigator.jsx';
import { OnboardingNavigator } from './OnboardingNavigator.jsx';
import { Stack, StackContainer } from './StackContainer.jsx';

/** One screen instead of the tabs, plus export and deletion, which every member can reach. */
function RestrictedStack({ name, component }) {
  return (
    <StackContainer initialRouteNames={[name]}>
      <Stack.Screen name={name} component={component} />
      <Stack.Screen name="DataExport" component={DataExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </StackContainer>
  );
}

function AccountStatusNavigator() {
  const status = useAccount(account => account.user.status);
  useDeviceSettingsSync();
  useUploadCancellationSync();

  if (status === 'onboarding') {
    return <OnboardingNavigator />;
  }
  if (status === 'suspended') {
    return <RestrictedStack name="Suspended" component={SuspendedScreen} />;
  }
  return <MemberNavigator />;
}

function AccountNavigator() {
  const isUpdateRequired = useSession(state => state.isUpdateRequired);
  const { data: isAccountLoaded, isLoading } = useAccountQuery(Boolean);
  useAccountSync();
  useFirstPagePrefetch(isLoading);

  if (isUpdateRequired) {
    return <RestrictedStack name="UpdateRequired" component={UpdateRequiredScreen} />;
  }
  if (!isAccountLoaded) {
    return (
      <StackContainer initialRouteNames={['AccountLoading']}>
        <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
      </StackContainer>
    );
  }
  return <AccountStatusNavigator />;
}

export function SignedInNavigator() {
  usePhotoPrivacy();

  // The providers wrap every status and the lock, because they clear their data at any sign-out.
  return (
    <ChatProvider>
      <NotificationProvider>
        <AppLockLayout>
          <AccountNavigator />
        </AppLockLayout>
      </NotificationProvider>
    </ChatProvider>
  );
}
