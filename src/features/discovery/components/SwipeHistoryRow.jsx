import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useProfileOpener } from '../../publicProfile/hooks/useProfileOpener.js';
import { listPendingSwipes, useSwipeState } from '../store/swipeStore.js';

function ChangeButton({ profile: { userId, firstName: name, viewerAction }, onLike, onWithdraw }) {
  const { t } = useTranslation();
  const { colors, styles } = useTheme(createStyles);
  const isPending = useSwipeState(state => listPendingSwipes(state, userId).length > 0);
  const isDisabled = !useIsOnline() || isPending;

  if (viewerAction !== 'pass') {
    return (
      <Touchable
        label={t('discovery.withdrawal.label', { name })}
        isDisabled={isDisabled}
        onPress={onWithdraw}
        style={styles.withdrawButton}
      >
        <AppText variant="secondaryBold" color="accent" maxFontSizeMultiplier={1.3}>
          {t('discovery.withdrawal.action')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <Touchable
      label={t('likes.actions.like', { name })}
      aria-busy={isPending}
      isDisabled={isDisabled}
      onPress={onLike}
      style={styles.likeButton}
    >
      <Gradient />
      {isPending ? (
        <ActivityIndicator color={colors.onDark} />
      ) : (
        <Icon name="heart" color="onDark" />
      )}
    </Touchable>
  );
}

/** The row at `index` of Your choices, with the button that reverses the swipe on `profile`. */
export function SwipeHistoryRow({ profile, index, onLike, onWithdraw }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const openProfile = useProfileOpener();
  const isFocused = useIsFocused();
  const { firstName, age, profession, city, score, photos, viewerAction } = profile;
  const nameAndAge = t('common.nameAndAge', { name: firstName, age });
  const label = t('discovery.history.profileLabel', {
    context: viewerAction,
    nameAndAge,
    city,
    score,
  });

  return (
    <View style={styles.row}>
      <Touchable label={label} onPress={() => openProfile(profile)} style={styles.summary}>
        <MemberPhoto isThumbnail photo={photos[0]} style={styles.photo}>
          {viewerAction === 'superlike' && (
            <View style={styles.star}>
              <Icon name="star" size={12} color="onFill" />
            </View>
          )}
        </MemberPhoto>
        <View style={styles.texts}>
          <AppText variant="bodyBold" numberOfLines={1} ellipsizeMode="middle">
            {nameAndAge}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {t('discovery.history.details', { profession, city })}
          </AppText>
          <AppText variant="captionBold" color="accent">
            {t('discovery.compatible', { score })}
          </AppText>
        </View>
      </Touchable>
      {/* When the row above leaves, this button moves to where the member has just tapped. */}
      <View key={index}>
        <ChangeButton profile={profile} onLike={onLike} onWithdraw={onWithdraw} />
        {isFocused && <DoubleTapGuard />}
      </View>
    </View>
  );
}

const createStyles = colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    padding: SPACING.sm,
    borderRadius: RADII.group,
    backgroundColor: colors.card,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  photo: { width: 56, height: 68, alignItems: 'flex-end', borderRadius: RADII.tile },
  star: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    margin: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.superLikeFill,
  },
  texts: { flex: 1, gap: 2 },
  withdrawButton: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentTint,
  },
  likeButton: {
    width: SIZES.headerButton,
    height: SIZES.headerButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
