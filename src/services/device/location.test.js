import Geolocation from '@react-native-community/geolocation';
import { location } from './location.js';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(onSuccess =>
    onSuccess({ coords: { latitude: 45.76, longitude: 4.83, accuracy: 2000 }, timestamp: 0 }),
  ),
}));

describe('location.findPosition', () => {
  it('resolves to the coordinates', async () => {
    expect(await location.findPosition()).toEqual({ lat: 45.76, lng: 4.83 });
  });

  it('requests a coarse position with a 15 s timeout', async () => {
    await location.findPosition();

    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toEqual({
      enableHighAccuracy: false,
      timeout: 15_000,
      maximumAge: 600_000,
    });
  });

  it("turns off the library's permission prompt and background updates", async () => {
    await location.findPosition();

    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
  });

  it.each([
    { code: 2, message: 'No location provider available.' },
    { code: 3, message: 'Location request timed out' },
  ])('resolves to null for the error "$message"', async error => {
    Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) => onError(error));

    expect(await location.findPosition()).toBeNull();
  });
});
