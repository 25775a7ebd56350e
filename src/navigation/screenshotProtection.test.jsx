import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createErrorBody } from '../../test/createFakeApi.js';
import { ROTATED_TOKENS } from '../../test/fixtures/account.js';
import {
  createMatch,
  createMatchPage,
  MATCH_ID,
  MATCHED_USER_ID,
} from '../../test/fixtures/chat.js';
import { createDiscoveryPage, createProfile } from '../../test/fixtures/discovery.js';
import { pressControl } from '../../test/renderApp.jsx';
import {
  countPrivateElements,
  listPhotos,
  openChat,
  openChats,
  openMatch,
  openMatchedProfile,
  openModerationQueue,
  openMyProfile,
  openPhotoViewer,
  renderPrivateApp,
} from '../../test/renderPrivateApp.js';

/**
 * Renders the app with a native call that stays pending until the test settles it.
 * `system.leakCount` counts the React commits that held private content while capture was allowed.
 */
async function renderWithPendingProtection() {
  const system = { isCaptureBlocked: false, leakCount: 0, pendingCalls: [] };
  let isLaunched = false;
  const screenCapture = {
    async preventCapture() {
      await new Promise((resolve, reject) => system.pendingCalls.push({ resolve, reject }));
      system.isCaptureBlocked = true;
    },
    async allowCapture() {
      system.isCaptureBlocked = false;
    },
    subscribeToScreenshots: () => () => {},
  };
  function checkCommit() {
    if (isLaunched && !system.isCaptureBlocked && countPrivateElements() > 0) {
      system.leakCount += 1;
    }
  }
  async function takePendingCall() {
    await waitFor(() => expect(system.pendingCalls).toHaveLength(1));
    return system.pendingCalls.pop();
  }
  const app = await renderPrivateApp({ services: { screenCapture }, onCommit: checkCommit });
  isLaunched = true;
  return { ...app, system, takePendingCall };
}

const waitForPrivateContent = () =>
  waitFor(() => expect(countPrivateElements()).toBeGreaterThan(0));
const listClearUris = () => listPhotos('clear').map(photo => photo.props.source.uri);

describe.each([
  ['Chats', openChats],
  ['Match', openMatch],
  ['Chat', openChat],
  ['a matched Profile detail', openMatchedProfile],
  ['the photo viewer', openPhotoViewer],
  ['My profile', openMyProfile],
  ['the photo queue', () => openModerationQueue('Photos')],
  ['the selfie queue', () => openModerationQueue('Selfies')],
  ['the report queue', () => openModerationQueue('Reports')],
])('screenshot protection on %s', (_screenName, openScreen) => {
  it('renders private content only after a slow native call confirms', async () => {
    const app = await renderWithPendingProtection();
    await openScreen(app);

    (await app.takePendingCall()).resolve();

    await waitForPrivateContent();
    expect(app.system.leakCount).toBe(0);
  });

  it('renders no private content when the native call rejects', async () => {
    const app = await renderWithPendingProtection();
    await openScreen(app);

    (await app.takePendingCall()).reject(new Error('No key window'));

    await screen.findByText(/Screenshot protection couldn’t start/);
    expect(app.system.leakCount).toBe(0);
  });
});

