import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../../../components/CountBadge.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SHADOWS, SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useQuota } from '../store/swipeStore.js';
import { SWIPE_ICONS } from '../swipeIcons.js';

const LIKE_BUTTON_SIZE = 80;
const SIDE_BUTTON_SIZE = 62;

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

/** Pass, Like and Super Like. They are also disabled while the phone is offline. */
export function SwipeButtons({ isDisabled, onSwipe, style }) {
  const { styles } = useTheme(createStyles);
  const isOnline = useIsOnline();
  return (
    <View style={[styles.row, style]}>
      {['pass', 'like', 'superlike'].map(action => (
        <SwipeButton
          key={action}
          action={action}
          isDisabled={isDisabled || !isOnline}
          onSwipe={onSwipe}
        />
      ))}
    </View>
  );
}

const createStyles = colors => ({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.m,
  },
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
