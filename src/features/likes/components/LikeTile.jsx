import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { COLORS, GRADIENTS, RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { tileStyles } from './tileStyles.js';

const ACTIONS = [
  { action: 'pass', iconName: 'close', color: COLORS.pass, backgroundColor: COLORS.surface },
  { action: 'like', iconName: 'heart', color: COLORS.white, backgroundColor: COLORS.accent },
];

function ProfileSummary({ profile, onPress }) {
  const { t } = useTranslation();
  const { firstName, age, city, score, photos, hasSuperLikedViewer } = profile;
  const nameAndAge = t('common.nameAndAge', { name: firstName, age });
  const label = t('likes.profileLabel', {
    context: hasSuperLikedViewer ? 'superLike' : undefined,
    nameAndAge,
    city,
    score,
  });

  return (
    <Touchable label={label} onPress={onPress}>
      <MemberPhoto photo={photos[0]} style={[tileStyles.tile, styles.photo]}>
        <View style={styles.badges}>
          <Badge tone="darkOverlay" label={t('discovery.percentage', { score })} />
          {hasSuperLikedViewer && (
            <View style={styles.star}>
              <Icon name="star" size={16} color={COLORS.white} />
            </View>
          )}
        </View>
        <View style={styles.caption}>
          <Gradient colors={GRADIENTS.cardShade} isVertical />
          <AppText variant="bodyBold" color={COLORS.white} numberOfLines={1} ellipsizeMode="middle">
            {nameAndAge}
          </AppText>
          <AppText variant="secondary" color={COLORS.textOnDark} numberOfLines={1}>
            {city}
          </AppText>
        </View>
      </MemberPhoto>
    </Touchable>
  );
}

/** A member who liked the viewer. Its buttons call `onSwipe('pass')` and `onSwipe('like')`. */
export function LikeTile({ profile, isSwipeDisabled, onOpen, onSwipe }) {
  const { t } = useTranslation();
  return (
    <View style={tileStyles.cell}>
      <ProfileSummary profile={profile} onPress={onOpen} />
      <View style={styles.actions}>
        {ACTIONS.map(({ action, iconName, color, backgroundColor }) => (
          <Touchable
            key={action}
            label={t(`likes.actions.${action}`, { name: profile.firstName })}
            isDisabled={isSwipeDisabled}
            onPress={() => onSwipe(action)}
            style={[styles.action, { backgroundColor }]}
          >
            <Icon name={iconName} color={color} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { justifyContent: 'space-between' },
  badges: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.s + 2,
  },
  star: { padding: SPACING.xs + 2, borderRadius: RADII.pill, backgroundColor: COLORS.superLike },
  caption: { padding: SPACING.sm, paddingRight: SPACING.xs, paddingTop: SPACING.xxl },
  actions: { flexDirection: 'row', gap: SPACING.s, marginTop: SPACING.s, marginBottom: SPACING.s },
  action: {
    flex: 1,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
