import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../test/renderApp.jsx';
import {
  countPrivateElements,
  openChat,
  openChats,
  openMatch,
  openMatchedProfile,
  openModerationQueue,
  openMyProfile,
  openPhotoViewer,
  openPrivacy,
  renderPrivateApp,
  waitForPrivateContent,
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
      checkCommit();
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

describe.each([
  ['Chat for the tabs', openChat, () => pressControl('Back')],
  ['Chats for Discover', openChats, () => pressControl('Discover', 'tab')],
  ['My profile for Settings', openMyProfile, () => pressControl('Settings')],
])('leaving %s', (_transition, openScreen, leaveScreen) => {
  it('releases protection, with no private content left to reveal', async () => {
    const app = await renderWithPendingProtection();
    await openScreen(app);
    (await app.takePendingCall()).resolve();
    await waitForPrivateContent();

    await leaveScreen();

    await waitFor(() => expect(app.system.isCaptureBlocked).toBe(false));
    expect(app.system.leakCount).toBe(0);
  });
});

describe('screenshot protection', () => {
  it('is confirmed again before a revisited tab shows private content', async () => {
    const app = await renderWithPendingProtection();
    await openChats();
    (await app.takePendingCall()).resolve();
    await waitForPrivateContent();
    await pressControl('Discover', 'tab');
    await waitFor(() => expect(app.system.isCaptureBlocked).toBe(false));

    await openChats();
    (await app.takePendingCall()).resolve();

    await waitForPrivateContent();
    expect(app.system.leakCount).toBe(0);
  });

  it('explains the black screen when its notice is pressed', async () => {
    await openChat(await renderPrivateApp());

    await pressControl('Screenshot protection is on');

    expect(await screen.findByText('Why the screen can turn black')).toBeOnTheScreen();
  });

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

describe('a screen that is not listed as capturable', () => {
  it('is replaced by an explanation and Back when the native call rejects', async () => {
    const app = await renderWithPendingProtection();
    await openPrivacy();
    (await app.takePendingCall()).resolve();
    await waitFor(() => expect(app.system.isCaptureBlocked).toBe(true));
    await waitFor(() => expect(app.system.isCaptureBlocked).toBe(false));

    await pressControl(/^Who sees my photos now/);
    (await app.takePendingCall()).reject(new Error('No key window'));

    await screen.findByText('Hidden for now');
    expect(screen.queryByText('Salma')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});
