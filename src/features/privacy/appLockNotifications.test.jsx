import { act, screen, waitFor } from '@testing-library/react-native';
import { USER_ID } from '../../../test/fixtures/account.js';
import { MATCH_ID, MATCHED_USER_ID } from '../../../test/fixtures/chat.js';
import { createNotification } from '../../../test/fixtures/notifications.js';
import {
  leaveApp,
  lockApp,
  renderUnlockedApp,
  unlockApp,
  waitForLockScreen,
} from '../../../test/renderLockedApp.js';

const EVERY_ELEMENT = { includeHiddenElements: true };
const MATCH = createNotification({ type: 'match', matchId: MATCH_ID, userId: MATCHED_USER_ID });
const MATCH_SEEN_ROUTE = `PUT /notifications/${MATCH.id}/seen`;

/** Events arrive in order, so the reload after a later one shows that the app has received them. */
async function waitForEarlierEvents({ api, sockets }) {
  const requestCount = api.getRequests('GET /me').length;
  sockets.emitEvent('account:changed', {});
  await waitFor(() => expect(api.getRequests('GET /me').length).toBeGreaterThan(requestCount));
}

async function renderRelockedApp() {
  const app = await renderUnlockedApp();
  await app.waitForSocket();
  await lockApp(app);
  return app;
}

describe('a locked app', () => {
  it('opens the chat of a pressed notification only after it is unlocked', async () => {
    const app = await renderUnlockedApp();
    await lockApp(app);
    const notification = { id: MATCH_ID, data: { type: 'message', matchId: MATCH_ID } };

    await act(async () => app.services.push.pressNotification(notification));

    expect(screen.queryAllByLabelText('Back', EVERY_ELEMENT)).toHaveLength(0);
    await unlockApp(app);
    expect(await screen.findByText('A private message')).toBeOnTheScreen();
  });

  it('opens no chat for a press that arrives before the app is in the foreground', async () => {
    const app = await renderUnlockedApp();
    leaveApp(app, 30_000);
    const notification = { id: MATCH_ID, data: { type: 'match', matchId: MATCH_ID } };

    await act(async () => app.services.push.pressNotification(notification));
    app.setAppState('active');

    await waitForLockScreen();
    expect(screen.queryAllByLabelText('Back', EVERY_ELEMENT).length).toBe(0);
    await unlockApp(app);
    expect(await screen.findByText('A private message')).toBeOnTheScreen();
  });

  it('shows a new match and marks it seen only after it is unlocked', async () => {
    const app = await renderRelockedApp();

    app.sockets.emitEvent('notification:new', MATCH);

    await waitForEarlierEvents(app);
    expect(app.api.getRequests(MATCH_SEEN_ROUTE)).toHaveLength(0);
    await unlockApp(app);
    expect(await screen.findByText('It’s a match')).toBeOnTheScreen();
  });

  it('opens no Match screen for a match that ended before it was unlocked', async () => {
    const app = await renderRelockedApp();
    app.sockets.emitEvent('notification:new', MATCH);
    app.sockets.emitEvent('match:ended', { matchId: MATCH_ID, userId: MATCHED_USER_ID });
    await waitForEarlierEvents(app);

    await unlockApp(app);

    await waitFor(() => expect(app.api.getRequests(MATCH_SEEN_ROUTE)).toHaveLength(1));
    expect(screen.queryAllByText('It’s a match', EVERY_ELEMENT).length).toBe(0);
  });

  it('displays no message that another phone read before it was unlocked', async () => {
    const app = await renderRelockedApp();
    const message = createNotification({ type: 'message', matchId: MATCH_ID });
    app.sockets.emitEvent('notification:new', message);
    app.sockets.emitEvent('message:read', { matchId: MATCH_ID, readerId: USER_ID, unreadCount: 0 });
    app.sockets.emitEvent('notification:new', createNotification({ id: 'later' }));
    await waitForEarlierEvents(app);

    await unlockApp(app);

    const listDisplayedIds = () =>
      app.services.push.store.getState().notifications.map(({ id }) => id);
    await waitFor(() => expect(listDisplayedIds()).toContain('later'));
    expect(listDisplayedIds()).toEqual(['later']);
  });
});
