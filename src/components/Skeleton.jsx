import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../theme/useTheme.js';

const PULSE_DURATION_MS = 800;

/** A pulsing container of SkeletonBlock shapes, announced once as loading. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ style }) {
  const { styles } = useTheme(createStyles);
  return <View style={[styles.block, style]} />;
}

/** The skeleton of a list whose rows have an avatar and two lines. */
export function ListSkeleton({ rowCount = 5 }) {
  const { styles } = useTheme(createStyles);
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_value, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock style={styles.avatar} />
          <View style={styles.lines}>
            <SkeletonBlock style={styles.shortLine} />
            <SkeletonBlock style={styles.longLine} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const createStyles = colors => ({
  skeleton: { flex: 1, overflow: 'hidden' },
  block: { borderRadius: RADII.tile, backgroundColor: colors.border },
  list: { gap: SPACING.l, padding: SPACING.l },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
  avatar: { width: 56, height: 56, borderRadius: RADII.pill },
  lines: { flex: 1, gap: SPACING.s },
  shortLine: { width: '40%', height: 14 },
  longLine: { width: '85%', height: 14 },
});
