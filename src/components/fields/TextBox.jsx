import { useState } from 'react';
import { TextInput } from 'react-native';
import { RADII, SIZES, SPACING, TEXT_STYLES } from '../../constants/theme.js';
import { useIsScreenLocked } from '../../services/screenLock.jsx';
import { useTheme } from '../../theme/useTheme.js';

/** A bordered TextInput whose `label` is only its accessible name. */
export function TextBox({ label, isInvalid, onBlur, style, ...inputProps }) {
  const { colors, isDark, styles } = useTheme(createStyles);
  const isScreenLocked = useIsScreenLocked();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <TextInput
      aria-label={label}
      editable={!isScreenLocked}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

const createStyles = colors => ({
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: colors.accentBright },
  invalid: { borderColor: colors.destructive },
});
