import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { authenticator } from './authenticator.js';

// The library's JavaScript runs unchanged. Both native modules resolve, not reject, on a refusal.
jest.mock('expo-modules-core', () => {
  const nativeModule = { authenticateAsync: jest.fn(async () => ({ success: true })) };
  return { ...jest.requireActual('expo-modules-core'), requireNativeModule: () => nativeModule };
});

const nativeModule = requireNativeModule('ExpoLocalAuthentication');
const LABELS = { promptMessage: 'Déverrouiller Wiama', cancelLabel: 'Annuler' };
const RESULTS_BY_ERROR = Platform.select({
  ios: {
    user_cancel: 'cancelled',
    system_cancel: 'cancelled',
    authentication_failed: 'failed',
    not_enrolled: 'failed',
    passcode_not_set: 'no_passcode',
  },
  android: {
    user_cancel: 'cancelled',
    app_cancel: 'cancelled',
    lockout: 'failed',
    not_available: 'failed',
    not_enrolled: 'no_passcode',
  },
});

describe('authenticator', () => {
  it('resolves to authenticated on success', async () => {
    expect(await authenticator.authenticateOwner(LABELS)).toBe('authenticated');
  });

  it('passes the labels and leaves the passcode fallback enabled', async () => {
    await authenticator.authenticateOwner(LABELS);

    expect(nativeModule.authenticateAsync).toHaveBeenCalledWith({
      ...LABELS,
      requireConfirmation: false,
    });
  });

  it.each(Object.entries(RESULTS_BY_ERROR))('maps %s to %s', async (error, expectedResult) => {
    nativeModule.authenticateAsync.mockResolvedValueOnce({ success: false, error });

    expect(await authenticator.authenticateOwner(LABELS)).toBe(expectedResult);
  });
});
