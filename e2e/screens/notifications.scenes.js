import { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
import { postSwipe } from '../../server/test/support/discoveryRequests.js';
import { createMan, createMatch, createWoman } from '../../server/test/support/factories.js';
import { openTab } from '../support/navigation.js';
import { pressButton, runSimulation, waitForText } from '../support/pageActions.js';

export const notificationsScenes = {
  async 'Notification permission and banner'({ server, openApp, t, captureScreen }) {
    const woman = await createWoman(server);
    const man = await createMan(server, {
      photos: await createPortraitPhotos('yusuf-ziani', 'male'),
    });
    await createMatch(server, woman, man);
    const page = await openApp(woman);
    await waitForText(page, t('common.tabs.Chats'));
    await runSimulation(page, 'Deny the notification permission');
    await openTab(page, t, 'Chats');
    await captureScreen(page, 'notification-prompt', t('notifications.prompt.title'));

    await pressButton(page, t('notifications.prompt.enable'));
    await captureScreen(
      page,
      'notification-prompt-refused',
      t('notifications.prompt.refusedTitle'),
    );

    await runSimulation(page, 'Push a photo rejection');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'notification-toast');

    await runSimulation(page, 'Reset the notification permission');
    await page.reload();
    await openTab(page, t, 'Chats');
    await pressButton(page, t('notifications.prompt.enable'));
    await postSwipe(await createMan(server), woman);
    await runSimulation(page, 'Push a photo rejection');
    await page.getByTestId('notification-banner').nth(1).waitFor();
    await captureScreen(page, 'notification-banner');
  },
};
