import { Linking, Platform } from 'react-native';
import { createApplication } from './createApplication.js';

jest.mock('expo-application', () => ({
  applicationId: 'com.wiama.app',
  nativeApplicationVersion: '1.2',
}));

describe('createApplication', () => {
  it('completes a two-part native version', () => {
    expect(createApplication({}).version).toBe('1.2.0');
  });

  it("opens the app's page in the platform's store", async () => {
    await createApplication({ appStoreId: '123456789' }).openStorePage();

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/app/id123456789',
        android: 'https://play.google.com/store/apps/details?id=com.wiama.app',
      }),
    );
  });
});
