import AsyncStorage from '@react-native-async-storage/async-storage';

// The setting belongs to the phone. If a sign-out cleared it, anyone could sign out on the lock
// screen and sign in again with a password that the phone has saved.
const STORAGE_KEY = 'settings:appLock';

/** Reads the stored setting. It needs no React tree, so a background task can call it. */
export async function isAppLockEnabled() {
  return (await AsyncStorage.getItem(STORAGE_KEY)) === 'true';
}

export function storeAppLockEnabled(isEnabled) {
  return AsyncStorage.setItem(STORAGE_KEY, String(isEnabled));
}
