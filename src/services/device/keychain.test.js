import AsyncStorage from '@react-native-async-storage/async-storage';
import { resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { fakeAppState } from '../../../test/fakeAppState.js';
import { keychain } from './keychain.js';

const mockEntries = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: async ({ service }) => mockEntries.get(service) ?? false,
  resetGenericPassword: jest.fn(async ({ service }) => mockEntries.delete(service)),
  setGenericPassword: jest.fn(async (username, password, { service, storage }) => {
    mockEntries.set(service, { username, password, service, storage });
    return { service, storage };
  }),
}));

const { clearCredentials, readCredentials, writeCredentials } = keychain;
const CREDENTIALS = { userId: 'user-1', accessToken: 'access-1', refreshToken: 'refresh-1' };

beforeEach(() => mockEntries.clear());

describe('keychain', () => {
  it('reads null before the first sign-in', async () => {
    expect(await readCredentials()).toBeNull();
  });

  it('reads the credentials that were written', async () => {
    await writeCredentials(CREDENTIALS);

    expect(await readCredentials()).toEqual(CREDENTIALS);
  });

  it('restricts the entry to this device', async () => {
    await writeCredentials(CREDENTIALS);

    expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('reads null when the system has removed the entry', async () => {
    await writeCredentials(CREDENTIALS);
    mockEntries.clear();

    expect(await readCredentials()).toBeNull();
  });

  it('discards an entry left by a previous installation', async () => {
    await writeCredentials(CREDENTIALS);
    await AsyncStorage.clear();

    expect(await readCredentials()).toBeNull();
    expect(mockEntries.size).toBe(0);
  });

  it('keeps the entry when its flag reads as missing in the background', async () => {
    await writeCredentials(CREDENTIALS);
    fakeAppState.setAppState('background');
    AsyncStorage.getItem.mockResolvedValueOnce(null);

    await readCredentials();

    expect(await readCredentials()).toEqual(CREDENTIALS);
  });

  it('removes the entry when the credentials are cleared', async () => {
    await writeCredentials(CREDENTIALS);

    await clearCredentials();

    expect(mockEntries.size).toBe(0);
  });

  it('reads null after the keychain failed to remove the entry', async () => {
    await writeCredentials(CREDENTIALS);
    resetGenericPassword.mockRejectedValueOnce(new Error('The keychain is unavailable'));
    await expect(clearCredentials()).rejects.toThrow('The keychain is unavailable');

    expect(await readCredentials()).toBeNull();
  });
});
