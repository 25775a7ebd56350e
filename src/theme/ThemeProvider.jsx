import { createContext } from 'react';
import { useColorScheme } from 'react-native';
import { useAppearanceStore } from './appearance.js';

export const PaletteNameContext = createContext('light');

/** Selects the palette from the Appearance setting and the system's colour scheme. */
export function ThemeProvider({ children }) {
  const appearance = useAppearanceStore(state => state.appearance);
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const paletteName = appearance === 'system' ? systemPaletteName : appearance;
  return <PaletteNameContext value={paletteName}>{children}</PaletteNameContext>;
}
