import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '../../../components/AppText.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { GuardianBadge } from './GuardianBadge.jsx';
import { PlanComparison } from './PlanComparison.jsx';
import { AnswerSection, BackgroundSection } from './ProfileFields.jsx';
import { BLURRED_HERO_HEIGHT, ProfileHero } from './ProfileHero.jsx';
import { ScoreBreakdown } from './ScoreBreakdown.jsx';
import { SuperLikeBadge } from './SuperLikeBadge.jsx';

// prettier-ignore
const FAITH_FIELDS = [
  'practiceLevel', 'prayer', 'diet', 'marriageTimeline', 'tradition', 'isConvert', 'headCovering',
  'smoking',
];

function PromptAnswer({ prompt: { promptId, answer }, isHighlighted }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <View accessible style={[styles.prompt, isHighlighted && styles.highlightedPrompt]}>
      <AppText variant="secondaryBold" color="accent">
        {t(`profile.fields.prompts.${promptId}`)}
      </AppText>
      <MemberText variant="headline">{answer}</MemberText>
    </View>
  );
}

/**
 * A whole profile, as a scroll view that ends with `children`.
 * @param {object} [props.onScroll] A handler from useAnimatedScrollHandler.
 */
export function PublicProfile({ profile, hasPhotoViewer = true, onScroll, children }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const [firstPrompt, secondPrompt, thirdPrompt] = profile.prompts;

  return (
    <Animated.ScrollView onScroll={onScroll}>
      <ProfileHero profile={profile} hasViewer={hasPhotoViewer} />
      <View style={styles.body}>
        {profile.hasSuperLikedViewer && <SuperLikeBadge />}
        {profile.isGuardianInvolved && <GuardianBadge style={styles.guardianBadge} />}
        {profile.bio !== '' && <MemberText>{profile.bio}</MemberText>}
        {firstPrompt && <PromptAnswer prompt={firstPrompt} isHighlighted />}
        {profile.scoreBreakdown && <ScoreBreakdown profile={profile} />}
        <PlanComparison profile={profile} />
        {secondPrompt && <PromptAnswer prompt={secondPrompt} />}
        <AnswerSection
          title={t('discovery.sections.faith')}
          profile={profile}
          fields={FAITH_FIELDS}
        />
        <AnswerSection
          title={t('discovery.sections.priorities')}
          profile={profile}
          fields={['priorities']}
        />
        {thirdPrompt && <PromptAnswer prompt={thirdPrompt} isHighlighted />}
        <BackgroundSection profile={profile} />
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
      <View style={styles.body}>
        <SkeletonBlock style={styles.skeletonBio} />
        <SkeletonBlock style={styles.skeletonPrompt} />
        <SkeletonBlock style={styles.skeletonBreakdown} />
      </View>
    </Skeleton>
  );
}

const createStyles = colors => ({
  body: {
    gap: SPACING.m,
    marginTop: -RADII.card,
    padding: SPACING.l,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
    backgroundColor: colors.background,
  },
  guardianBadge: { alignSelf: 'flex-start' },
  prompt: {
    gap: SPACING.xs + 2,
    padding: SPACING.m,
    borderRadius: RADII.group,
    backgroundColor: colors.fillSubtle,
  },
  highlightedPrompt: { backgroundColor: colors.accentTint },
  skeletonPhoto: { height: BLURRED_HERO_HEIGHT, borderRadius: 0 },
  skeletonBio: { height: 44 },
  skeletonPrompt: { height: 120 },
  skeletonBreakdown: { height: 240 },
});
