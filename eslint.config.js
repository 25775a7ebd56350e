import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import { themePlugin } from './scripts/eslintThemePlugin.js';

const APP_FILES = ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'];
const APP_TEST_FILES = ['src/**/*.test.{js,jsx}', 'test/**/*.{js,jsx}'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks', 'scripts', 'server/test'];

// A feature imports only the features that precede it. Every feature directory must be listed.
const FEATURE_ORDER_BY_DIRECTORY = {
  'src/features': [
    'account',
    'auth',
    'notifications',
    'safety',
    'photos',
    'preferences',
    'verification',
    'publicProfile',
    'profile',
    'discovery',
    'likes',
    'subscription',
    'chat',
    'guardian',
    'matches',
    'privacy',
    'settings',
    'onboarding',
    'moderation',
  ],
  'server/src/features': [
    'users',
    'screening',
    'cities',
    'reports',
    'notifications',
    'auth',
    'preferences',
    'subscription',
    'verification',
    'photos',
    'media',
    'profile',
    'chat',
    'matches',
    'discovery',
    'likes',
    'guardian',
    'safety',
    'moderation',
    'account',
    'settings',
    'legal',
  ],
};

function createFeatureZones([directory, features]) {
  return features.map((feature, index) => ({
    target: `${directory}/${feature}`,
    from: directory,
    except: features.slice(0, index + 1),
    message: `${feature} imports only the features that precede it in FEATURE_ORDER_BY_DIRECTORY.`,
  }));
}

function createUnlistedFeatureConfig([directory, features]) {
  const message = `Add this feature to FEATURE_ORDER_BY_DIRECTORY['${directory}'] in eslint.config.js.`;
  return {
    files: [`${directory}/*/**/*.{js,jsx}`],
    ignores: features.map(feature => `${directory}/${feature}/**`),
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message }] },
  };
}

const IMPORT_ZONES = [
  ...Object.entries(FEATURE_ORDER_BY_DIRECTORY).flatMap(createFeatureZones),
  {
    target: ['index.js', 'App.jsx', 'src', 'server/src', 'common'],
    from: TOOLING_DIRECTORIES,
    message: 'Production code never imports development or test code.',
  },
  { target: ['src', 'common'], from: 'server' },
  { target: ['server/src', 'common'], from: 'src' },
  {
    target: ['components', 'constants', 'database', 'i18n', 'services'].map(name => `src/${name}`),
    from: ['src/features', 'src/navigation'],
    message: 'Shared code imports no feature.',
  },
  {
    target: ['database', 'http', 'images', 'jobs', 'realtime', 'storage'].map(
      name => `server/src/${name}`,
    ),
    from: 'server/src/features',
    message: 'Shared code imports no feature.',
  },
];

const NATIVE_MODAL_RESTRICTION = {
  name: 'react-native',
  importNames: ['Modal', 'Alert', 'Image', 'ImageBackground'],
  message: 'These escape screenshot protection. Use BottomSheet or MemberPhoto.',
};
const IMAGE_RESTRICTION = {
  name: 'expo-image',
  message: 'MemberPhoto draws every photo, because it requests screenshot protection.',
};

const TEXT_PROPS = '/^(label|title|subtitle|message|placeholder|hint|description|aria-label)$/';

export default [
  { ignores: ['android/', 'ios/', 'build/', '.data/', '**/dist/', '**/.expo/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { 'import-x': importX, react },
    settings: {
      react: { version: 'detect' },
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  {
    // ESLint's own parser cannot read the models' decorators.
    files: ['src/database/*.js'],
    languageOptions: { parser: babelParser },
  },
  {
    ignores: [...APP_FILES, 'common/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/browser/**/*.{js,jsx}', 'e2e/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: APP_TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: [...APP_FILES, 'server/src/**/*.js', 'common/**/*.js'],
    ignores: APP_TEST_FILES,
    rules: {
      'no-console': 'error',
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: [...APP_FILES, 'dev/**/*.jsx'],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: [...APP_FILES, 'dev/*.jsx'],
    ignores: APP_TEST_FILES,
    plugins: { theme: themePlugin },
    rules: {
      'theme/known-tokens': 'error',
      'theme/logical-directions': 'error',
      'theme/no-unused-styles': 'error',
    },
  },
  {
    files: [...APP_FILES, 'common/**/*.js'],
    ignores: APP_TEST_FILES,
    languageOptions: {
      globals: { ...globals['shared-node-browser'], process: 'readonly', require: 'readonly' },
    },
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-imports': ['error', NATIVE_MODAL_RESTRICTION, IMAGE_RESTRICTION],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes has no crypto.' }],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { property: 'invalidateQueries', message: 'Use reloadQuery, which explains why.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal`,
          message: 'Text that members see or hear comes from the translation files.',
        },
        {
          selector: "Identifier[name=/^(__DEV__|NODE_ENV)$/], Literal[value='web']",
          message: 'The entry point passes stand-ins in. App code selects none.',
        },
        {
          selector: 'JSXAttribute[name.name=/^(entering|layout)$/]',
          message: 'Reanimated 4.5 drops the last frame of these. Animate a shared value.',
        },
        {
          selector: "Property[key.name='presentation']",
          message: 'A native modal escapes the app switcher protection. Use `animation`.',
        },
      ],
    },
  },
  {
    files: ['src/components/MemberPhoto.jsx', 'src/services/photoCache.js'],
    rules: { 'no-restricted-imports': ['error', NATIVE_MODAL_RESTRICTION] },
  },
  ...Object.entries(FEATURE_ORDER_BY_DIRECTORY).map(createUnlistedFeatureConfig),
];
