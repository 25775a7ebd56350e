import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request } from 'react-native-permissions';

const NATIVE_PERMISSIONS = Platform.select({
  ios: { camera: PERMISSIONS.IOS.CAMERA, location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE },
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  },
});

/**
 * `name` is 'camera' or 'location'. A status is 'granted', 'denied' (the system can still prompt),
 * 'blocked' (only the system settings can grant it) or 'unavailable'. On Android, only
 * requestPermission reports 'blocked'.
 */
export const permissions = {
  checkPermission: name => check(NATIVE_PERMISSIONS[name]),
  requestPermission: name => request(NATIVE_PERMISSIONS[name]),
  openSettings: () => openSettings('application'),
};
