import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

const LIGHT_PALETTE = {
  track: COLORS.white,
  text: COLORS.textSecondary,
  selectedSegment: COLORS.accent,
  selectedText: COLORS.white,
};
const DARK_PALETTE = {
  track: COLORS.scrim,
  text: COLORS.white,
  selectedSegment: COLORS.white,
  selectedText: COLORS.accent,
};

/** A row of tabs. Each of `options` is `{value, label, accessibleLabel?}`. */
export function SegmentedControl({ options, value, onChange, isOnDark, style }) {
  const palette = isOnDark ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: palette.track }, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.accessibleLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: palette.selectedSegment }]}
          >
            <AppText
              variant="secondaryBold"
              color={isSelected ? palette.selectedText : palette.text}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADII.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
