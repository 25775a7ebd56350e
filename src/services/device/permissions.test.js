import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { permissions } from './permissions.js';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

describe('permissions', () => {
  it("checks the platform's camera permission", async () => {
    await permissions.checkPermission('camera');

    expect(check).toHaveBeenCalledWith(
      Platform.select({ ios: 'ios.permission.CAMERA', android: 'android.permission.CAMERA' }),
    );
  });

  it('requests the narrowest location permission', async () => {
    await permissions.requestPermission('location');

    expect(request).toHaveBeenCalledWith(
      Platform.select({
        ios: 'ios.permission.LOCATION_WHEN_IN_USE',
        android: 'android.permission.ACCESS_COARSE_LOCATION',
      }),
    );
  });

  it("resolves to the system's answer", async () => {
    request.mockResolvedValueOnce('blocked');

    expect(await permissions.requestPermission('camera')).toBe('blocked');
  });

  it("opens the app's page of the system settings", async () => {
    await permissions.openSettings();

    expect(openSettings).toHaveBeenCalledWith('application');
  });
});
