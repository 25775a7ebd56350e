import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import { crashReporter } from './crashReporter.js';

export const haptics = {
  /** Never rejects, so callers need not await it. */
  playLightImpact() {
    // On Android, impactAsync drives the vibrator directly instead of the system's touch feedback.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
        : impactAsync(ImpactFeedbackStyle.Light);
    return feedback.catch(crashReporter.recordError);
  },
};
