import { screen, waitFor } from '@testing-library/react-native';
import { storeAppLockEnabled } from '../src/services/appLock/appLockSetting.js';
import { pressControl } from './renderApp.jsx';
import { renderPrivateApp } from './renderPrivateApp.js';

export function waitForLockScreen() {
  return screen.findByRole('button', { name: 'Unlock', disabled: false });
}

/** Launches the app with App lock on. Each prompt resolves to `result`, until a test changes it. */
export async function renderLockedApp({ result = 'cancelled', services, ...options } = {}) {
  await storeAppLockEnabled(true);
  const authenticator = { authenticateOwner: jest.fn(async () => result) };
  const app = await renderPrivateApp({ ...options, services: { ...services, authenticator } });
  await waitFor(() => expect(authenticator.authenticateOwner).toHaveBeenCalledTimes(1));
  return app;
}

export async function unlockApp(app) {
  await waitForLockScreen();
  app.services.authenticator.authenticateOwner.mockResolvedValueOnce('authenticated');
  await pressControl('Unlock');
  await waitFor(() => expect(screen.queryAllByText('Wiama is locked')).toHaveLength(0));
}

export async function renderUnlockedApp(options) {
  const app = await renderLockedApp(options);
  await unlockApp(app);
  await screen.findByRole('tab', { name: 'Discover' });
  return app;
}

export function leaveApp(app, elapsedMs, appState = 'background') {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - elapsedMs);
  app.setAppState(appState);
  clock.mockRestore();
}

export async function lockApp(app) {
  // The socket stays open while the app is inactive.
  leaveApp(app, 30_000, 'inactive');
  app.setAppState('active');
  await waitFor(() =>
    expect(app.services.authenticator.authenticateOwner).toHaveBeenCalledTimes(3),
  );
  await waitForLockScreen();
}
