import { View } from 'react-native';
import { createFakeBackgroundFetch } from '../dev/fakeBackgroundFetch.js';
import { createFakePush } from '../dev/fakePush.js';
import { createFakeSubscriptions } from '../dev/fakeSubscriptions.js';
import { createMemoryKeychain } from './createMemoryKeychain.js';
import { createTestDatabaseFactory } from './createTestDatabaseFactory.js';

function createFakeNetwork(isInitiallyOnline) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** Creates the services that every screen needs. A test adds those of its own feature. */
export function createTestServices({ apiUrl, credentials, isOnline }) {
  return {
    config: { apiUrl, supportEmail: 'support@wiama.example' },
    accountProvider: {
      requestIdentity: jest.fn(async () => ({ identityToken: 'identity-token', nonce: 'nonce' })),
      subscribeToLateRedirects: () => () => {},
    },
    application: { version: '1.1.0', openStorePage: jest.fn(async () => {}) },
    authenticator: { authenticateOwner: jest.fn(async () => 'authenticated') },
    backgroundFetch: createFakeBackgroundFetch(),
    clipboard: { copyText: jest.fn(async () => {}) },
    crashReporter: { recordError: jest.fn() },
    createDatabaseAdapter: createTestDatabaseFactory(),
    GradientView: View,
    haptics: { playLightImpact: jest.fn() },
    keychain: createMemoryKeychain(credentials),
    nativeAppearance: { setColorScheme: jest.fn() },
    network: createFakeNetwork(isOnline),
    permissions: {
      checkPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    push: createFakePush(),
    screenCapture: {
      preventCapture: jest.fn(async () => {}),
      allowCapture: jest.fn(async () => {}),
      subscribeToScreenshots: jest.fn(() => () => {}),
    },
    shareSheet: { shareText: jest.fn(async () => {}) },
    subscriptions: createFakeSubscriptions(),
  };
}
