// Follows GeolocationModule.java and AndroidLocationManager.java of
// @react-native-community/geolocation, for an app with only the coarse location permission.
const DEFAULT_OPTIONS = { enableHighAccuracy: false, timeout: 600_000, maximumAge: Infinity };
const POSITION_UNAVAILABLE_CODE = 2;
const TIMEOUT_CODE = 3;

let state;

/** The native module RNCGeolocation, followed by the functions with which a test controls it. */
export const fakeNativeGeolocation = {
  addListener() {},
  removeListeners() {},
  setConfiguration(configuration) {
    state.configuration = configuration;
  },
  getCurrentPosition(options, onSuccess, onError) {
    const { enableHighAccuracy, timeout, maximumAge } = { ...DEFAULT_OPTIONS, ...options };
    const { configuration, isLocationEnabled, cachedPosition, currentPosition } = state;
    if (!configuration.skipPermissionRequests) {
      state.promptCount += 1;
    }
    // High accuracy selects the GPS provider, which needs the fine location permission.
    if (!isLocationEnabled || enableHighAccuracy) {
      onError({ code: POSITION_UNAVAILABLE_CODE });
    } else if (cachedPosition && Date.now() - cachedPosition.timestamp < maximumAge) {
      onSuccess(cachedPosition);
    } else if (currentPosition) {
      onSuccess(currentPosition);
    } else {
      setTimeout(() => onError({ code: TIMEOUT_CODE }), timeout);
    }
  },

  /** `deviceState` is `{isLocationEnabled?, cachedPosition?, currentPosition?}`. */
  resetState(deviceState) {
    state = { configuration: {}, promptCount: 0, isLocationEnabled: true, ...deviceState };
  },
  getConfiguration: () => state.configuration,
  getPromptCount: () => state.promptCount,
};
