import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

// On iOS, `not_enrolled` is about biometrics only.
const NO_PASSCODE_ERROR = Platform.select({ ios: 'passcode_not_set', android: 'not_enrolled' });
const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const authenticator = {
  /**
   * Shows the system's prompt for biometrics or the passcode. Resolves to 'authenticated',
   * 'cancelled', 'failed', or 'no_passcode' if the phone has no screen lock.
   */
  async authenticateOwner({ promptMessage, cancelLabel }) {
    // The default options allow the passcode, as a fallback and on a phone without biometrics.
    const { success, error } = await authenticateAsync({
      promptMessage,
      cancelLabel,
      requireConfirmation: false,
    });
    if (success) {
      return 'authenticated';
    }
    if (error === NO_PASSCODE_ERROR) {
      return 'no_passcode';
    }
    return CANCELLATION_ERRORS.includes(error) ? 'cancelled' : 'failed';
  },
};
