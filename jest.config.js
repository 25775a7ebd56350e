const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@notifee',
  '@gorhom',
  'nanoid',
  'react-error-boundary',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/src/**/*.test.js?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpTests.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Keeps React Native's own FormData and fetch, which Expo would replace.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/Paris';

export default {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
