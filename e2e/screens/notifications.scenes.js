import { createMan, createMatch, createWoman } from '../../server/test/support/factories.js';
import { createPortraitPhotos } from '../support/createPortraitPhotos.js';
import { runSimulation } from '../support/fixtures.js';
import { defineScenes } from './support/defineScenes.js';

defineScenes({
  async 'Notification permission and banner'({ server, openApp, t, captureScreen }) {
    const woman = await createWoman(server);
    const man = await createMan(server, { photos: await createPortraitPhotos('Yusuf', 'male') });
    await createMatch(server, woman, man);
    const page = await openApp(woman);
    const chatsTab = page.getByRole('tab', { name: t('common.tabs.Chats') });
    await chatsTab.waitFor();
    await runSimulation(page, 'Deny the notification permission');
    await chatsTab.click();
    const enableButton = page.getByRole('button', { name: t('notifications.prompt.enable') });
    await enableButton.waitFor();
    await captureScreen(page, 'notification-prompt');

    await enableButton.click();
    await page.getByText(t('notifications.prompt.refusedTitle')).waitFor();
    await captureScreen(page, 'notification-prompt-refused');

    await runSimulation(page, 'Push a photo rejection');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'notification-toast');

    // A reload restores the fake's permission.
    await page.reload();
    await chatsTab.click();
    await runSimulation(page, 'Push a photo rejection');
    await page.getByTestId('notification-banner').waitFor();
    await captureScreen(page, 'notification-banner');
  },
});
