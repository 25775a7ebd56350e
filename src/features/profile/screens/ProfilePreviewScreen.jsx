import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useAccount } from '../../account/api.js';
import { useProfile } from '../../publicProfile/api.js';
import {
  PublicProfile,
  PublicProfileSkeleton,
} from '../../publicProfile/components/PublicProfile.jsx';
import { getToday } from '../birthDates.js';
import { findHiddenReason } from '../findHiddenReason.js';
import { calculateAge } from '@wiama/common/age.js';

/** A profile without an approved version is previewed with the values last submitted. */
function createPreview(publicProfile, ownProfile) {
  if (ownProfile.moderation === 'approved') {
    return publicProfile;
  }
  const { firstName, birthDate, gender, profession, bio } = ownProfile;
  const age = calculateAge(birthDate, getToday());
  return { ...publicProfile, firstName, age, gender, profession, bio };
}

export function ProfilePreviewScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const profileQuery = useProfile(account.user.id);
  const visibility = findHiddenReason(account) ? 'hidden' : 'approved';

  function renderPreview(publicProfile) {
    return (
      <>
        <Notice
          tone="neutral"
          iconName="eye"
          message={t(`profile.preview.${visibility}`)}
          style={styles.notice}
        />
        <PublicProfile profile={createPreview(publicProfile, account.profile)} />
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
