import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../App.jsx';
import { hideToast } from '../src/services/toasts.js';
import { startAppServices } from '../src/startAppServices.js';
import { registerCleanup } from './cleanups.js';
import { createTestServices } from './createTestServices.js';
import { fakeAppState } from './fakeAppState.js';
import { createAccount, CREDENTIALS } from './fixtures/account.js';
import { DEFAULT_CHAT_RESPONSES } from './fixtures/chat.js';
import { DEFAULT_DISCOVERY_RESPONSES } from './fixtures/discovery.js';
import { DEFAULT_LIKES_RESPONSES } from './fixtures/likes.js';
import { DEFAULT_NOTIFICATIONS_RESPONSES } from './fixtures/notifications.js';
import { startFakeServer } from './startFakeServer.js';

// The responses to the requests that the app sends at launch.
const DEFAULT_RESPONSES = {
  ...DEFAULT_CHAT_RESPONSES,
  ...DEFAULT_DISCOVERY_RESPONSES,
  ...DEFAULT_LIKES_RESPONSES,
  ...DEFAULT_NOTIFICATIONS_RESPONSES,
};

async function launchApp(services, onCommit = () => {}) {
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={startAppServices(services)} />
    </Profiler>,
  );
  await waitFor(() => expect(screen.queryAllByTestId('brand-cover').length).toBe(0));
}

/**
 * Renders the whole app against the fake server, and resolves once its first screen is shown.
 * @param {object} [options.responses] A script for each route, such as `{'GET /likes': body}`.
 * @param {object} [options.services] Services to add or replace.
 * @param {Function} [options.onCommit] Called after every React commit.
 */
export async function renderApp(options = {}) {
  const { locale = 'en', isSignedIn = true, isOnline = true } = options;
  const { account = createAccount(), responses } = options;
  const localizedAccount = { ...account, user: { ...account.user, locale } };
  const server = await startFakeServer({
    ...DEFAULT_RESPONSES,
    'GET /me': localizedAccount,
    'DELETE /auth/session': {},
    ...responses,
  });
  const credentials = isSignedIn ? CREDENTIALS : null;
  const services = {
    ...createTestServices({ apiUrl: server.url, credentials, isOnline }),
    ...options.services,
  };
  await AsyncStorage.setItem('settings:locale', locale);
  registerCleanup(hideToast);
  await launchApp(services, options.onCommit);

  return {
    ...server,
    services,
    setOnline: value => act(() => services.network.setOnline(value)),
    setAppState: appState => act(() => fakeAppState.setAppState(appState)),
    waitForSocket: () => waitFor(() => expect(server.sockets.getConnectionCount()).toBe(1)),
    /** Unmounts the app and launches it again with the same keychain, storage and database. */
    async restartApp() {
      screen.unmount();
      await launchApp(services, options.onCommit);
    },
  };
}

/** Waits for the enabled control with `role` and accessible `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
