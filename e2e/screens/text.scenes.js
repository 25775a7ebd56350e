import { addMessage } from '../../server/test/support/chat.js';
import { createMan, createMatch, createWoman } from '../../server/test/support/factories.js';
import { openChat, openTab } from '../support/navigation.js';
import { pressButton } from '../support/pageActions.js';
import { MAX_FIRST_NAME_LENGTH } from '@wiama/common/limits.js';

const LONG_NAME = 'W'.repeat(MAX_FIRST_NAME_LENGTH);
const TEXTS = {
  en: {
    introduction: 'بسم الله\n2 children, divorced.',
    request: 'Can you send it by Western Union?',
    city: /Brussels/,
  },
  fr: {
    introduction: 'بسم الله\n2 enfants, divorcée.',
    request: 'Pouvez-vous passer par Western Union ?',
    city: /Bruxelles/,
  },
};

export const textScenes = {
  async 'Long names and mixed text'({ server, openApp, locale, t, captureScreen }) {
    const texts = TEXTS[locale];
    const profile = { firstName: LONG_NAME, city: 'Brussels', countryCode: 'BE' };
    const man = await createMan(server, { user: { locale }, profile });
    const woman = await createWoman(server, { profile: { ...profile, bio: texts.introduction } });
    const matchId = await createMatch(server, man, woman);
    const page = await openApp(man);

    await openTab(page, t, 'MyProfile');
    await captureScreen(page, 'long-name-my-profile', t('profile.verification.verified'));

    await openChat(page, t, LONG_NAME);
    await captureScreen(page, 'long-name-empty-chat', t('chat.openers.message'));

    await addMessage(server, woman, matchId, texts.introduction);
    await addMessage(server, woman, matchId, texts.request);
    await captureScreen(page, 'long-name-chat', t('chat.warnings.money_request'));

    await pressButton(page, t('chat.viewProfileLabel', { name: LONG_NAME }));
    await captureScreen(page, 'long-name-profile', texts.city);

    await pressButton(page, t('discovery.report', { name: LONG_NAME }));
    await captureScreen(page, 'long-name-report', t('safety.report.reasons.fake'));

    await page.keyboard.press('Escape');
    await pressButton(page, t('discovery.block', { name: LONG_NAME }));
    await captureScreen(page, 'long-name-block', t('safety.block.confirm'));
  },
};
