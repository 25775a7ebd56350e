import { RADII, SIZES } from '../constants/theme.js';
import { useIsScreenLocked } from '../services/screenLock.jsx';
import { useTheme } from '../theme/useTheme.js';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** The square header button. `children` are drawn over it, for a badge. */
export function IconButton({ iconName, label, isOnDark, onPress, style, children }) {
  const { styles } = useTheme(createStyles);
  const isScreenLocked = useIsScreenLocked();
  return (
    <Touchable
      label={label}
      isDisabled={isScreenLocked}
      onPress={onPress}
      style={[styles.button, isOnDark && styles.onDark, style]}
    >
      <Icon name={iconName} color={isOnDark ? 'onDark' : 'accent'} />
      {children}
    </Touchable>
  );
}

const createStyles = colors => ({
  button: {
    width: SIZES.headerButton,
    height: SIZES.headerButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  onDark: { borderColor: colors.lightOverlay, backgroundColor: colors.darkOverlay },
});
