import { Text } from 'react-native';
import { TEXT_STYLES } from '../constants/theme.js';
import { useTheme } from '../theme/useTheme.js';

// Text follows the system size up to this many points, so titles grow less than body text.
const MAX_SCALED_FONT_SIZE = 36;
const MAX_FONT_SCALE = 2;

/** Text in a `variant` of TEXT_STYLES. `color` is the name of a palette token. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const maxFontScale = Math.min(MAX_SCALED_FONT_SIZE / textStyle.fontSize, MAX_FONT_SCALE);
  return (
    <Text
      maxFontSizeMultiplier={Math.max(maxFontScale, 1)}
      style={[textStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
