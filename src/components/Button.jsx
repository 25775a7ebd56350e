import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Gradient } from './Gradient.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

const VARIANTS = {
  primary: { backgroundColor: COLORS.accent, color: COLORS.white },
  gradient: { backgroundColor: COLORS.accent, color: COLORS.white },
  secondary: { backgroundColor: COLORS.tint, color: COLORS.accent },
  light: { backgroundColor: COLORS.white, color: COLORS.accent },
  destructive: { backgroundColor: COLORS.destructive, color: COLORS.white },
  text: { backgroundColor: COLORS.transparent, color: COLORS.accent, isCompact: true },
  destructiveText: {
    backgroundColor: COLORS.transparent,
    color: COLORS.destructive,
    isCompact: true,
  },
};

export function Button(props) {
  const { label, variant = 'primary', iconName, isLoading, isDisabled, onPress, style } = props;
  const { backgroundColor, color, isCompact } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {variant === 'gradient' && <Gradient />}
      {isLoading && <ActivityIndicator color={color} />}
      {iconName && !isLoading && <Icon name={iconName} size={20} color={color} />}
      <AppText variant="button" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
});
