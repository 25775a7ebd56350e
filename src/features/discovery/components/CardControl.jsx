import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useProfileOpener } from '../hooks/useProfileOpener.js';
import { ProfileCard } from './ProfileCard.jsx';
import { SWIPE_ACTIONS } from '@wiama/common/enums.js';

function describeProfile(t, profile) {
  return [
    t('common.nameAndAge', { name: profile.firstName, age: profile.age }),
    profile.hasSuperLikedViewer && t('discovery.sentSuperLike'),
    t('discovery.compatible', { score: profile.score }),
    profile.profession,
    profile.city,
    t('discovery.distance', { distance: profile.distanceKm }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A card as a button that opens Profile detail, with a screen-reader action for each swipe. */
export function CardControl({ profile, isDisabled, onAction }) {
  const { t } = useTranslation();
  const openProfile = useProfileOpener();
  return (
    // Touchable would dim the pressed card, and show the next one through it.
    <Pressable
      role="button"
      aria-label={describeProfile(t, profile)}
      accessibilityHint={t('discovery.openProfileHint')}
      accessibilityActions={SWIPE_ACTIONS.map(name => ({
        name,
        label: t(`discovery.actions.${name}`),
      }))}
      onAccessibilityAction={event => onAction(event.nativeEvent.actionName)}
      disabled={isDisabled}
      onPress={() => openProfile(profile)}
      style={({ pressed }) => [styles.control, pressed && styles.pressed]}
    >
      <ProfileCard profile={profile} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1 },
  pressed: { transform: [{ scale: 0.99 }] },
});
