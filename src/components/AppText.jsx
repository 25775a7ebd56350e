import { Text } from 'react-native';
import { TEXT_STYLES } from '../constants/theme.js';
import { useTheme } from '../theme/useTheme.js';

// Text follows the system size up to this many points, so titles grow less than body text.
const MAX_SCALED_FONT_SIZE = 36;
const MAX_FONT_SCALE = 2;

function getMaxFontScale(variant) {
  const fontScale = Math.min(MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize, MAX_FONT_SCALE);
  return Math.max(fontScale, 1);
}

/** Returns the height of one line in `variant` at the system's `fontScale`. */
export function getLineHeight(variant, fontScale) {
  return Math.ceil(TEXT_STYLES[variant].lineHeight * Math.min(fontScale, getMaxFontScale(variant)));
}

/** Text in a `variant` of TEXT_STYLES. `color` is the name of a palette token. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
