// Follows RNPermissions.mm and RNPermissionsModuleImpl.kt of react-native-permissions.
import fs from 'node:fs';
import { Platform } from 'react-native';

// After this many refusals, the system shows no prompt.
const MAX_REFUSAL_COUNT = Platform.select({ ios: 1, android: 2 });

// The Podfile's handler LocationWhenInUse serves ios.permission.LOCATION_WHEN_IN_USE.
function readPodfilePermissions() {
  const podfile = fs.readFileSync('ios/Podfile', 'utf8');
  const [, handlerNames] = podfile.match(/setup_permissions\(%w\[(.+)\]\)/);
  return handlerNames
    .split(' ')
    .map(name => `ios.permission.${name.replace(/\B[A-Z]/g, '_$&').toUpperCase()}`);
}

function readManifestPermissions() {
  const manifest = fs.readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  return manifest.match(/android\.permission\.\w+(?="(?!.*tools:node="remove"))/g);
}

const DECLARED_PERMISSIONS =
  Platform.OS === 'ios' ? readPodfilePermissions() : readManifestPermissions();

let state;

function getRefusalCount(permission) {
  return state.refusalCounts[permission] ?? 0;
}

function getStatus(permission) {
  if (!DECLARED_PERMISSIONS.includes(permission)) {
    return Platform.select({ ios: 'unavailable', android: 'blocked' });
  }
  if (state.grantedPermissions.includes(permission)) {
    return 'granted';
  }
  return getRefusalCount(permission) < MAX_REFUSAL_COUNT ? 'denied' : 'blocked';
}

function showPrompt(permission) {
  if (state.promptAnswer === 'accept') {
    state.grantedPermissions.push(permission);
  } else {
    state.refusalCounts[permission] = getRefusalCount(permission) + 1;
  }
}

/** The native module RNPermissions, followed by the functions with which a test controls it. */
export const fakeNativePermissions = {
  async check(permission) {
    const status = getStatus(permission);
    return Platform.OS === 'android' && status === 'blocked' ? 'denied' : status;
  },
  async request(permission) {
    if (getStatus(permission) === 'denied') {
      showPrompt(permission);
    }
    return getStatus(permission);
  },
  async openSettings(page) {
    state.openSettingsPage = page;
  },

  resetState() {
    state = { promptAnswer: 'accept', grantedPermissions: [], refusalCounts: {} };
  },
  /** `answer` is 'accept' or 'refuse'. */
  setPromptAnswer(answer) {
    state.promptAnswer = answer;
  },
  listGrantedPermissions: () => state.grantedPermissions,
  getOpenSettingsPage: () => state.openSettingsPage,
};
