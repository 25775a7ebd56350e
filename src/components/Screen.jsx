import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/useTheme.js';
import { OfflineBanner } from './OfflineBanner.jsx';

/**
 * The frame of every screen: safe-area insets, status bar and offline banner.
 * @param {string[]} [props.edges] The insets to apply. A tab screen passes `['top']`.
 * @param {string} [props.backgroundColor] The name of a palette token.
 * @param {boolean} [props.isDark] The top of the screen is dark in both palettes.
 * @param {React.ReactNode} [props.background] Drawn edge to edge behind the content.
 */
export function Screen(props) {
  const { edges = ['top', 'bottom'], backgroundColor = 'background' } = props;
  const { background, isDark, style, children } = props;
  const { colors, isDark: isDarkPalette } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const paddingTop = edges.includes('top') ? insets.top : 0;
  const paddingBottom = edges.includes('bottom') ? insets.bottom : 0;

  return (
    <View
      style={[styles.fill, { backgroundColor: colors[backgroundColor], paddingTop, paddingBottom }]}
    >
      {isFocused && (
        <StatusBar barStyle={isDark || isDarkPalette ? 'light-content' : 'dark-content'} />
      )}
      {background}
      <OfflineBanner topInset={insets.top - paddingTop} />
      <View style={[styles.fill, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
