import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { crashReporter } from './crashReporter.js';
import { haptics } from './haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock('./crashReporter.js', () => ({ crashReporter: { recordError: jest.fn() } }));

const { playFeedback, expectedEffect } = Platform.select({
  ios: { playFeedback: impactAsync, expectedEffect: 'light' },
  android: { playFeedback: performAndroidHapticsAsync, expectedEffect: 'virtual-key' },
});

describe('haptics.playLightImpact', () => {
  it('plays the light effect of the platform', async () => {
    await haptics.playLightImpact();

    expect(playFeedback).toHaveBeenCalledWith(expectedEffect);
  });

  it('reports a failure instead of rejecting', async () => {
    const error = new Error('Haptics are not supported');
    playFeedback.mockRejectedValueOnce(error);

    await haptics.playLightImpact();

    expect(crashReporter.recordError).toHaveBeenCalledWith(error);
  });
});
