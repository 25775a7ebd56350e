import { addMessage } from '../../server/test/support/chat.js';
import { createMan, createMatch } from '../../server/test/support/factories.js';
import { openChat, openTab } from '../support/navigation.js';
import { pressButton, runSimulation, waitForText } from '../support/pageActions.js';
import { createSalma } from './createSalma.js';

export const protectionScenes = {
  async 'Screenshot protection'({ server, openApp, locale, t, captureScreen }) {
    const [man, woman] = await Promise.all([createMan(server), createSalma(server, locale)]);
    await addMessage(server, woman, await createMatch(server, man, woman), 'Salam Yusuf');
    const page = await openApp(man);
    await waitForText(page, t('discovery.empty.title'));

    await runSimulation(page, 'Fail the next protection request');
    await openTab(page, t, 'Chats');
    await captureScreen(page, 'protection-failed', t('protection.failed'));

    await pressButton(page, t('common.retry'));
    await openChat(page, t, 'Salma');
    await pressButton(page, t('protection.active'));
    await captureScreen(page, 'protection-explanation', t('protection.explanation.title'));

    await pressButton(page, t('protection.explanation.dismiss'));
    await runSimulation(page, 'Attempt a screenshot');
    await captureScreen(page, 'protection-screenshot-attempt', t('protection.screenshotBlocked'));
  },
};
