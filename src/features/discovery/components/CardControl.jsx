import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RADII } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { summarizePlans } from '../../publicProfile/compatibility.js';
import { ProfileCard } from '../../publicProfile/components/ProfileCard.jsx';
import { useProfileOpener } from '../../publicProfile/hooks/useProfileOpener.js';
import { findQuotation } from '../../publicProfile/quotation.js';
import { SWIPE_ACTIONS } from '@wiama/common/enums.js';

function describeProfile(t, profile, viewerPlans) {
  const quotation = findQuotation(profile);
  const summary = summarizePlans(t, viewerPlans, profile.marriagePlans);
  return [
    t('common.nameAndAge', { name: profile.firstName, age: profile.age }),
    profile.hasSuperLikedViewer && t('discovery.sentSuperLike'),
    t('discovery.compatible', { score: profile.score }),
    profile.isGuardianInvolved && t('guardian.involved'),
    profile.profession,
    profile.city,
    t('discovery.distance', { distance: profile.distanceKm }),
    quotation?.promptId && t(`profile.fields.prompts.${quotation.promptId}`),
    quotation?.answer,
    summary && t('discovery.card.plans', { summary }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A card as a button that opens Profile detail, with a screen-reader action for each swipe. */
export function CardControl({ profile, isDisabled, onAction }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const openProfile = useProfileOpener();
  const viewerPlans = useAccount(account => account.profile.marriagePlans);
  // Every drag starts with a press, which the pressed state of Touchable would turn into a render.
  const isPressed = useSharedValue(false);
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPressed.get() ? 0.5 : 0),
  }));

  return (
    <Pressable
      role="button"
      aria-label={describeProfile(t, profile, viewerPlans)}
      accessibilityHint={t('discovery.openProfileHint')}
      accessibilityActions={SWIPE_ACTIONS.map(name => ({
        name,
        label: t(`discovery.actions.${name}`),
      }))}
      onAccessibilityAction={event => onAction(event.nativeEvent.actionName)}
      disabled={isDisabled}
      onPress={() => openProfile(profile)}
      onPressIn={() => isPressed.set(true)}
      onPressOut={() => isPressed.set(false)}
      style={styles.fill}
    >
      <View aria-hidden style={styles.fill}>
        <ProfileCard profile={profile} />
      </View>
      <Animated.View style={[styles.highlight, highlightStyle]} />
    </Pressable>
  );
}

const createStyles = colors => ({
  fill: { flex: 1 },
  highlight: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.card,
    backgroundColor: colors.lightOverlay,
  },
});
