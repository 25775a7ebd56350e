import {
  addScreenshotListener,
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

// On Android, FLAG_SECURE also blanks the app switcher, and the two app switcher calls throw.
export const screenCapture = {
  /** Android takes the app switcher's image before JavaScript can draw a cover. */
  needsBlockForAppSwitcher: Platform.OS === 'android',

  async preventCapture(key) {
    await preventScreenCaptureAsync(key);
    if (Platform.OS === 'ios') {
      await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    }
  },

  async allowCapture(key) {
    await allowScreenCaptureAsync(key);
    if (Platform.OS === 'ios') {
      await disableAppSwitcherProtectionAsync();
    }
  },

  /** Calls `listener` when the system reports a screenshot. Returns a function that stops it. */
  subscribeToScreenshots(listener) {
    const subscription = addScreenshotListener(listener);
    return () => subscription.remove();
  },
};
