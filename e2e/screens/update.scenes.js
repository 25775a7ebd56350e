import { createWoman } from '../../server/test/support/factories.js';
import { pressButton } from '../support/pageActions.js';

export const updateScenes = {
  async 'Update required'({ server, openApp, t, captureScreen }) {
    server.context.config.minAppVersion = '99.0.0';
    const page = await openApp(await createWoman(server));
    await captureScreen(page, 'update-required', t('settings.update.title'));

    await pressButton(page, t('settings.deletion.title'));
    await captureScreen(page, 'update-required-deletion', t('settings.deletion.hidden'));
  },
};
