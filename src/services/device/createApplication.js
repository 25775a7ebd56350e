import { applicationId, nativeApplicationVersion } from 'expo-application';
import { Linking, Platform } from 'react-native';

function getStoreUrl(appStoreId) {
  if (Platform.OS === 'android') {
    return `https://play.google.com/store/apps/details?id=${applicationId}`;
  }
  return appStoreId ? `https://apps.apple.com/app/id${appStoreId}` : 'itms-apps://apps.apple.com';
}

/** Describes the installed app. Without `appStoreId`, iOS opens the App Store's front page. */
export function createApplication({ appStoreId }) {
  // Both stores accept versions such as "1.2", but the server requires three numbers.
  const [major, minor = 0, patch = 0] = nativeApplicationVersion.match(/\d+/g);
  return {
    version: `${major}.${minor}.${patch}`,
    openStorePage: () => Linking.openURL(getStoreUrl(appStoreId)),
  };
}
