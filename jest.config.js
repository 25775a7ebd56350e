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
// Like the app's source, these need babel-preset-expo, which inlines EXPO_OS and compiles worklets.
const BABEL_PACKAGES = ['expo', '@expo', 'react-native-sortables'];
const SWC_PACKAGE_PATTERN = `/node_modules/(?!${BABEL_PACKAGES.join('|')})`;
const FLOW_PARSER = {
  syntax: 'flow',
  jsx: true,
  components: true,
  enums: true,
  patternMatching: true,
};

// Reading a global is slow inside Jest's vm context, and React reads these for every element.
const FREQUENT_GLOBALS = ['Array', 'Error', 'JSON', 'Map', 'Math', 'Object', 'Set', 'String'];

const ALL_TESTS = ['<rootDir>/src/**/*.test.js?(x)'];
// The device adapters, and any other test whose result depends on Platform.OS.
const PLATFORM_DEPENDENT_TESTS = [
  '<rootDir>/src/services/device/**/*.test.js?(x)',
  '<rootDir>/src/**/*.platform.test.js?(x)',
];

function createSwcTransformer(parser) {
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return [
    '@swc/jest',
    {
      jsc: { parser, target: 'es2022', transform },
      // A module loads on first use, so a test file skips the unused part of each library.
      module: { lazy: { patterns: ['.'] }, strictMode: false },
    },
  ];
}

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpTests.js'],
    sandboxInjectedGlobals: FREQUENT_GLOBALS,
    // The preset's Babel transformer compiles the files that these patterns do not match.
    transform: {
      [`${SWC_PACKAGE_PATTERN}.+[.]js$`]: createSwcTransformer(FLOW_PARSER),
      [`${SWC_PACKAGE_PATTERN}.+[.]tsx?$`]: createSwcTransformer({ syntax: 'typescript' }),
    },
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
