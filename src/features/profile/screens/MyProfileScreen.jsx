import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gradient } from '../../../components/Gradient.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { findMainPhoto } from '../../photos/photoRules.js';
import { CompletionCard } from '../components/CompletionCard.jsx';
import { PhotosCard } from '../components/PhotosCard.jsx';
import { ProfileHeader } from '../components/ProfileHeader.jsx';
import { ProfileMenu } from '../components/ProfileMenu.jsx';
import { VisibilityNotice } from '../components/VisibilityNotice.jsx';

export function MyProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { user, profile, photos } = useAccount();

  return (
    <Screen
      isDark
      edges={['top']}
      backgroundColor="groupedBackground"
      background={
        <View style={styles.cover}>
          <Gradient />
          <Lattice />
        </View>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <IconButton
          iconName="settings-outline"
          label={t('profile.menu.settings')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.settingsButton}
        />
        <View style={styles.body}>
          <ProfileHeader profile={profile} mainPhoto={findMainPhoto(photos) ?? photos[0]} />
          <VisibilityNotice />
          <CompletionCard profile={profile} />
          <PhotosCard photos={photos} />
          <ProfileMenu user={user} revisionStatus={profile.revisionStatus} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const createStyles = colors => ({
  // The cover stays behind the status bar while the body scrolls over it.
  cover: { position: 'absolute', top: 0, start: 0, end: 0, height: 260 },
  content: { flexGrow: 1 },
  settingsButton: {
    alignSelf: 'flex-end',
    marginTop: SPACING.s,
    marginEnd: SPACING.m,
    marginBottom: SPACING.xl,
  },
  body: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.m,
    paddingBottom: SPACING.m,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
    backgroundColor: colors.groupedBackground,
  },
});
