import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { GRADIENTS, RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { tileStyles } from './tileStyles.js';

const ACTIONS = [
  { action: 'pass', iconName: 'close', color: 'pass', backgroundColor: 'fill' },
  { action: 'like', iconName: 'heart', color: 'onFill', backgroundColor: 'accentFill' },
];

function ProfileSummary({ profile, onPress }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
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
              <Icon name="star" size={16} color="onFill" />
            </View>
          )}
        </View>
        <View style={styles.caption}>
          <Gradient colors={GRADIENTS.cardShade} isVertical />
          <AppText variant="bodyBold" color="onDark" numberOfLines={1} ellipsizeMode="middle">
            {nameAndAge}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary" numberOfLines={1}>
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
  const { colors, styles } = useTheme(createStyles);
  const isFocused = useIsFocused();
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
            style={[styles.action, { backgroundColor: colors[backgroundColor] }]}
          >
            <Icon name={iconName} color={color} />
          </Touchable>
        ))}
        {isFocused && <DoubleTapGuard />}
      </View>
    </View>
  );
}

const createStyles = colors => ({
  photo: { justifyContent: 'space-between' },
  badges: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.s + 2,
  },
  star: {
    padding: SPACING.xs + 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.superLikeFill,
  },
  caption: { padding: SPACING.sm, paddingEnd: SPACING.xs, paddingTop: SPACING.xxl },
  actions: { flexDirection: 'row', gap: SPACING.s, marginTop: SPACING.s, marginBottom: SPACING.s },
  action: {
    flex: 1,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
