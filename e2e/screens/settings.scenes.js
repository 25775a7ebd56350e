import { createWoman } from '../../server/test/support/factories.js';
import { openSettings } from '../support/myProfile.js';
import { defineScenes } from './support/defineScenes.js';

/** Opens Settings for a new member. The returned functions take translation keys. */
async function startScene({ server, openApp, t, captureScreen }) {
  const page = await openApp(await createWoman(server));
  await openSettings(page, t);
  return {
    page,
    pressButton: labelKey => page.getByRole('button', { name: t(labelKey), exact: true }).click(),
    async captureWithText(textKey, screenName) {
      await page.getByText(t(textKey), { exact: true }).last().scrollIntoViewIfNeeded();
      await captureScreen(page, screenName);
    },
  };
}

defineScenes({
  async 'Settings, legal documents and deletion'(scene) {
    const { page, pressButton, captureWithText } = await startScene(scene);
    await captureWithText('settings.language', 'settings');
    await captureWithText('settings.deletion.title', 'settings-end');

    for (const document of ['guidelines', 'privacy', 'terms']) {
      await pressButton(`legal.${document}.title`);
      await captureWithText(`legal.${document}.summary.title`, `legal-${document}`);
      await pressButton('common.back');
    }

    await pressButton('auth.signOut.action');
    await captureWithText('auth.signOut.title', 'settings-sign-out');
    await pressButton('common.cancel');

    await pressButton('settings.deletion.title');
    await captureWithText('settings.deletion.hidden', 'delete-account');

    await page.getByRole('textbox').fill(`${scene.t('settings.deletion.phrase').toUpperCase()} `);
    await pressButton('settings.deletion.submit');
    await captureWithText('settings.deletion.done', 'delete-account-done');
  },

  async 'Data export'(scene) {
    const { page, pressButton, captureWithText } = await startScene(scene);
    await page.context().setOffline(true);
    await pressButton('settings.export.title');
    await captureWithText('common.offlineTitle', 'export-offline');

    await page.route('**/me/export', route => route.abort());
    await page.context().setOffline(false);
    await captureWithText('common.loadFailed', 'export-error');

    await page.unroute('**/me/export');
    await pressButton('common.retry');
    await captureWithText('settings.export.none.title', 'export-none');

    // Without polling responses, the status stays requested for the capture.
    await page.route('**/me/export', route =>
      route.request().method() === 'GET' ? route.abort() : route.continue(),
    );
    await pressButton('settings.export.request');
    await captureWithText('settings.export.requested.title', 'export-requested');

    await page.unroute('**/me/export');
    await captureWithText('settings.export.ready.title', 'export-ready');

    scene.server.clock.advanceTime({ days: 7 });
    await pressButton('settings.export.download');
    await captureWithText('settings.export.expired.title', 'export-expired');
  },
});
