import { NativeModules, Platform } from 'react-native';
import { permissions } from './permissions.js';

// The library's JavaScript runs unchanged, above a fake of its native module.
jest.mock('react-native-permissions', () => {
  const { fakeNativePermissions } = require('../../../test/fakeNativePermissions.js');
  require('react-native').NativeModules.RNPermissions = fakeNativePermissions;
  return jest.requireActual('react-native-permissions');
});

const { RNPermissions } = NativeModules;

beforeEach(() => RNPermissions.resetState());

/** Refuses twice, after which neither platform prompts again. */
async function blockPermission(name) {
  RNPermissions.setPromptAnswer('refuse');
  await permissions.requestPermission(name);
  await permissions.requestPermission(name);
}

describe.each(['camera', 'location'])('the %s permission', name => {
  it('is denied before the first request', async () => {
    expect(await permissions.checkPermission(name)).toBe('denied');
  });

  it('is declared by the native project, so an accepted prompt grants it', async () => {
    expect(await permissions.requestPermission(name)).toBe('granted');
  });

  it('stays granted at the next check', async () => {
    await permissions.requestPermission(name);

    expect(await permissions.checkPermission(name)).toBe('granted');
  });

  it('is blocked by a single refusal only on iOS', async () => {
    RNPermissions.setPromptAnswer('refuse');

    const status = await permissions.requestPermission(name);

    expect(status).toBe(Platform.select({ ios: 'blocked', android: 'denied' }));
  });

  it('is reported as blocked by a request once the system stops prompting', async () => {
    await blockPermission(name);

    expect(await permissions.requestPermission(name)).toBe('blocked');
  });

  it('is reported as blocked by a check only on iOS', async () => {
    await blockPermission(name);

    const status = await permissions.checkPermission(name);

    expect(status).toBe(Platform.select({ ios: 'blocked', android: 'denied' }));
  });
});

describe('permissions.requestPermission', () => {
  it.each([
    ['camera', { ios: 'ios.permission.CAMERA', android: 'android.permission.CAMERA' }],
    [
      'location',
      {
        ios: 'ios.permission.LOCATION_WHEN_IN_USE',
        android: 'android.permission.ACCESS_COARSE_LOCATION',
      },
    ],
  ])('obtains only the narrowest native permission for %s', async (name, expectedByPlatform) => {
    await permissions.requestPermission(name);

    expect(RNPermissions.listGrantedPermissions()).toEqual([Platform.select(expectedByPlatform)]);
  });
});

describe('permissions.openSettings', () => {
  it("opens the app's page of the system settings", async () => {
    await permissions.openSettings();

    expect(RNPermissions.getOpenSettingsPage()).toBe('application');
  });
});
