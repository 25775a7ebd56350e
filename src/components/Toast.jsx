import { useEffect } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SHADOWS, SIZES, SPACING } from '../constants/theme.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';
import { useAnnouncement } from './useAnnouncement.js';

// The header's buttons and the tab bar stay reachable.
const EDGE_OFFSET = 68;

/** A floating message. Screens show one through `showToast`. */
export function Toast({ iconName, message, action, isAtBottom }) {
  const { styles } = useTheme(createStyles);
  const insets = useSafeAreaInsets();
  const position = isAtBottom
    ? { bottom: insets.bottom + EDGE_OFFSET }
    : { top: insets.top + EDGE_OFFSET };
  const opacity = useSharedValue(0);

  useAnnouncement(message);
  useEffect(() => {
    opacity.set(withTiming(1));
  }, [opacity]);

  return (
    <Animated.View role="alert" style={[styles.toast, position, { opacity }]}>
      <Icon name={iconName} color="onDark" />
      <AppText variant="secondary" color="onDark" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="bodyBold" color="accentOnDark">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const createStyles = colors => ({
  toast: {
    ...SHADOWS.card,
    position: 'absolute',
    start: SPACING.m,
    end: SPACING.m,
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.lightOverlay,
    backgroundColor: colors.banner,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, pointerEvents: 'none' },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
