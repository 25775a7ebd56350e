import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const STORAGE_KEY = 'settings:appearance';

export const APPEARANCES = ['system', 'light', 'dark'];

/** The Appearance setting. It belongs to the phone, so it outlives a sign-out. */
export const useAppearanceStore = create(() => ({ appearance: 'system' }));

function applyAppearance(nativeAppearance, appearance) {
  nativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  useAppearanceStore.setState({ appearance });
}

/** Applies the stored setting to the app and, through `nativeAppearance`, to the native views. */
export async function restoreAppearance(nativeAppearance) {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
  applyAppearance(nativeAppearance, APPEARANCES.includes(storedValue) ? storedValue : 'system');
}

/** Stores and then applies `appearance`, one of APPEARANCES. */
export async function changeAppearance(nativeAppearance, appearance) {
  await AsyncStorage.setItem(STORAGE_KEY, appearance);
  applyAppearance(nativeAppearance, appearance);
}
