import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../../App.jsx';
import { renderConnectedApp, startClosedApp } from '../../../test/backgroundTask.js';
import { registerCleanup } from '../../../test/cleanups.js';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { fakeAppState } from '../../../test/fakeAppState.js';
import { CREDENTIALS, ROTATED_TOKENS, USER_ID } from '../../../test/fixtures/account.js';
import { MATCH_ID, MATCHED_USER_ID } from '../../../test/fixtures/chat.js';
import { createNotification } from '../../../test/fixtures/notifications.js';
import { pressControl } from '../../../test/renderApp.jsx';
import { storeAppLockEnabled } from '../../services/appLock/appLockSetting.js';
import { createHttpClient } from '../../services/http/createHttpClient.js';

const LIKE = createNotification({ id: 'like-1', type: 'like' });
const MESSAGE = createNotification({ id: 'message-1', type: 'message', matchId: MATCH_ID });
const MATCH = createNotification({ type: 'match', matchId: MATCH_ID, userId: MATCHED_USER_ID });
const REJECTION = createNotification({ type: 'photo_rejected', reason: 'no_face' });

function listAfterRefresh({ headers }) {
  const isRotated = headers.authorization === `Bearer ${ROTATED_TOKENS.accessToken}`;
  return isRotated ? { notifications: [MESSAGE] } : createErrorBody('unauthorized');
}

describe('the background task', () => {
  it('displays each unseen notification in the stored language', async () => {
    await AsyncStorage.setItem('settings:locale', 'fr');
    const app = await startClosedApp();

    await app.runTask([MESSAGE, LIKE]);

    expect(app.listDisplayedTitles()).toEqual(['Nouveau message', 'Votre profil a plu']);
  });

  it('displays a notification once across restarts', async () => {
    const app = await startClosedApp();
    await app.runTask([MESSAGE]);
    const restartedApp = await startClosedApp();

    await restartedApp.runTask([MESSAGE, LIKE]);

    expect(restartedApp.listDisplayedTitles()).toEqual(['Someone liked you']);
  });

  it('displays a notification once in two overlapping runs', async () => {
    const app = await startClosedApp();

    await Promise.all([app.runTask([MESSAGE]), app.runTask([MESSAGE])]);

    expect(app.listDisplayedTitles()).toEqual(['New message']);
  });

  it('repeats a display that failed', async () => {
    const app = await startClosedApp();
    app.services.push.displayNotification.mockRejectedValueOnce(new Error('Scripted failure'));
    await app.runTask([MESSAGE]);

    await app.runTask([MESSAGE]);

    expect(app.listVisibleNotifications()).toMatchObject([{ title: 'New message' }]);
  });

  it.each([
    ['a silent match', { ...MATCH, isSilent: true }],
    ['an unknown type', createNotification({ type: 'newer_type' })],
  ])('skips %s', async (_name, notification) => {
    const app = await startClosedApp();

    await app.runTask([notification, LIKE]);

    expect(app.listDisplayedTitles()).toEqual(['Someone liked you']);
  });

  it('marks nothing seen', async () => {
    const app = await startClosedApp();

    await app.runTask([REJECTION]);

    expect(app.api.getRequests(`PUT /notifications/${REJECTION.id}/seen`)).toEqual([]);
  });

  it('clears the notification of a chat that another phone has read', async () => {
    const app = await startClosedApp();
    await app.runTask([MESSAGE, LIKE]);

    await app.runTask([LIKE]);

    expect(app.listVisibleNotifications()).toMatchObject([{ title: 'Someone liked you' }]);
  });

  it('displays only the neutral text when App lock is on', async () => {
    await storeAppLockEnabled(true);
    const app = await startClosedApp();

    await app.runTask([REJECTION]);

    expect(app.listVisibleNotifications()).toMatchObject([
      { title: 'New activity', body: 'Open the app to see it.' },
    ]);
  });

  it('sends no request without the permission', async () => {
    const app = await startClosedApp();
    app.services.push.setPermission('denied');

    await app.runTask([MESSAGE]);

    expect(app.api.getRequests('GET /notifications')).toEqual([]);
  });

  it('sends no request while signed out', async () => {
    const app = await startClosedApp({}, null);

    await app.runTask([MESSAGE]);

    expect(app.api.getRequests('GET /notifications')).toEqual([]);
  });
});

