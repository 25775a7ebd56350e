import Geolocation from '@react-native-community/geolocation';

// Android's defaults are a ten-minute timeout and a cached position of any age. High accuracy
// needs the fine location permission, which the app does not request.
const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 10 * 60_000 };

export const location = {
  /**
   * Resolves to `{lat, lng}`, or to null if the position times out or location services are off.
   * The caller has obtained the location permission.
   */
  findPosition() {
    Geolocation.setRNConfiguration({
      // Otherwise Android also prompts for the fine location permission.
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
    return new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        POSITION_OPTIONS,
      );
    });
  },
};
