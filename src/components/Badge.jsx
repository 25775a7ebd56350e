import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { TONES } from './tones.js';

/** A small pill of status text in one of TONES. */
export function Badge({ label, iconName, endIconName, tone = 'accent', numberOfLines, style }) {
  const { colors } = useTheme();
  const { backgroundColor, color } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[backgroundColor] }, style]}>
      {iconName && <Icon name={iconName} size={14} color={color} />}
      <AppText
        variant="captionBold"
        color={color}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </AppText>
      {endIconName && <Icon name={endIconName} size={14} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.s + 2,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