describe('the session of the background task', () => {
  function startWithExpiredToken(refreshResponse = ROTATED_TOKENS) {
    return startClosedApp({
      'GET /notifications': listAfterRefresh,
      'POST /auth/refresh': refreshResponse,
    });
  }

  it('shares one refresh with a request of the interface', async () => {
    const app = await startWithExpiredToken();
    const { session } = app.services;
    await session.restoreSession();

    await Promise.all([app.runTask(), createHttpClient(app.url, session).get('/notifications')]);

    expect(app.api.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(app.listDisplayedTitles()).toEqual(['New message']);
  });

  it.each(['refresh_token_invalid', 'account_deleted', 'service_unavailable'])(
    'keeps the credentials after %s',
    async code => {
      const app = await startWithExpiredToken(createErrorBody(code));

      await app.runTask();

      expect(await app.services.keychain.readCredentials()).toEqual(CREDENTIALS);
    },
  );

  it('is restored at the next run after the keychain was locked', async () => {
    const app = await startClosedApp();
    const error = new Error('User interaction is not allowed.');
    jest.spyOn(app.services.keychain, 'readCredentials').mockRejectedValueOnce(error);
    await app.runTask([MESSAGE]);

    await app.runTask([MESSAGE]);

    expect(app.listDisplayedTitles()).toEqual(['New message']);
  });
});

describe('the interface beside the background task', () => {
  it('sends no GET /me until a background launch is opened', async () => {
    const app = await startClosedApp();
    render(<App services={app.services} />);
    await app.runTask([MESSAGE]);
    await app.runTask([MESSAGE]);
    expect(app.api.getRequests('GET /me')).toEqual([]);

    act(() => fakeAppState.setAppState('active'));

    await waitFor(() => expect(app.api.getRequests('GET /me')).not.toEqual([]));
  });

  it('sends no GET /me when the network returns in the background', async () => {
    const app = await renderConnectedApp();
    app.setAppState('background');
    await app.runTask([]);
    const requestCount = app.api.getRequests('GET /me').length;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
    registerCleanup(() => clock.mockRestore());
    app.setOnline(false);

    app.setOnline(true);

    await app.runTask([]);
    expect(app.api.getRequests('GET /me')).toHaveLength(requestCount);
  });

  it('opens the Match screen for a match that the task displayed, with no second banner', async () => {
    const app = await renderConnectedApp();
    await app.runTask([MATCH]);

    app.sockets.emitEvent('notification:new', MATCH);

    await screen.findByText('It’s a match');
    expect(app.listDisplayedTitles()).toEqual(['New match']);
  });

  it('keeps the task from repeating a message from the socket', async () => {
    const app = await renderConnectedApp();
    app.sockets.emitEvent('notification:new', MESSAGE);
    await waitFor(() => expect(app.listDisplayedTitles()).toHaveLength(1));

    await app.runTask([MESSAGE]);

    expect(app.listDisplayedTitles()).toEqual(['New message']);
  });

  it('clears a message when another phone reads its chat', async () => {
    const app = await renderConnectedApp();
    await app.runTask([MESSAGE]);
    const receipt = { matchId: MATCH_ID, readerId: USER_ID, upToSequence: 1, unreadCount: 0 };

    app.sockets.emitEvent('message:read', { ...receipt, previousVersion: 1, version: 2 });

    await waitFor(() => expect(app.listVisibleNotifications()).toEqual([]));
  });

  it('opens Liked you when a like is pressed', async () => {
    const app = await renderConnectedApp();
    await app.runTask([LIKE]);

    act(() => app.services.push.pressNotification(app.listVisibleNotifications()[0]));

    expect(await screen.findByRole('tab', { name: /^Liked you/, selected: true })).toBeSelected();
  });

  it('clears a like when Liked you opens', async () => {
    const app = await renderConnectedApp();
    await app.runTask([LIKE]);

    await pressControl(/^Liked you/, 'tab');

    await waitFor(() => expect(app.listVisibleNotifications()).toEqual([]));
  });
});