describe('screenshot protection', () => {
  it('reports a failure to the crash reporter', async () => {
    const app = await renderWithPendingProtection();
    const error = new Error('No key window');
    await openChats();

    (await app.takePendingCall()).reject(error);

    await waitFor(() => expect(app.services.crashReporter.recordError).toHaveBeenCalledWith(error));
  });

  it('shows the messages after Retry succeeds', async () => {
    const app = await renderWithPendingProtection();
    await openChat(app);
    (await app.takePendingCall()).reject(new Error('No key window'));

    await pressControl('Retry');
    (await app.takePendingCall()).resolve();

    expect(await screen.findByText('A private message')).toBeOnTheScreen();
  });

  it('keeps capture blocked from Match through Chat to Profile detail', async () => {
    const app = await renderPrivateApp();

    await openMatchedProfile(app);

    expect(app.services.screenCapture.preventCapture).toHaveBeenCalledTimes(1);
    expect(app.services.screenCapture.allowCapture).not.toHaveBeenCalled();
  });

  it('is released after the last protected view unmounts', async () => {
    const app = await renderPrivateApp();
    await openChat(app);

    await pressControl('Back');

    await waitFor(() => expect(app.services.screenCapture.allowCapture).toHaveBeenCalledTimes(1));
  });

  it('covers a protected screen in the app switcher', async () => {
    const app = await renderPrivateApp();
    await openChat(app);

    app.setAppState('inactive');

    expect(screen.getByTestId('brand-cover')).toBeOnTheScreen();
  });

  it('stays active through a return from the background', async () => {
    const app = await renderPrivateApp();
    await openChat(app);

    app.setAppState('background');
    app.setAppState('active');

    expect(await screen.findByText('Screenshot protection is on')).toBeOnTheScreen();
    expect(app.services.screenCapture.allowCapture).not.toHaveBeenCalled();
  });

  it('explains a screenshot attempt', async () => {
    const app = await renderPrivateApp();
    await openChat(app);
    const [reportScreenshot] = app.services.screenCapture.subscribeToScreenshots.mock.lastCall;

    act(() => reportScreenshot());

    expect(screen.getByText(/hidden from screenshots/)).toBeOnTheScreen();
  });
});

describe('photo privacy', () => {
  const blurredProfile = createProfile({ userId: MATCHED_USER_ID });
  const profileRoute = `GET /profiles/${MATCHED_USER_ID}`;
  const beforeMatchResponses = {
    'GET /discovery': createDiscoveryPage([blurredProfile]),
    'GET /matches': createMatchPage([]),
    [profileRoute]: blurredProfile,
  };

  it('caches clear photos in memory only', async () => {
    await openPhotoViewer(await renderPrivateApp());

    const cachePolicies = listPhotos('clear').map(photo => photo.props.cachePolicy);

    expect(new Set(cachePolicies)).toEqual(new Set(['memory']));
  });

  it('blurs a photo that is not marked clear', async () => {
    await renderPrivateApp({ responses: beforeMatchResponses });

    await waitFor(() => expect(listPhotos('blurred')[0]?.props.blurRadius).toBe(25));
  });

  it('swaps the blurred photo for the clear one at a match', async () => {
    const app = await renderPrivateApp({ responses: beforeMatchResponses });
    const match = createMatch();
    await pressControl(/^Salma, 27/);
    await app.waitForSocket();
    app.api.setResponse(profileRoute, { ...blurredProfile, photos: [match.member.photo] });

    app.sockets.emitEvent('match:new', { match });

    await waitFor(() => expect(listClearUris()).toEqual([`${app.url}/photos/match-photo-1`]));
  });

  it('removes clear photos from the screen and from memory when the match ends', async () => {
    const app = await renderPrivateApp();
    await openPhotoViewer(app);
    app.api.setResponse('GET /matches', createMatchPage([]));
    app.api.setResponse(profileRoute, () => new Promise(() => {}));

    app.sockets.emitEvent('match:ended', { matchId: MATCH_ID, userId: MATCHED_USER_ID });

    await waitFor(() => expect(countPrivateElements()).toBe(0));
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  it('clears both image caches at sign-out', async () => {
    await renderPrivateApp();
    await openMyProfile();
    await pressControl('Sign out');
    await screen.findByText('Sign out?');

    await pressControl('Sign out');

    await waitFor(() => expect(Image.clearDiskCache).toHaveBeenCalled());
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  it('reloads a photo with a refreshed token after it fails to load', async () => {
    const expectedHeader = `Bearer ${ROTATED_TOKENS.accessToken}`;
    await renderPrivateApp({
      responses: {
        'POST /auth/refresh': ROTATED_TOKENS,
        'HEAD /photos/own-photo-1': ({ headers }) =>
          headers.authorization === expectedHeader ? {} : createErrorBody('unauthorized'),
      },
    });
    await openMyProfile();
    await waitForPrivateContent();

    fireEvent(listPhotos('clear')[0], 'error');

    await waitFor(() => {
      expect(listPhotos('clear')[0].props.source.headers.Authorization).toBe(expectedHeader);
    });
  });
});
