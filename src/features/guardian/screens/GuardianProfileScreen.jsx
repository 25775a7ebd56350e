import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { useLiveProfile } from '../../publicProfile/api.js';
import { ProfileQueryContent } from '../../publicProfile/components/ProfileQueryContent.jsx';
import {
  PublicProfile,
  PublicProfileSkeleton,
} from '../../publicProfile/components/PublicProfile.jsx';
import { createProfilePreview } from '@wiama/common/profilePreview.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

/** The other member of a shared chat, never compared with a guardian who is also a member. */
export function GuardianProfileScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveProfile(route.params.userId, SOCKET_EVENTS.guardianChanged);

  return (
    <Screen>
      <ScreenHeader title={t('guardian.profile.title')} subtitle={t('guardian.profile.subtitle')} />
      <ProfileQueryContent query={query} skeleton={<PublicProfileSkeleton />}>
        {profile => (
          <PublicProfile profile={createProfilePreview(profile)} hasPhotoViewer={false} />
        )}
      </ProfileQueryContent>
    </Screen>
  );
}
