import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createDelayedResponse,
  createErrorBody,
  withholdResponse,
} from '../../../test/createFakeApi.js';
import { createAccount, createSessionResponse } from '../../../test/fixtures/account.js';
import { MATCH_ID } from '../../../test/fixtures/chat.js';
import { createNewAccount } from '../../../test/fixtures/profile.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { renderChat } from '../../../test/renderChat.js';

const SERVER_ERROR = createErrorBody('internal_error');
const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Please try again.';

const getBodies = (app, route) => app.api.getRequests(route).map(request => request.body);
const countTexts = text => screen.queryAllByText(text, { includeHiddenElements: true }).length;

function waitForRequests(app, route, requestCount) {
  return waitFor(() => expect(app.api.getRequests(route).length).toBe(requestCount));
}

async function openSettings(responses) {
  const app = await renderApp({ responses });
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  return app;
}

async function typeBio(bio) {
  fireEvent.changeText(await screen.findByLabelText('About me'), bio);
  await screen.findByDisplayValue(bio);
}

async function saveBio(bio, saveResponse) {
  const app = await renderApp({ responses: { 'PATCH /me/profile': saveResponse } });
  await pressControl('Profile', 'tab');
  await pressControl('Edit profile');
  await pressControl('Edit: Background');
  await typeBio(bio);
  await pressControl('Save');
  await waitForRequests(app, 'PATCH /me/profile', 1);
  return app;
}

describe('a pending confirmation', () => {
  it.each(['Cancel', 'Close'])('disables %s', async buttonName => {
    const route = `DELETE /matches/${MATCH_ID}`;
    const app = await renderChat({ responses: { [route]: withholdResponse } });
    await pressControl('Chat options');
    await pressControl('Unmatch');
    await screen.findByText('Unmatch Salma?');

    await pressControl('Unmatch');

    await waitForRequests(app, route, 1);
    expect(await screen.findByRole('button', { name: buttonName, disabled: true })).toBeDisabled();
  });
});

describe('a pending save', () => {
  it('disables Back', async () => {
    await saveBio('First bio', withholdResponse);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled());
  });

  it('accepts no further text', async () => {
    await saveBio('First bio', withholdResponse);

    await waitFor(() => expect(screen.getByLabelText('About me')).toBeDisabled());
  });
});

describe('Retry', () => {
  it('sends the text that was edited after the failure', async () => {
    const app = await saveBio('First bio', SERVER_ERROR);
    await screen.findByRole('button', { name: 'Save', disabled: false });
    await typeBio('Second bio');

    await pressControl('Retry');

    await waitForRequests(app, 'PATCH /me/profile', 2);
    expect(getBodies(app, 'PATCH /me/profile')[1].bio).toBe('Second bio');
  });

  it('sends the filters that were changed after the failure', async () => {
    const app = await renderApp({ responses: { 'PATCH /me/preferences': SERVER_ERROR } });
    await pressControl(/^Filters/);
    await pressControl(/^Show/);
    await screen.findByText('Retry');
    await screen.findByRole('button', { name: /^Show/, disabled: false });
    const event = { nativeEvent: { actionName: 'increment' } };
    fireEvent(screen.getByLabelText('Distance'), 'accessibilityAction', event);
    await screen.findByText('75 km');

    await pressControl('Retry');

    await waitForRequests(app, 'PATCH /me/preferences', 2);
    expect(getBodies(app, 'PATCH /me/preferences')[1].maxDistanceKm).toBe(75);
  });

  it('disappears with its error when the member saves again', async () => {
    const app = await saveBio('First bio', SERVER_ERROR);
    await screen.findByText('Retry');
    app.api.setResponse('PATCH /me/profile', withholdResponse);

    await pressControl('Save');

    await waitForRequests(app, 'PATCH /me/profile', 2);
    expect(countTexts(SERVER_ERROR_MESSAGE)).toBe(0);
  });

  it('disappears when its confirmation is cancelled', async () => {
    await renderApp({
      account: createAccount({
        profile: { revisionStatus: 'pending', unpublishedFields: ['bio'] },
      }),
      responses: { 'DELETE /me/profile/revision': SERVER_ERROR },
    });
    await pressControl('Profile', 'tab');
    await pressControl('Edit profile');
    await pressControl('Restore previous version');
    await pressControl('Restore');
    await screen.findByText('Retry');

    await pressControl('Cancel');

    await waitFor(() => expect(countTexts('Retry')).toBe(0));
    expect(countTexts(SERVER_ERROR_MESSAGE)).toBe(1);
  });

  it('is not offered for a failure that arrives after the screen has closed', async () => {
    const { script, sendResponse } = createDelayedResponse();
    await openSettings({ 'PATCH /me': script });
    await pressControl('New messages', 'switch');
    await pressControl('Back');
    await screen.findByRole('heading', { name: 'Photos' });

    sendResponse(SERVER_ERROR);

    await screen.findByText(SERVER_ERROR_MESSAGE);
    expect(countTexts('Retry')).toBe(0);
  });
});

