import { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
import { likeMutually } from '../../server/test/notifications/support.js';
import { addMessage, addReply } from '../../server/test/support/chat.js';
import {
  createMan,
  createMatch,
  createModerator,
  createWoman,
  signInMember,
} from '../../server/test/support/factories.js';
import {
  addContactCard,
  connectGuardian,
  createSharedChat,
  inviteGuardian,
  postGuardianship,
  readChat,
  shareChat,
  unshareChat,
} from '../../server/test/support/guardian.js';
import { openChat, openModeration, openTab } from '../support/navigation.js';
import { hideNotificationBanners, pressButton, pressControl } from '../support/pageActions.js';
import { createSalma } from './createSalma.js';

const TEXTS = {
  en: {
    request: 'Assalamu alaikum Salma. I would like to speak to your family, if you agree.',
    answer: 'Wa alaikum salam. He is expecting your call after Maghrib.',
    thanks: 'Barak Allahu fik. I will call this evening, in sha Allah.',
  },
  fr: {
    request: 'Assalamou alaykoum Salma. J’aimerais parler à votre famille, si vous le voulez bien.',
    answer: 'Wa alaykoum salam. Il attend votre appel après le maghrib.',
    thanks: 'Barak Allahou fik. Je l’appelle ce soir, incha’Allah.',
  },
};

const pressRow = (page, label) => pressControl(page.getByRole('button', { name: label }));

async function createYusuf(server, locale) {
  return createMan(server, {
    user: { locale },
    photos: await createPortraitPhotos('yusuf-ziani', 'male'),
  });
}

async function openWithoutBanners(openApp, account) {
  const page = await openApp(account);
  await hideNotificationBanners(page);
  return page;
}

export const guardianScenes = {
  async 'Wali, for the member'({ server, openApp, locale, t, captureScreen }) {
    const woman = await createSalma(server, locale);
    const page = await openWithoutBanners(openApp, woman);
    await openTab(page, t, 'MyProfile');
    await pressButton(page, t('guardian.title'));
    await captureScreen(page, 'wali-introduction', t('guardian.introduction.title'));
    await pressButton(page, t('guardian.introduction.action'));
    await page.getByRole('radio', { name: t('guardian.relationships.father') }).click();
    await page.getByRole('textbox').fill('06 39 98 12 34');
    await captureScreen(page, 'wali-details');
    await pressButton(page, t('common.save'));
    await captureScreen(page, 'wali-saved', t('guardian.statuses.saved'));
    await pressButton(page, t('guardian.invitation.none.action'));
    await captureScreen(page, 'wali-invited', t('guardian.invitation.share'));
    const code = await page.getByText(/^\w{5}-\w{5}$/).textContent();
    await postGuardianship(await signInMember(server), code);
    await captureScreen(page, 'wali-confirmation', t('guardian.confirmation.confirm'));
    await pressButton(page, t('guardian.confirmation.confirm'));
    await captureScreen(page, 'wali-connected', t('guardian.sharing.noChats'));
    await pressButton(page, t('guardian.removal.action'));
    await captureScreen(page, 'wali-removal', t('guardian.removal.title'));
    await pressButton(page, t('common.cancel'));
    await pressButton(page, t('common.back'));

    await likeMutually(woman, await createYusuf(server, locale));
    await captureScreen(page, 'wali-match', t('guardian.access.add.action'));
    await pressButton(page, t('guardian.access.add.action'));
    await captureScreen(page, 'wali-add', t('guardian.access.add.confirm'));
    await pressButton(page, t('guardian.access.add.confirm'));
    await pressButton(page, t('matches.sendMessage'));
    await captureScreen(page, 'wali-new-chat', t('chat.openers.message'));
    await page.getByRole('textbox').fill('06 39 98 12 34');
    await captureScreen(page, 'wali-card-offer', t('guardian.card.offerTitle'));
    await pressRow(page, t('guardian.card.offerMessage'));
    await captureScreen(page, 'wali-card-preview', t('guardian.card.send'));
    await pressButton(page, t('guardian.card.send'));
    await pressButton(page, t('chat.menu'));
    await captureScreen(page, 'wali-chat-menu', t('guardian.card.action'));
    await page.keyboard.press('Escape');
    await pressButton(page, t('common.back'));

    await createSharedChat(server, { guardian: woman });
    await openTab(page, t, 'Chats');
    await page.getByRole('button', { name: t('guardian.family.title') }).waitFor();
    await captureScreen(page, 'wali-chats-tab');
    await openTab(page, t, 'MyProfile');
    await pressButton(page, t('guardian.title'));
    await pressRow(page, t('guardian.sharing.chats'));
    await captureScreen(page, 'wali-shared-chats', t('guardian.access.shared'));
    await pressRow(page, t('guardian.access.remove.confirm'));
    await captureScreen(page, 'wali-remove', t('common.cancel'));
  },

  async 'Wali, for her match'({ server, openApp, locale, t, captureScreen }) {
    const [woman, man] = await Promise.all([
      createSalma(server, locale),
      createYusuf(server, locale),
    ]);
    await connectGuardian(woman, await signInMember(server), { isAddedToNewMatches: true });
    const page = await openWithoutBanners(openApp, man);
    await captureScreen(page, 'wali-involved', t('guardian.involved'));

    const matchId = await createMatch(server, woman, man);
    await addMessage(server, man, matchId, TEXTS[locale].request);
    await openChat(page, t, 'Salma');
    await shareChat(woman, matchId);
    await addMessage(server, woman, matchId, TEXTS[locale].answer);
    await addContactCard(server, woman, matchId);
    await captureScreen(page, 'wali-chat', t('guardian.card.received', { name: 'Salma' }));
    await pressRow(page, t('guardian.strip.one', { guardian: '' }));
    await captureScreen(page, 'wali-info', t('guardian.info.title'));

    const moderatorPage = await openApp(await createModerator(server));
    await openModeration(moderatorPage, t);
    await moderatorPage.getByRole('tab').last().click();
    await captureScreen(
      moderatorPage,
      'wali-moderation',
      t('moderation.report.guardianNumber.title'),
    );
  },

  async 'Wali, for the guardian'({ server, openApp, locale, t, captureScreen }) {
    const [woman, man] = await Promise.all([
      createSalma(server, locale),
      createYusuf(server, locale),
    ]);
    const guardian = await signInMember(server);
    const page = await openWithoutBanners(openApp, guardian);
    await pressRow(page, t('guardian.entry.title'));
    await page.getByLabel(t('guardian.code.label')).fill('ABCDE-23456');
    await page.getByLabel(t('guardian.code.firstName')).fill('Ahmed');
    await page.getByRole('checkbox').click();
    await captureScreen(page, 'family-code');
    await pressButton(page, t('guardian.code.submit'));
    await captureScreen(page, 'family-code-invalid', t('errors.invitation_invalid'));
    await page.getByLabel(t('guardian.code.label')).fill(await inviteGuardian(woman));
    await pressButton(page, t('guardian.code.submit'));
    await captureScreen(page, 'family-pending', t('guardian.family.pending.title'));

    await woman.http.post('/me/guardian/confirmation');
    await connectGuardian(await createWoman(server, { profile: { firstName: 'Inès' } }), guardian);
    const matchId = await createMatch(server, woman, man);
    const earlierMessage = await addMessage(server, man, matchId, TEXTS[locale].request);
    await shareChat(woman, matchId);
    await addReply(server, woman, earlierMessage, TEXTS[locale].answer);
    await readChat(server, man, matchId);
    await addMessage(server, man, matchId, TEXTS[locale].thanks);
    const unreadLabel = t('chat.list.unreadCount', { count: 2 });
    await page.getByRole('button', { name: unreadLabel }).waitFor();
    await captureScreen(page, 'family', 'Inès');
    await pressRow(page, unreadLabel);
    await captureScreen(page, 'family-chat', TEXTS[locale].thanks);
    await pressRow(page, t('guardian.chat.title', { name: 'Salma', otherName: 'Yusuf' }));
    await captureScreen(page, 'family-profile', t('discovery.sections.faith'));
    await pressButton(page, t('common.back'));
    await pressRow(page, TEXTS[locale].thanks);
    await captureScreen(page, 'family-message-menu', t('chat.message.report'));
    await pressButton(page, t('chat.message.report'));
    await captureScreen(page, 'family-report', t('safety.report.effect_guardian'));
    await pressButton(page, t('safety.report.reasons.other'));
    await captureScreen(page, 'family-report-sent', t('safety.reportSent.message_guardian'));
    await pressButton(page, t('common.done'));
    await addContactCard(server, woman, matchId);
    await captureScreen(page, 'family-card', t('guardian.card.received', { name: 'Salma' }));
    await unshareChat(woman, matchId);
    await captureScreen(page, 'family-chat-ended', t('guardian.chat.ended.title'));
    await pressButton(page, t('guardian.chat.ended.action'));
    await pressButton(page, t('settings.title'));
    await captureScreen(page, 'family-settings', t('settings.language'));
  },
};
