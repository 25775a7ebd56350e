import { screen, waitFor } from '@testing-library/react-native';
import { createFakePush } from '../../../dev/fakePush.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { createMatch, createMatchPage } from '../../../test/fixtures/chat.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';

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

  it('is offered on the last onboarding step', async () => {
    const push = createFakePush();
    push.setPermission('undetermined');
    const account = createAccount({ user: { status: 'onboarding' } });
    await renderApp({ account, services: { push } });

    await pressControl('Turn on');

    await waitFor(async () => expect(await push.hasPermission()).toBe(true));
  });

  it('says that alerts can be delayed', async () => {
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

describe('the push token', () => {
  it('is sent to the server at launch', async () => {
    const push = { ...createFakePush(), register: async () => 'push-token' };

    const app = await renderApp({ services: { push } });

    const body = await waitFor(() => app.api.getRequests('PUT /me/push-token')[0].body);
    expect(body).toEqual({ token: 'push-token' });
  });
});
