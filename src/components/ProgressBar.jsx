import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/theme.js';

/** A white bar for a dark or coloured background. `progress` is from 0 to 1. */
export function ProgressBar({ label, progress, style }) {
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

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, backgroundColor: COLORS.lightOverlay },
  bar: { height: 5, borderRadius: RADII.pill, backgroundColor: COLORS.white },
});