describe('a save that is queued at sign-out', () => {
  it('is not sent for the next member', async () => {
    const { script, sendResponse } = createDelayedResponse();
    const app = await openSettings({
      'PATCH /me': script,
      'POST /auth/session': createSessionResponse(createAccount({ user: { id: 'second-member' } })),
    });
    await pressControl('New messages', 'switch');
    await pressControl('New matches', 'switch');
    await waitForRequests(app, 'PATCH /me', 1);
    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    await pressControl('Sign out');
    await pressControl('Sign in');
    await pressControl('Continue with my account');
    await screen.findByRole('tab', { name: 'Profile' });

    sendResponse(SERVER_ERROR);

    // A round trip of the second member, which starts after the queued save would have.
    await pressControl('Profile', 'tab');
    await pressControl('Settings');
    await pressControl('Export my data');
    await screen.findByText('Request my export');
    expect([getBodies(app, 'PATCH /me').length, countTexts('Retry')]).toEqual([1, 0]);
  });
});

describe('the cached account', () => {
  it('is reloaded after a save whose response is lost', async () => {
    const app = await openSettings();
    await app.waitForSocket();
    app.api.setResponse('PATCH /me', () => {
      app.api.setResponse('GET /me', createAccount({ user: { isPaused: true } }));
      return SERVER_ERROR;
    });
    await pressControl('Pause my profile, Off');

    await pressControl('Pause profile');

    expect(await screen.findByRole('button', { name: 'Pause my profile, On' })).toBeOnTheScreen();
  });

  it('is reloaded when a late response replaces a newer change', async () => {
    const { script, sendResponse } = createDelayedResponse();
    const app = await openSettings({ 'PATCH /me': script });
    await app.waitForSocket();
    await pressControl('New messages', 'switch');
    await waitForRequests(app, 'PATCH /me', 1);
    app.api.setResponse('GET /me', createAccount({ user: { isPaused: true } }));
    app.sockets.emitEvent('account:changed', {});
    await screen.findByRole('button', { name: 'Pause my profile, On' });
    const reloadCount = app.api.getRequests('GET /me').length;

    sendResponse(createAccount());

    await waitForRequests(app, 'GET /me', reloadCount + 1);
    expect(await screen.findByRole('button', { name: 'Pause my profile, On' })).toBeOnTheScreen();
  });
});

describe("the account's language", () => {
  it('is not replaced by that of a second phone', async () => {
    const account = createAccount({ user: { locale: 'fr', timeZone: 'Africa/Dakar' } });

    const app = await renderApp({ responses: { 'GET /me': account, 'PATCH /me': account } });

    await waitForRequests(app, 'PATCH /me', 1);
    expect(getBodies(app, 'PATCH /me')).toEqual([{ timeZone: 'Europe/Paris' }]);
  });

  it("starts as that of a new member's phone", async () => {
    const newAccount = createNewAccount();
    const account = { ...newAccount, user: { ...newAccount.user, locale: 'fr' } };

    const app = await renderApp({ responses: { 'GET /me': account, 'PATCH /me': newAccount } });

    await waitForRequests(app, 'PATCH /me', 1);
    expect(getBodies(app, 'PATCH /me')[0].locale).toBe('en');
  });

  it('is sent after a restart when it was chosen offline', async () => {
    const app = await openSettings({ 'PATCH /me': createAccount({ user: { locale: 'fr' } }) });
    app.setOnline(false);
    await pressControl('Français', 'tab');
    await screen.findByRole('heading', { name: 'Réglages' });
    await app.restartApp();

    app.setOnline(true);

    await waitForRequests(app, 'PATCH /me', 1);
    expect(getBodies(app, 'PATCH /me')[0].locale).toBe('fr');
  });
});
