import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, TEXT_STYLES } from '../../constants/theme.js';

/** A bordered TextInput whose `label` is only its accessible name. */
export function TextBox({ label, isInvalid, onBlur, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={COLORS.textSecondary}
      cursorColor={COLORS.accent}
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

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.white,
    color: COLORS.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: COLORS.accentBright },
  invalid: { borderColor: COLORS.destructive },
});
