import { screen, waitFor } from '@testing-library/react-native';
import { createFakePush } from '../../../dev/fakePush.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { createMatch, createMatchPage } from '../../../test/fixtures/chat.js';
import { SELFIE_UPLOAD_RESPONSE } from '../../../test/fixtures/verification.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import {
  captureBothFrames,
  createAccountWithSelfie,
  renderCamera,
} from '../../../test/selfieSteps.js';

const PROMPT_TITLE = 'Know when a match writes';

async function openChats(permission) {
  const push = createFakePush();
  push.setPermission(permission);
  const app = await renderApp({
    services: { push },
    responses: { 'GET /matches': createMatchPage([createMatch()]) },
  });
  await pressControl(/^Chats/, 'tab');
  await screen.findByText(PROMPT_TITLE);
  return app;
}

describe('NotificationPrompt', () => {
  it('requests the permission only when the member turns notifications on', async () => {
    const { push } = (await openChats('undetermined')).services;
    expect(await push.hasPermission()).toBe(false);

    await pressControl('Turn on');

    await waitFor(() => expect(screen.queryAllByText(PROMPT_TITLE).length).toBe(0));
    expect(await push.hasPermission()).toBe(true);
  });

  it('is offered while a selfie is under review', async () => {
    const app = await renderCamera();
    app.services.push.setPermission('undetermined');
    app.api.setResponse('POST /media', () => {
      app.api.setResponse('GET /me', createAccountWithSelfie());
      return SELFIE_UPLOAD_RESPONSE;
    });

    await captureBothFrames(app);

    expect(await screen.findByText('Know when it’s reviewed')).toBeOnTheScreen();
  });

  it('shows that notifications can be delayed', async () => {
    await openChats('undetermined');

    expect(screen.getByText(/can be delayed while Wiama is closed/)).toBeOnTheScreen();
  });

  it('links to the system settings after a refusal', async () => {
    const app = await openChats('denied');
    await pressControl('Turn on');

    await pressControl('Open settings');

    expect(app.services.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  it('stays dismissed after a restart', async () => {
    const app = await openChats('undetermined');
    await pressControl('Not now');
    await waitFor(() => expect(screen.queryAllByText(PROMPT_TITLE).length).toBe(0));

    await app.restartApp();

    const hasPermission = jest.spyOn(app.services.push, 'hasPermission');
    await pressControl(/^Chats/, 'tab');
    await waitFor(() => expect(hasPermission).toHaveBeenCalled());
    await app.waitForSocket();
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

describe('the offer at the end of onboarding', () => {
  async function openOffer(permission) {
    const push = createFakePush();
    push.setPermission(permission);
    const account = createAccount({ user: { status: 'onboarding' } });
    const responses = { 'PATCH /me/preferences': account, 'POST /me/onboarding': createAccount() };
    const app = await renderApp({ account, responses, services: { push } });
    await pressControl('Create my profile');
    await screen.findByText(PROMPT_TITLE);
    return app;
  }

  it.each([
    ['Turn on notifications', 'undetermined', true],
    ['Turn on notifications', 'denied', false],
    ['Not now', 'undetermined', false],
  ])(
    'creates the profile after "%s" with the permission %s',
    async (label, permission, isGranted) => {
      const { push } = (await openOffer(permission)).services;

      await pressControl(label);

      await screen.findByRole('tab', { name: 'Discover' });
      expect(await push.hasPermission()).toBe(isGranted);
    },
  );

  it('returns to the last step when it is dismissed', async () => {
    const app = await openOffer('undetermined');

    await pressControl('Close');

    await screen.findByRole('button', { name: 'Create my profile', disabled: false });
    expect(app.api.getRequests('PATCH /me/preferences')).toEqual([]);
  });
});

describe('the push token', () => {
  it('is sent to the server at launch', async () => {
    const push = { ...createFakePush(), register: async () => 'push-token' };

    const app = await renderApp({ services: { push } });

    const body = await waitFor(() => app.api.getRequests('PUT /me/push-token')[0].body);
    expect(body).toEqual({ token: 'push-token' });
  });
});
