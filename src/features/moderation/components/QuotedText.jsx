import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { TONES } from '../../../components/tones.js';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** A member's `text` under `label`, on a background in one of TONES. */
export function QuotedText({ label, text, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { backgroundColor, color } = TONES[tone];
  return (
    <View
      accessible
      aria-label={`${label}, ${text}`}
      style={[styles.quote, { backgroundColor: colors[backgroundColor] }, style]}
    >
      <AppText variant="captionBold" color={color}>
        {label}
      </AppText>
      <MemberText>{text}</MemberText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.s,
    borderRadius: RADII.tile,
  },
});
