import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePush } from '../../../dev/fakePush.js';
import {
  createMatch,
  createMatchPage,
  createMessagePage,
  MATCH_ID,
  MATCHED_USER_ID,
} from '../../../test/fixtures/chat.js';
import { createProfile } from '../../../test/fixtures/discovery.js';
import { createNotification } from '../../../test/fixtures/notifications.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';

const MATCH = { id: 'match', type: 'match', matchId: MATCH_ID, userId: MATCHED_USER_ID };
const MESSAGE = { id: 'message', type: 'message', matchId: MATCH_ID };
const REJECTION = { id: 'rejection', type: 'photo_rejected', reason: 'no_face' };

async function renderConnectedApp({ push = createFakePush(), locale } = {}) {
  const app = await renderApp({
    locale,
    services: { push },
    responses: {
      'GET /matches': createMatchPage([createMatch()]),
      [`GET /matches/${MATCH_ID}/messages`]: createMessagePage([]),
      [`GET /profiles/${MATCHED_USER_ID}`]: createProfile({ userId: MATCHED_USER_ID }),
      'GET /profiles/awa': createProfile({ userId: 'awa', firstName: 'Awa' }),
    },
  });
  await app.waitForSocket();
  const getTitles = () => push.store.getState().notifications.map(({ title }) => title);
  return {
    ...app,
    push,
    getTitles,
    emitNotification: content =>
      app.sockets.emitEvent('notification:new', createNotification(content)),
    expectTitles: titles => waitFor(() => expect(getTitles()).toEqual(titles)),
    expectSeenCount: ({ id }, count) =>
      waitFor(() =>
        expect(app.api.getRequests(`PUT /notifications/${id}/seen`)).toHaveLength(count),
      ),
    pressNotification: () =>
      act(() => push.pressNotification(push.store.getState().notifications[0])),
  };
}

async function openChat() {
  await pressControl(/^Chats/, 'tab');
  await pressControl('Salma, new match');
  await screen.findByLabelText('Your message');
}

describe('a match notification', () => {
  it('is displayed, opens the Match screen and is marked seen', async () => {
    const app = await renderConnectedApp();

    app.emitNotification(MATCH);

    expect(await screen.findByText('It’s a match')).toBeOnTheScreen();
    await app.expectTitles(['New match']);
    await app.expectSeenCount(MATCH, 1);
  });

  it('replaces the Match screen with the chat when it is pressed', async () => {
    const app = await renderConnectedApp();
    app.emitNotification(MATCH);
    await app.expectSeenCount(MATCH, 1);

    app.pressNotification();

    await screen.findByLabelText('Your message');
    expect(screen.queryByText('It’s a match', { includeHiddenElements: true })).toBeNull();
  });

  it('only opens the Match screen when it is silent', async () => {
    const app = await renderConnectedApp();

    app.emitNotification({ ...MATCH, isSilent: true });

    await screen.findByText('It’s a match');
    expect(app.getTitles()).toEqual([]);
  });

  it('opens one Match screen for several unseen matches', async () => {
    const app = await renderConnectedApp();
    const secondMatch = { id: 'second', type: 'match', matchId: 'match-2', userId: 'awa' };
    [MATCH, secondMatch].forEach(app.emitNotification);
    await app.expectSeenCount(secondMatch, 1);

    await pressControl('Keep swiping');

    await screen.findByRole('tab', { name: 'Discover' });
    expect(screen.queryByText('It’s a match')).toBeNull();
  });

  it('opens the Match screen only after the member leaves the Paywall', async () => {
    const app = await renderConnectedApp();
    await pressControl(/See Premium$/);
    app.emitNotification(MATCH);
    await app.expectTitles(['New match']);
    expect(screen.queryByText('It’s a match')).toBeNull();

    await pressControl('Close');

    expect(await screen.findByText('It’s a match')).toBeOnTheScreen();
  });

  it('opens nothing when the match ends while it is pending', async () => {
    const app = await renderConnectedApp();
    await pressControl(/See Premium$/);
    app.emitNotification(MATCH);
    await app.expectTitles(['New match']);

    app.sockets.emitEvent('match:ended', { matchId: MATCH_ID, userId: MATCHED_USER_ID });

    await app.expectSeenCount(MATCH, 1);
    await pressControl('Close');
    await screen.findByRole('tab', { name: 'Discover' });
    expect(screen.queryByText('It’s a match')).toBeNull();
  });
});

