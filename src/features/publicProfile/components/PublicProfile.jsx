import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { ProfileFields } from './ProfileFields.jsx';
import { ProfileHeading } from './ProfileHeading.jsx';
import { ProfilePhotos } from './ProfilePhotos.jsx';
import { ScoreBreakdown } from './ScoreBreakdown.jsx';

/**
 * A whole profile, as a scroll view that ends with `children`.
 * @param {React.ReactNode} [props.actions] Rendered between the photos and the text.
 * @param {object} [props.onScroll] A handler from useAnimatedScrollHandler.
 */
export function PublicProfile({ profile, actions, onScroll, children }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const details = [
    profile.profession,
    profile.city,
    profile.distanceKm && t('discovery.distance', { distance: profile.distanceKm }),
  ].filter(Boolean);

  return (
    <Animated.ScrollView onScroll={onScroll}>
      <ProfilePhotos profile={profile} />
      <View style={styles.roundedEdge} />
      {actions}
      <View style={styles.body}>
        {profile.hasSuperLikedViewer && (
          <Badge
            tone="superLike"
            iconName="star"
            label={t('discovery.sentSuperLike')}
            style={styles.superLike}
          />
        )}
        <ProfileHeading profile={profile}>
          <AppText variant="secondary" color="textSecondary">
            {details.join('\u00A0· ')}
          </AppText>
        </ProfileHeading>
        {profile.bio !== '' && <MemberText>{profile.bio}</MemberText>}
        {profile.scoreBreakdown && (
          <ScoreBreakdown score={profile.score} scoreBreakdown={profile.scoreBreakdown} />
        )}
        <ProfileFields profile={profile} />
        {children}
      </View>
    </Animated.ScrollView>
  );
}

export function PublicProfileSkeleton() {
  const { styles } = useTheme(createStyles);
  return (
    <Skeleton>
      <SkeletonBlock style={styles.skeletonPhoto} />
      <View style={styles.roundedEdge} />
      <View style={styles.body}>
        <SkeletonBlock style={styles.skeletonName} />
        <SkeletonBlock style={styles.skeletonBio} />
        <SkeletonBlock style={styles.skeletonBreakdown} />
      </View>
    </Skeleton>
  );
}

const createStyles = colors => ({
  roundedEdge: {
    height: RADII.sheet,
    marginTop: -RADII.sheet,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  body: { gap: SPACING.m, paddingHorizontal: SPACING.l, paddingBottom: SPACING.l },
  superLike: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
  skeletonPhoto: { height: 270, borderRadius: 0 },
  skeletonName: { width: '50%', height: 32 },
  skeletonBio: { height: 56 },
  skeletonBreakdown: { height: 210 },
});
