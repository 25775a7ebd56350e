import { act, screen } from '@testing-library/react-native';
import { createFakePush } from '../../../dev/fakePush.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { createNotification } from '../../../test/fixtures/notifications.js';
import { renderApp } from '../../../test/renderApp.jsx';
import { useToastStore } from '../../services/toasts.js';

/** Renders the app of `user` as if a press on a notification of `type` had launched it. */
function renderAppAfterPress(user, type) {
  const takeUnhandledPress = jest.fn(async () => null).mockResolvedValueOnce({ type });
  const push = { ...createFakePush(), takeUnhandledPress };
  return renderApp({ account: createAccount({ user }), services: { push } });
}

function changeStatus(app, status) {
  app.api.setResponse('GET /me', createAccount({ user: { status } }));
  app.sockets.emitEvent('account:changed', {});
}

describe('a press on a notification', () => {
  it.each([false, true])('opens the photos in onboarding if isGuardian is %s', async isGuardian => {
    await renderAppAfterPress({ status: 'onboarding', isGuardian }, 'photo_rejected');

    expect(await screen.findByRole('heading', { name: 'My photos' })).toBeOnTheScreen();
  });

  it("opens a member's screen once the account becomes active", async () => {
    const user = { status: 'onboarding', isGuardian: true };
    const app = await renderAppAfterPress(user, 'guardian_request');
    await app.waitForSocket();

    changeStatus(app, 'active');

    expect(await screen.findByRole('heading', { name: 'My wali' })).toBeOnTheScreen();
  });

  it('keeps the Suspended screen if its toast predates the suspension', async () => {
    const push = { ...createFakePush(), hasPermission: async () => false };
    const app = await renderApp({ services: { push } });
    await app.waitForSocket();
    app.sockets.emitEvent('notification:new', createNotification({ type: 'photo_rejected' }));
    await screen.findByRole('button', { name: 'View' });
    // Read now, so that the toast's timeout cannot remove the action before the press.
    const { action } = useToastStore.getState().toast;
    changeStatus(app, 'suspended');
    const heading = await screen.findByRole('heading', { name: /suspended/ });

    act(() => action.onPress());

    expect(heading).toBeOnTheScreen();
  });
});
