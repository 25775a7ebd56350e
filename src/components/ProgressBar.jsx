import { View } from 'react-native';
import { RADII } from '../constants/theme.js';
import { useTheme } from '../theme/useTheme.js';

/** A white bar for a dark or coloured background. `progress` is from 0 to 1. */
export function ProgressBar({ label, progress, style }) {
  const { styles } = useTheme(createStyles);
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const createStyles = colors => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.lightOverlay },
  bar: { height: 5, borderRadius: RADII.pill, backgroundColor: colors.onDark },
});
