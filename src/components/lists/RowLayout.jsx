import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { TONES } from '../tones.js';

/** The icon and texts of a list row. `children` sit at its end. */
export function RowLayout({ iconName, label, labelVariant, description, isDestructive, children }) {
  const { backgroundColor, color } = isDestructive ? TONES.destructive : TONES.accent;
  return (
    <View style={styles.row}>
      {iconName && (
        <View style={[styles.iconTile, { backgroundColor }]}>
          <Icon name={iconName} size={20} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant={labelVariant} color={isDestructive ? COLORS.destructive : COLORS.text}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="secondary" color={COLORS.textSecondary}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.s + 2,
  },
  iconTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  texts: { flex: 1 },
});
