import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gradient } from '../../../components/Gradient.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';
import { useAccount } from '../../account/api.js';
import { findMainPhoto } from '../../photos/photoRules.js';
import { PhotosCard } from '../components/PhotosCard.jsx';
import { ProfileHeader } from '../components/ProfileHeader.jsx';
import { ProfileMenu } from '../components/ProfileMenu.jsx';
import { VisibilityNotice } from '../components/VisibilityNotice.jsx';

export function MyProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, profile, photos } = useAccount();

  return (
    <Screen
      isDark
      edges={['top']}
      backgroundColor={COLORS.groupedBackground}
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
          <PhotosCard photos={photos} />
          <ProfileMenu user={user} revisionStatus={profile.revisionStatus} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The cover stays behind the status bar while the body scrolls over it.
  cover: { position: 'absolute', top: 0, left: 0, right: 0, height: 260 },
  content: { flexGrow: 1 },
  settingsButton: {
    alignSelf: 'flex-end',
    marginTop: SPACING.s,
    marginRight: SPACING.m,
    marginBottom: SPACING.xl,
  },
  body: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.m,
    paddingBottom: SPACING.m,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: COLORS.groupedBackground,
  },
});
