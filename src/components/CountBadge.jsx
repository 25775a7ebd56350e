import { View } from 'react-native';
import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.jsx';

const MAX_DISPLAYED_COUNT = 99;

/** A round counter, absent at 0. The enclosing control's label must state the count. */
export function CountBadge({ count, style }) {
  const { styles } = useTheme(createStyles);
  if (count === 0) {
    return null;
  }
  const text = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
  return (
    <View
      aria-hidden
      style={[styles.badge, { width: SPACING.sm + SPACING.s * text.length }, style]}
    >
      <AppText variant="captionBold" color="onFill" maxFontSizeMultiplier={1}>
        {text}
      </AppText>
    </View>
  );
}

const createStyles = colors => ({
  badge: {
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
});
