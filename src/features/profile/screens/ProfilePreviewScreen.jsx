import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useSocketEvent } from '../../../services/socket/useSocketEvent.js';
import { useAccount } from '../../account/api.js';
import { useProfile } from '../../publicProfile/api.js';
import {
  PublicProfile,
  PublicProfileSkeleton,
} from '../../publicProfile/components/PublicProfile.jsx';
import { findHiddenReason } from '../findHiddenReason.js';
import { useTodayDate } from '../hooks/useTodayDate.js';
import { calculateAge } from '@wiama/common/age.js';
import { MODERATED_FIELDS } from '@wiama/common/enums.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

/**
 * Takes the moderated values from `ownProfile`, since `publicProfile` can predate an approval. Only
 * an unpublished edit of an approved profile leaves the public value in place.
 */
function createPreview(publicProfile, ownProfile, today) {
  const editedFields = ownProfile.moderation === 'approved' ? ownProfile.unpublishedFields : [];
  const ownFields = MODERATED_FIELDS.filter(field => !editedFields.includes(field));
  const { birthDate, ...ownValues } = Object.fromEntries(
    ownFields.map(field => [field, ownProfile[field]]),
  );
  const age = birthDate ? calculateAge(birthDate, today) : publicProfile.age;
  return { ...publicProfile, ...ownValues, age };
}

export function ProfilePreviewScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const profileQuery = useProfile(account.user.id);
  const visibility = findHiddenReason(account) ? 'hidden' : 'approved';
  const today = useTodayDate();
  useSocketEvent('connect', () => profileQuery.refetch());
  useSocketEvent(SOCKET_EVENTS.accountChanged, () => profileQuery.refetch());

  function renderPreview(publicProfile) {
    return (
      <>
        <Notice
          tone="neutral"
          iconName="eye"
          message={t(`profile.preview.${visibility}`)}
          style={styles.notice}
        />
        <PublicProfile profile={createPreview(publicProfile, account.profile, today)} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('profile.preview.title')} />
      <QueryContent query={profileQuery} skeleton={<PublicProfileSkeleton />}>
        {renderPreview}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.m, marginBottom: SPACING.sm },
});
