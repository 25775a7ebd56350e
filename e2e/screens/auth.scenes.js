import { createWoman } from '../../server/test/support/factories.js';
import { restartAsMember } from '../support/fixtures.js';
import {
  failRequests,
  goOffline,
  goOnline,
  pressButton,
  waitForText,
} from '../support/pageActions.js';

export const authScenes = {
  async 'Welcome and Sign-in'({ openApp, t, captureScreen }) {
    const page = await openApp();
    await captureScreen(page, 'welcome', t('auth.welcome.signIn'));

    await pressButton(page, t('auth.welcome.signIn'));
    await captureScreen(page, 'sign-in', t('auth.signIn.title'));

    await goOffline(page, t);
    await captureScreen(page, 'sign-in-offline');

    await goOnline(page);
    await pressButton(page, t('auth.signIn.submit'));
    await pressButton(page, /^Refuse/);
    await captureScreen(page, 'sign-in-refused', t('errors.identity_token_invalid'));
  },

  async 'Account loading and the crash screen'(scene) {
    const { server, openApp, t, captureScreen, captureLoadFailures } = scene;
    const page = await openApp();
    await waitForText(page, t('auth.welcome.signIn'));
    await failRequests(page, '**/me');
    await restartAsMember(page, await createWoman(server));
    await captureLoadFailures(page, 'account');

    // An account without a profile makes the first screen throw while it renders.
    await page.route('**/me', route => route.fulfill({ json: { user: { status: 'active' } } }));
    await page.reload();
    await captureScreen(page, 'crash', t('common.crashTitle'));
  },
};
