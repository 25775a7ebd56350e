import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES } from '../constants/theme.js';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** The square header button. `children` are drawn over it, for a badge. */
export function IconButton({ iconName, label, isOnDark, onPress, style, children }) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, isOnDark && styles.onDark, style]}
    >
      <Icon name={iconName} color={isOnDark ? COLORS.white : COLORS.accent} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.headerButton,
    height: SIZES.headerButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.white,
  },
  onDark: { borderColor: COLORS.lightOverlay, backgroundColor: COLORS.darkOverlay },
});
