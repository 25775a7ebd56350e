import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { SegmentedControl } from '../../../components/SegmentedControl.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { useLiveProfile } from '../../publicProfile/api.js';
import { ProfileCard } from '../../publicProfile/components/ProfileCard.jsx';
import {
  PublicProfile,
  PublicProfileSkeleton,
} from '../../publicProfile/components/PublicProfile.jsx';
import { findHiddenReason } from '../findHiddenReason.js';
import { useTodayDate } from '../hooks/useTodayDate.js';
import { calculateAge } from '@wiama/common/age.js';
import { MODERATED_FIELDS } from '@wiama/common/enums.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const TAB_NAMES = ['card', 'profile'];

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
  const { styles } = useTheme(createStyles);
  const [tabName, setTabName] = useState('card');
  const account = useAccount();
  const profileQuery = useLiveProfile(account.user.id, SOCKET_EVENTS.accountChanged);
  const visibility = findHiddenReason(account) ? 'hidden' : 'approved';
  const today = useTodayDate();

  function renderPreview(publicProfile) {
    const profile = createPreview(publicProfile, account.profile, today);
    return (
      <>
        <View style={styles.introduction}>
          <AppText variant="secondary" color="textSecondary">
            {t(`profile.preview.${visibility}`)}
          </AppText>
          <SegmentedControl
            options={TAB_NAMES.map(value => ({ value, label: t(`profile.preview.tabs.${value}`) }))}
            value={tabName}
            onChange={setTabName}
            style={styles.tabs}
          />
        </View>
        {tabName === 'card' ? (
          <Touchable
            label={t('discovery.card.openProfile')}
            onPress={() => setTabName('profile')}
            style={styles.card}
          >
            <ProfileCard profile={profile} />
          </Touchable>
        ) : (
          <PublicProfile profile={profile} />
        )}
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

const createStyles = colors => ({
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.m, paddingBottom: SPACING.sm },
  tabs: { backgroundColor: colors.fill },
  card: { flex: 1, marginHorizontal: SPACING.m, marginBottom: SPACING.m },
});