describe('a message notification', () => {
  async function renderAppWithMessage() {
    const app = await renderConnectedApp();
    app.emitNotification(MESSAGE);
    await app.expectTitles(['New message']);
    return app;
  }

  it('opens the chat when it is pressed', async () => {
    const app = await renderAppWithMessage();

    app.pressNotification();

    expect(await screen.findByLabelText('Your message')).toBeOnTheScreen();
  });

  it('opens the chat when its press launched the app', async () => {
    await renderConnectedApp({
      push: { ...createFakePush(), takeUnhandledPress: async () => MESSAGE },
    });

    expect(await screen.findByLabelText('Your message')).toBeOnTheScreen();
  });

  it('is displayed only for a chat other than the open one', async () => {
    const app = await renderConnectedApp();
    await openChat();

    [MESSAGE, { ...MESSAGE, id: 'other', matchId: 'match-2' }].forEach(app.emitNotification);

    await app.expectTitles(['New message']);
    expect(app.push.store.getState().notifications[0].id).toBe('match-2');
  });

  it('is cleared when its chat opens', async () => {
    const app = await renderAppWithMessage();

    await openChat();

    await app.expectTitles([]);
  });

  it('is cleared when its match ends', async () => {
    const app = await renderAppWithMessage();

    app.sockets.emitEvent('match:ended', { matchId: MATCH_ID, userId: MATCHED_USER_ID });

    await app.expectTitles([]);
  });

  it('is cleared at sign-out, with the push token', async () => {
    const app = await renderAppWithMessage();
    const signedInToken = await app.push.register();
    await pressControl('Profile', 'tab');
    await pressControl('Sign out');
    await screen.findByText('Sign out?');

    await pressControl('Sign out');

    await app.expectTitles([]);
    expect(await app.push.register()).not.toBe(signedInToken);
  });
});

describe('a rejection', () => {
  it("is displayed with its reason in the app's language", async () => {
    const app = await renderConnectedApp({ locale: 'fr' });

    app.emitNotification(REJECTION);

    await app.expectTitles(['Une photo a été refusée']);
    expect(app.push.store.getState().notifications[0].body).toBe('Motif\u00A0: Visage non visible');
  });

  it('is displayed once when a remote push and the socket both deliver it', async () => {
    const app = await renderConnectedApp();
    const displayNotification = jest.spyOn(app.push, 'displayNotification');
    app.push.emitMessage(REJECTION);
    await app.expectTitles(['A photo wasn’t approved']);

    app.emitNotification(REJECTION);

    await app.expectSeenCount(REJECTION, 1);
    expect(displayNotification).toHaveBeenCalledTimes(1);
  });

  it('opens the photos when it is pressed', async () => {
    const app = await renderConnectedApp();
    app.emitNotification(REJECTION);
    await app.expectTitles(['A photo wasn’t approved']);

    app.pressNotification();

    expect(await screen.findByRole('heading', { name: 'My photos' })).toBeOnTheScreen();
  });

  it('of a message opens the moderation decisions when it is pressed', async () => {
    const app = await renderConnectedApp();
    app.api.setResponse('GET /me/moderation-decisions', { decisions: [], nextCursor: null });
    app.emitNotification({ ...REJECTION, type: 'message_removed' });
    await app.expectSeenCount(REJECTION, 1);

    app.pressNotification();

    expect(await screen.findByRole('heading', { name: 'Moderation decisions' })).toBeOnTheScreen();
  });

  it('becomes a toast when the permission is denied', async () => {
    const app = await renderConnectedApp();
    app.push.setPermission('denied');

    app.emitNotification(REJECTION);

    expect(await screen.findByText(/approved. Reason: Face not visible$/)).toBeOnTheScreen();
  });
});

describe('push registration', () => {
  it('can fail while the Match screen still opens and no error is shown', async () => {
    const push = { ...createFakePush(), register: () => Promise.reject(new Error('No token')) };
    const app = await renderConnectedApp({ push });

    app.emitNotification(MATCH);

    await screen.findByText('It’s a match');
    expect(screen.queryByText(/went wrong/)).toBeNull();
  });
});
