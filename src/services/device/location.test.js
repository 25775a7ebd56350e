import { NativeModules } from 'react-native';
import { location } from './location.js';

// The library's JavaScript runs unchanged, above a fake of its native module.
jest.mock('@react-native-community/geolocation', () => {
  const { fakeNativeGeolocation } = require('../../../test/fakeNativeGeolocation.js');
  require('react-native').NativeModules.RNCGeolocation = fakeNativeGeolocation;
  return jest.requireActual('@react-native-community/geolocation');
});

const { RNCGeolocation } = NativeModules;
const LYON = { lat: 45.76, lng: 4.83 };
const PARIS = { lat: 48.85, lng: 2.35 };

function createPosition({ lat, lng }, { ageMinutes = 0 } = {}) {
  return {
    coords: { latitude: lat, longitude: lng, accuracy: 2000 },
    timestamp: Date.now() - ageMinutes * 60_000,
  };
}

afterEach(() => jest.useRealTimers());

describe('location.findPosition', () => {
  it('resolves to the coordinates with only the coarse location permission', async () => {
    RNCGeolocation.resetState({ currentPosition: createPosition(LYON) });

    expect(await location.findPosition()).toEqual(LYON);
  });

  it('uses a cached position that is 9 minutes old', async () => {
    RNCGeolocation.resetState({
      cachedPosition: createPosition(PARIS, { ageMinutes: 9 }),
      currentPosition: createPosition(LYON),
    });

    expect(await location.findPosition()).toEqual(PARIS);
  });

  it('ignores a cached position that is 11 minutes old', async () => {
    RNCGeolocation.resetState({
      cachedPosition: createPosition(PARIS, { ageMinutes: 11 }),
      currentPosition: createPosition(LYON),
    });

    expect(await location.findPosition()).toEqual(LYON);
  });

  it('shows no prompt for the fine location permission', async () => {
    RNCGeolocation.resetState({ currentPosition: createPosition(LYON) });

    await location.findPosition();

    expect(RNCGeolocation.getPromptCount()).toBe(0);
  });

  it('disables the background updates that the library enables by default', async () => {
    RNCGeolocation.resetState({ currentPosition: createPosition(LYON) });

    await location.findPosition();

    expect(RNCGeolocation.getConfiguration().enableBackgroundLocationUpdates).toBe(false);
  });

  it('resolves to null when location services are off', async () => {
    RNCGeolocation.resetState({ isLocationEnabled: false });

    expect(await location.findPosition()).toBeNull();
  });

  it('resolves to null after 15 s without a position', async () => {
    jest.useFakeTimers();
    RNCGeolocation.resetState({ currentPosition: null });

    const position = location.findPosition();
    jest.advanceTimersByTime(15_000);

    expect(await position).toBeNull();
  });
});
