import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createSessionResponse } from '../../../test/fixtures/account.js';
import {
  createMatch,
  createMatchPage,
  createMessage,
  createMessagePage,
  PHONE_NUMBER,
} from '../../../test/fixtures/chat.js';
import { READY_EXPORT } from '../../../test/fixtures/settings.js';
import { pressControl } from '../../../test/renderApp.jsx';
import { MESSAGES_ROUTE, runMessageAction } from '../../../test/renderChat.js';
import {
  leaveApp,
  lockApp,
  renderLockedApp,
  renderUnlockedApp,
  unlockApp,
  waitForLockScreen,
} from '../../../test/renderLockedApp.js';
import { countPrivateElements, openChat } from '../../../test/renderPrivateApp.js';
import { isAppLockEnabled } from '../../services/appLock/appLockSetting.js';
import { showToast } from '../../services/toasts.js';

const EVERY_ELEMENT = { includeHiddenElements: true };

describe('a launch with App lock on', () => {
  it('mounts no screen of the account before the owner is authenticated', async () => {
    const app = await renderLockedApp();

    await app.waitForSocket();

    expect(screen.queryAllByRole('tab', EVERY_ELEMENT)).toHaveLength(0);
    expect(app.api.getRequests('GET /me')).toHaveLength(0);
  });

  it('opens without a press when the first prompt succeeds', async () => {
    await renderLockedApp({ result: 'authenticated' });

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeVisible();
  });

  it('does not prompt again when a cancelled prompt returns the app to the foreground', async () => {
    const app = await renderLockedApp();
    app.setAppState('inactive');

    app.setAppState('active');

    await waitForLockScreen();
    expect(app.services.authenticator.authenticateOwner).toHaveBeenCalledTimes(1);
  });

  it('shows an error when authentication fails', async () => {
    await renderLockedApp({ result: 'failed' });

    expect(await screen.findByText(/couldn’t confirm that it’s you/)).toBeVisible();
  });

  it('offers to turn the lock off on a phone without a passcode', async () => {
    await renderLockedApp({ result: 'no_passcode' });

    await pressControl('Turn off the lock');

    await screen.findByRole('tab', { name: 'Discover' });
    expect(await isAppLockEnabled()).toBe(false);
  });

  it('is locked again after a sign-out and a new sign-in', async () => {
    await renderLockedApp({ responses: { 'POST /auth/session': createSessionResponse() } });
    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    await pressControl('Sign out');

    await pressControl('Sign in');
    await pressControl('Continue with my account');

    expect(await waitForLockScreen()).toBeVisible();
  });
});

describe('a return to the app', () => {
  it.each([
    ['stays open after 25 seconds', 25_000, 0],
    ['locks after 30 seconds', 30_000, 1],
    ['locks if the clock was set back', -60_000, 1],
  ])('%s', async (_behaviour, elapsedMs, expectedCount) => {
    const app = await renderUnlockedApp();
    leaveApp(app, elapsedMs);

    app.setAppState('active');

    expect(screen.queryAllByText('Wiama is locked')).toHaveLength(expectedCount);
  });

  it('does not count the time spent in the prompt', async () => {
    const app = await renderLockedApp();
    leaveApp(app, 60_000, 'inactive');
    await unlockApp(app);

    app.setAppState('active');

    expect(screen.queryAllByText('Wiama is locked')).toHaveLength(0);
  });
});

describe('the app switcher with App lock on', () => {
  it('shows a cover over a screen that is not protected', async () => {
    const app = await renderUnlockedApp();

    app.setAppState('inactive');

    expect(screen.getByTestId('brand-cover')).toBeOnTheScreen();
  });

  it('is blocked in advance where a cover would be drawn too late', async () => {
    const screenCapture = {
      needsBlockForAppSwitcher: true,
      preventCapture: jest.fn(async () => {}),
      allowCapture: async () => {},
      subscribeToScreenshots: () => () => {},
    };

    await renderUnlockedApp({ services: { screenCapture } });

    expect(screenCapture.preventCapture).toHaveBeenCalledTimes(1);
  });
});

describe('a locked app', () => {
  it('holds no message or clear photo, and hides the rest of the screen', async () => {
    const app = await renderUnlockedApp();
    await openChat(app);

    await lockApp(app);

    expect(countPrivateElements()).toBe(0);
    expect(screen.getByText('Salma', EVERY_ELEMENT)).not.toBeVisible();
  });

  it('holds no phone number in the open menu of a message', async () => {
    const lastMessage = createMessage({ contactDetails: [PHONE_NUMBER] });
    const responses = {
      'GET /matches': createMatchPage([createMatch({ lastMessage })]),
      [MESSAGES_ROUTE]: createMessagePage([lastMessage]),
    };
    const app = await renderUnlockedApp({ responses });
    await openChat(app);
    await screen.findByText(lastMessage.body);
    runMessageAction('activate');
    await screen.findByRole('button', { name: 'Reply' });

    await lockApp(app);

    expect(screen.queryAllByText(PHONE_NUMBER.text, EVERY_ELEMENT).length).toBe(0);
  });

  it('marks a message read only after it is unlocked', async () => {
    const app = await renderUnlockedApp();
    await openChat(app);
    await screen.findByText('A private message');
    await lockApp(app);
    const message = createMessage({ sequence: 2 });

    app.sockets.emitEvent('message:new', message);

    await screen.findByLabelText('Chats, 1 new', EVERY_ELEMENT);
    expect(app.sockets.getPayloads('message:read')).toHaveLength(0);
    await unlockApp(app);
    const viewableItems = [{ item: message }];
    fireEvent(await screen.findByTestId('message-list'), 'viewableItemsChanged', { viewableItems });
    await waitFor(() => expect(app.sockets.getPayloads('message:read')).toHaveLength(1));
  });

  it('keeps a draft', async () => {
    const app = await renderUnlockedApp();
    await openChat(app);
    fireEvent.changeText(await screen.findByPlaceholderText('Your message'), 'Half a sentence');

    await lockApp(app);

    await unlockApp(app);
    expect(await screen.findByDisplayValue('Half a sentence')).toBeVisible();
  });

  it('shows and announces a toast only after it is unlocked', async () => {
    const app = await renderLockedApp();

    act(() => showToast('Salma can now see your photos.'));

    expect(screen.queryAllByText(/Salma/, EVERY_ELEMENT)).toHaveLength(0);
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
    await unlockApp(app);
    expect(screen.getByText('Salma can now see your photos.')).toBeOnTheScreen();
  });
});

describe('the download of an export with App lock on', () => {
  it.each([
    ['continues while the app stays open', () => {}, false],
    ['is cancelled while the app is in the background', app => leaveApp(app, 0), true],
    ['is cancelled while the app is locked', lockApp, true],
  ])('%s', async (_title, changeAppState, expectedIsCancelled) => {
    const saveFile = jest.fn(async () => 'cancelled');
    const app = await renderUnlockedApp({
      responses: { 'GET /me/export': READY_EXPORT },
      services: { fileDownload: { saveFile } },
    });
    await pressControl('Profile', 'tab');
    await pressControl('Settings');
    await pressControl('Export my data');
    await pressControl('Download the archive');
    await waitFor(() => expect(saveFile).toHaveBeenCalled());

    await changeAppState(app);

    expect(saveFile.mock.lastCall[0].isCancelled()).toBe(expectedIsCancelled);
  });
});
