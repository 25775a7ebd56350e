import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../theme/useTheme.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { TONES } from '../tones.js';

/** The icon and texts of a list row. `overline` precedes `label`, and `children` end the row. */
export function RowLayout(props) {
  const { iconName, overline, label, labelVariant, description, isDestructive, children } = props;
  const { colors } = useTheme();
  const { backgroundColor, color } = isDestructive ? TONES.destructive : TONES.accent;
  return (
    <View style={styles.row}>
      {iconName && (
        <View style={[styles.iconTile, { backgroundColor: colors[backgroundColor] }]}>
          <Icon name={iconName} size={20} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        {overline && (
          <AppText variant="caption" color="textSecondary">
            {overline}
          </AppText>
        )}
        <AppText variant={labelVariant} color={isDestructive ? 'destructive' : 'text'}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="secondary" color="textSecondary">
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
