import { useAccount } from '../features/account/api.js';
import { ChatScreen } from '../features/chat/screens/ChatScreen.jsx';
import { useQuotaSync } from '../features/discovery/hooks/useQuotaSync.js';
import { useSwipeSync } from '../features/discovery/hooks/useSwipeSync.js';
import { ProfileDetailScreen } from '../features/discovery/screens/ProfileDetailScreen.jsx';
import { SwipeHistoryScreen } from '../features/discovery/screens/SwipeHistoryScreen.jsx';
import { GuardianAccessScreen } from '../features/guardian/screens/GuardianAccessScreen.jsx';
import { GuardianDetailsScreen } from '../features/guardian/screens/GuardianDetailsScreen.jsx';
import { GuardianScreen } from '../features/guardian/screens/GuardianScreen.jsx';
import { MatchScreen } from '../features/matches/screens/MatchScreen.jsx';
import { ModerationScreen } from '../features/moderation/screens/ModerationScreen.jsx';
import { OwnDecisionsScreen } from '../features/moderation/screens/OwnDecisionsScreen.jsx';
import { ReportChatScreen } from '../features/moderation/screens/ReportChatScreen.jsx';
import { SuspendedMembersScreen } from '../features/moderation/screens/SuspendedMembersScreen.jsx';
import { NotificationRouter } from '../features/notifications/NotificationRouter.jsx';
import { EditPhotosScreen } from '../features/photos/screens/EditPhotosScreen.jsx';
import { PhotoAudienceScreen } from '../features/privacy/screens/PhotoAudienceScreen.jsx';
import { PrivacyScreen } from '../features/privacy/screens/PrivacyScreen.jsx';
import { EditProfileScreen } from '../features/profile/screens/EditProfileScreen.jsx';
import { EditProfileSectionScreen } from '../features/profile/screens/EditProfileSectionScreen.jsx';
import { ProfilePreviewScreen } from '../features/profile/screens/ProfilePreviewScreen.jsx';
import { PhotoViewerScreen } from '../features/publicProfile/screens/PhotoViewerScreen.jsx';
import { BlockedMembersScreen } from '../features/safety/screens/BlockedMembersScreen.jsx';
import { PastMatchesScreen } from '../features/safety/screens/PastMatchesScreen.jsx';
import { ReportSentScreen } from '../features/safety/screens/ReportSentScreen.jsx';
import { DataExportScreen } from '../features/settings/screens/DataExportScreen.jsx';
import { DeleteAccountScreen } from '../features/settings/screens/DeleteAccountScreen.jsx';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen.jsx';
import { useSubscriptionSync } from '../features/subscription/hooks/useSubscriptionSync.js';
import { PaywallScreen } from '../features/subscription/screens/PaywallScreen.jsx';
import { SelfieScreen } from '../features/verification/screens/SelfieScreen.jsx';
import { FAMILY_SCREENS } from './familyScreens.jsx';
import { Stack, StackContainer } from './StackContainer.jsx';
import { TabNavigator } from './TabNavigator.jsx';

const FADE = { animation: 'fade' };
const SLIDE_FROM_BOTTOM = { animation: 'slide_from_bottom' };

const getMatchId = ({ params }) => params.matchId;

/** The screens of an active member. Onboarding ends on Selfie, and so does a launch without one. */
export function MemberNavigator() {
  const isModerator = useAccount(account => account.user.role === 'moderator');
  const needsSelfie = useAccount(account => account.profile.verification === 'none');
  useQuotaSync();
  useSwipeSync();
  useSubscriptionSync();

  return (
    <StackContainer
      initialRouteNames={needsSelfie ? ['Tabs', 'Selfie'] : ['Tabs']}
      listeners={<NotificationRouter />}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SwipeHistory" component={SwipeHistoryScreen} />
      <Stack.Screen name="ProfileDetail" component={ProfileDetailScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={FADE} />
      <Stack.Screen name="Match" component={MatchScreen} getId={getMatchId} options={FADE} />
      <Stack.Screen name="Chat" component={ChatScreen} getId={getMatchId} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_FROM_BOTTOM} />
      <Stack.Screen name="Selfie" component={SelfieScreen} options={SLIDE_FROM_BOTTOM} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="EditProfileSection" component={EditProfileSectionScreen} />
      <Stack.Screen name="EditPhotos" component={EditPhotosScreen} />
      <Stack.Screen name="ProfilePreview" component={ProfilePreviewScreen} />
      <Stack.Screen name="Guardian" component={GuardianScreen} />
      <Stack.Screen name="GuardianDetails" component={GuardianDetailsScreen} />
      <Stack.Screen name="GuardianAccess" component={GuardianAccessScreen} />
      {FAMILY_SCREENS}
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="PhotoAudience" component={PhotoAudienceScreen} />
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <Stack.Screen name="OwnDecisions" component={OwnDecisionsScreen} />
      <Stack.Screen name="PastMatches" component={PastMatchesScreen} />
      <Stack.Screen name="ReportSent" component={ReportSentScreen} options={FADE} />
      <Stack.Screen name="DataExport" component={DataExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      {isModerator && (
        <>
          <Stack.Screen name="Moderation" component={ModerationScreen} />
          <Stack.Screen name="ReportChat" component={ReportChatScreen} />
          <Stack.Screen name="SuspendedMembers" component={SuspendedMembersScreen} />
        </>
      )}
    </StackContainer>
  );
}
