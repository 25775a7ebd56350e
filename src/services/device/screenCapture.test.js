import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { screenCapture } from './screenCapture.js';

// The library's JavaScript runs unchanged. Only iOS defines the app switcher functions.
jest.mock('expo-modules-core', () => {
  const nativeModule = {
    preventScreenCapture: jest.fn(async () => {}),
    allowScreenCapture: jest.fn(async () => {}),
    ...(require('react-native').Platform.OS === 'ios' && {
      enableAppSwitcherProtection: jest.fn(async () => {}),
      disableAppSwitcherProtection: jest.fn(async () => {}),
    }),
  };
  return { ...jest.requireActual('expo-modules-core'), requireNativeModule: () => nativeModule };
});

const nativeModule = requireNativeModule('ExpoScreenCapture');

afterEach(async () => {
  await screenCapture.allowCapture('first-key');
  await screenCapture.allowCapture('second-key');
});

describe('screenCapture', () => {
  it('rejects when the system refuses the block', async () => {
    nativeModule.preventScreenCapture.mockRejectedValueOnce(new Error('No key window'));

    await expect(screenCapture.preventCapture('first-key')).rejects.toThrow('No key window');
  });

  it('calls the system again for a second key', async () => {
    await screenCapture.preventCapture('first-key');

    await screenCapture.preventCapture('second-key');

    expect(nativeModule.preventScreenCapture).toHaveBeenCalledTimes(2);
  });

  it('keeps the block while another key holds it', async () => {
    await screenCapture.preventCapture('first-key');
    await screenCapture.preventCapture('second-key');

    await screenCapture.allowCapture('first-key');

    expect(nativeModule.allowScreenCapture).not.toHaveBeenCalled();
  });

  it('ends the block with the last key', async () => {
    await screenCapture.preventCapture('first-key');

    await screenCapture.allowCapture('first-key');

    expect(nativeModule.allowScreenCapture).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'ios') {
    it('blurs the app switcher at full intensity', async () => {
      await screenCapture.preventCapture('first-key');

      expect(nativeModule.enableAppSwitcherProtection).toHaveBeenCalledWith(1);
    });
  }
});
