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

const ALL_TESTS = ['<rootDir>/src/**/*.test.js?(x)'];
// The device adapters, and any other test whose result depends on Platform.OS.
const PLATFORM_DEPENDENT_TESTS = [
  '<rootDir>/src/services/device/**/*.test.js?(x)',
  '<rootDir>/src/**/*.platform.test.js?(x)',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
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
  projects: [createProject('ios', ALL_TESTS), createProject('android', PLATFORM_DEPENDENT_TESTS)],
  testTimeout: 60_000,
};
