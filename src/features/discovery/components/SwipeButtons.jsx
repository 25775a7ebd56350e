import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../../../components/CountBadge.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SHADOWS, SIZES, SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useQuota } from '../store/swipeStore.js';
import { SWIPE_ICONS } from '../swipeIcons.js';

const LIKE_BUTTON_SIZE = 80;
const SIDE_BUTTON_SIZE = 62;
// The buttons are 16 points apart at this width, and closer on a narrower screen.
const MAX_ROW_WIDTH = 404;

function SwipeButton({ action, isDisabled, onSwipe }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { superLikesRemaining } = useQuota();
  const isLike = action === 'like';
  const hasCount = action === 'superlike' && !isDisabled;
  const { name, color } = SWIPE_ICONS[action];
  const enabledColor = isLike ? 'onDark' : color;
  return (
    <Touchable
      label={t(`discovery.actions.${action}`)}
      accessibilityHint={
        hasCount ? t('discovery.remaining', { count: superLikesRemaining }) : undefined
      }
      isDisabled={isDisabled}
      onPress={() => onSwipe(action)}
      style={[
        styles.button,
        isLike ? styles.likeButton : styles.sideButton,
        isDisabled && styles.disabled,
      ]}
    >
      {isLike && !isDisabled && <Gradient style={styles.gradient} />}
      <Icon
        name={name}
        size={isLike ? 38 : 28}
        color={isDisabled ? 'borderStrong' : enabledColor}
      />
      {hasCount && <CountBadge count={superLikesRemaining} style={styles.count} />}
    </Touchable>
  );
}

/** Any `undoButton`, then Pass, Like and Super Like, which are also disabled while offline. */
export function SwipeButtons({ isDisabled, undoButton, onSwipe, style }) {
  const { styles } = useTheme(createStyles);
  const isOnline = useIsOnline();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.margin}>{undoButton}</View>
      {['pass', 'like', 'superlike'].map(action => (
        <SwipeButton
          key={action}
          action={action}
          isDisabled={isDisabled || !isOnline}
          onSwipe={onSwipe}
        />
      ))}
      <View style={styles.margin} />
    </View>
  );
}

const createStyles = colors => ({
  row: {
    width: '100%',
    maxWidth: MAX_ROW_WIDTH,
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.s,
  },
  margin: { width: SIZES.touchTarget },
  button: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  likeButton: { ...SHADOWS.accent, width: LIKE_BUTTON_SIZE, backgroundColor: colors.accentFill },
  sideButton: { ...SHADOWS.control, width: SIDE_BUTTON_SIZE, backgroundColor: colors.card },
  disabled: { ...SHADOWS.control, opacity: 1, backgroundColor: colors.fill },
  count: { position: 'absolute', top: -2, end: -2, backgroundColor: colors.superLikeFill },
  gradient: { borderRadius: RADII.pill },
});
