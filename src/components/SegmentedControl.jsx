import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/theme.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

const VARIANTS = {
  accent: {
    track: 'card',
    text: 'textSecondary',
    selectedSegment: 'accentFill',
    selectedText: 'onFill',
  },
  inverse: {
    track: 'card',
    text: 'textSecondary',
    selectedSegment: 'inverse',
    selectedText: 'onInverse',
  },
  onDark: {
    track: 'scrim',
    text: 'onDark',
    selectedSegment: 'lightSurface',
    selectedText: 'accentOnLight',
  },
};

/** A row of tabs. Each of `options` is `{value, label, accessibleLabel?}`. */
export function SegmentedControl({ options, value, onChange, variant = 'accent', style }) {
  const { colors } = useTheme();
  const tokens = VARIANTS[variant];
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors[tokens.track] }, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.accessibleLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors[tokens.selectedSegment] },
            ]}
          >
            <AppText
              variant="secondaryBold"
              color={isSelected ? tokens.selectedText : tokens.text}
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
