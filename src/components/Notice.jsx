import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/theme.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { TONES } from './tones.js';
import { Touchable } from './Touchable.jsx';

/** An inline banner in one of TONES. `action` is `{label, onPress}`. */
export function Notice({ iconName, title, message, action, tone = 'warning', style }) {
  const { colors } = useTheme();
  const { backgroundColor, color } = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[backgroundColor] }, style]}
    >
      <Icon name={iconName} size={20} color={color} />
      <View style={styles.content}>
        {title && (
          <AppText variant="secondaryBold" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="secondary" color={color}>
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="secondaryBold" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.s, padding: SPACING.sm, borderRadius: RADII.tile },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  action: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
