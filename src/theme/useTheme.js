import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes.js';
import { PaletteNameContext } from './ThemeProvider.jsx';

const styleSheetCaches = { light: new WeakMap(), dark: new WeakMap() };

function getStyleSheet(createStyles, paletteName) {
  const cache = styleSheetCaches[paletteName];
  if (!cache.has(createStyles)) {
    cache.set(createStyles, StyleSheet.create(createStyles(PALETTES[paletteName])));
  }
  return cache.get(createStyles);
}

/**
 * Returns `{colors, isDark, styles}` for the current palette.
 * @param {(colors: object) => object} [createStyles] A module-level function that returns the rules
 *   of `styles`. It runs once for each palette.
 */
export function useTheme(createStyles) {
  const paletteName = useContext(PaletteNameContext);
  return {
    colors: PALETTES[paletteName],
    isDark: paletteName === 'dark',
    styles: createStyles && getStyleSheet(createStyles, paletteName),
  };
}
