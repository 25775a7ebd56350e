import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.wiama.app.session';
// An iOS keychain entry survives uninstalling the app. This flag in AsyncStorage does not.
const HAS_CREDENTIALS_KEY = 'keychain:hasCredentials';

async function readCredentials() {
  if (!(await AsyncStorage.getItem(HAS_CREDENTIALS_KEY))) {
    // A background task can run while the phone's storage is locked, so it deletes nothing.
    if (AppState.currentState !== 'background') {
      await resetGenericPassword({ service: SERVICE });
    }
    return null;
  }
  const entry = await getGenericPassword({ service: SERVICE });
  return entry ? JSON.parse(entry.password) : null;
}

async function writeCredentials(credentials) {
  await setGenericPassword('session', JSON.stringify(credentials), {
    service: SERVICE,
    // With these, the entry cannot be restored on another phone, and reading it shows no prompt.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  await AsyncStorage.setItem(HAS_CREDENTIALS_KEY, 'true');
}

async function clearCredentials() {
  // Either removal is enough to stay signed out at the next launch.
  await Promise.all([
    AsyncStorage.removeItem(HAS_CREDENTIALS_KEY),
    resetGenericPassword({ service: SERVICE }),
  ]);
}

export const keychain = { readCredentials, writeCredentials, clearCredentials };
