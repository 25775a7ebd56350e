import { createWoman } from '../../server/test/support/factories.js';
import { startJobWorkers } from '../support/fixtures.js';
import { openSettings } from '../support/navigation.js';
import { failRequests, getButton, pressButton, pressControl } from '../support/pageActions.js';

export const settingsScenes = {
  async 'Settings, legal documents and deletion'({ server, openApp, t, captureScreen }) {
    const page = await openApp(await createWoman(server));
    await openSettings(page, t);
    await captureScreen(page, 'settings');
    await pressButton(
      page,
      `${t('settings.appearance.title')}, ${t('settings.appearance.system')}`,
    );
    await captureScreen(page, 'settings-appearance', t('settings.appearance.systemHint'));
    await page.getByRole('radio', { name: t('settings.appearance.system') }).click();
    await getButton(page, t('settings.deletion.title')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'settings-end');

    for (const document of ['guidelines', 'privacy', 'terms']) {
      await pressButton(page, t(`legal.${document}.title`));
      await captureScreen(page, `legal-${document}`, t(`legal.${document}.summary.title`));
      await pressButton(page, t('common.back'));
    }

    await pressButton(page, t('auth.signOut.action'));
    await captureScreen(page, 'settings-sign-out', t('auth.signOut.title'));
    await pressButton(page, t('common.cancel'));

    await pressButton(page, t('settings.deletion.title'));
    await captureScreen(page, 'delete-account', t('settings.deletion.hidden'));

    await pressControl(page.getByRole('link', { name: t('common.legalLinks.account-deletion') }));
    await captureScreen(page, 'legal-account-deletion', t('legal.account-deletion.summary.title'));
    await page.getByText(t('legal.contact.operator')).waitFor();
    await page.getByText(t('legal.revision')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'legal-contact');
    await pressButton(page, t('common.back'));

    await page.getByRole('textbox').fill(t('settings.deletion.phrase'));
    await pressButton(page, t('settings.deletion.submit'));
    await captureScreen(page, 'delete-account-done', t('errors.account_deleted'));
  },

  async 'Data export'(scene) {
    const { server, openApp, t, captureScreen, captureLoadFailures } = scene;
    const page = await openApp(await createWoman(server));
    await openSettings(page, t);
    await failRequests(page, '**/me/export');
    await pressButton(page, t('settings.export.title'));
    await captureLoadFailures(page, 'export');
    await captureScreen(page, 'export-none', t('settings.export.none.title'));

    await pressButton(page, t('settings.export.request'));
    await captureScreen(page, 'export-requested', t('settings.export.requested.title'));

    await startJobWorkers(server);
    await captureScreen(page, 'export-ready', t('settings.export.ready.title'));

    server.clock.advanceTime({ days: 7 });
    await pressButton(page, t('settings.export.download'));
    await captureScreen(page, 'export-expired', t('settings.export.expired.title'));
  },
};
