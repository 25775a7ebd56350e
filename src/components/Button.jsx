import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/theme.js';
import { useIsScreenLocked } from '../services/screenLock.jsx';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.jsx';
import { Gradient } from './Gradient.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

const VARIANTS = {
  primary: { backgroundColor: 'accentFill', color: 'onFill' },
  gradient: { backgroundColor: 'accentFill', color: 'onFill' },
  secondary: { backgroundColor: 'accentTint', color: 'accent' },
  card: { backgroundColor: 'card', color: 'accent' },
  light: { backgroundColor: 'lightSurface', color: 'accentOnLight' },
  success: { backgroundColor: 'successFill', color: 'onFill' },
  warning: { backgroundColor: 'warningTint', color: 'warning' },
  destructive: { backgroundColor: 'destructiveFill', color: 'onFill' },
  text: { backgroundColor: 'transparent', color: 'accent', isCompact: true },
  neutralText: { backgroundColor: 'transparent', color: 'textSecondary', isCompact: true },
  textOnDark: { backgroundColor: 'transparent', color: 'onDark', isCompact: true },
  destructiveText: { backgroundColor: 'transparent', color: 'destructive', isCompact: true },
};

export function Button(props) {
  const { label, variant = 'primary', iconName, isLoading, isDisabled, onPress, style } = props;
  const { colors } = useTheme();
  const isScreenLocked = useIsScreenLocked();
  const { backgroundColor, color, isCompact } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading || isScreenLocked}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[backgroundColor] },
        style,
      ]}
    >
      {variant === 'gradient' && <Gradient />}
      {isLoading && <ActivityIndicator color={colors[color]} />}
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
