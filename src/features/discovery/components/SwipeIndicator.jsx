import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon.jsx';
import { RADII, SHADOWS } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { SWIPE_ICONS } from '../swipeIcons.js';

/** The disc that fades in over a card as it moves towards `action`. */
export function SwipeIndicator({ action, progressByAction }) {
  const { styles } = useTheme(createStyles);
  const animatedStyle = useAnimatedStyle(() => {
    const progress = progressByAction.get()[action];
    return { opacity: progress, transform: [{ scale: interpolate(progress, [0, 1], [0.6, 1]) }] };
  });
  return (
    <Animated.View style={[styles.disc, animatedStyle]}>
      <Icon {...SWIPE_ICONS[action]} size={52} />
    </Animated.View>
  );
}

const createStyles = colors => ({
  disc: {
    ...SHADOWS.card,
    position: 'absolute',
    top: '32%',
    width: 100,
    height: 100,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
});
