import { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
import {
  createMan,
  createMatch,
  createMatchedPair,
  createModerator,
  createWoman,
} from '../../server/test/support/factories.js';
import {
  getQueueItems,
  postDecision,
  postReport,
  sendConversation,
} from '../../server/test/support/moderation.js';
import { reinstateMember, suspendMember } from '../../server/test/support/safety.js';
import { openChat, openModeration, openSettings } from '../support/navigation.js';
import { failRequests, pressButton } from '../support/pageActions.js';

const TEXTS = {
  en: { reportNote: 'He keeps insisting.', suspensionNote: 'Repeated requests for money.' },
  fr: { reportNote: 'Il insiste.', suspensionNote: 'Demandes d’argent répétées.' },
};

// He sends the first message, and they alternate.
const CONVERSATIONS = {
  en: [
    'Assalamu alaikum Salma',
    'Wa alaikum salam',
    'How is your family?',
    'Well, thank you.',
    'Where do you live?',
    'I would rather not say yet.',
    'I know where you work.',
    'Please stop.',
    'Answer me, bitch',
    'Do not write to me again.',
  ],
  fr: [
    'Assalamou alaykoum Salma',
    'Wa alaykoum salam',
    'Votre famille va bien ?',
    'Très bien, merci.',
    'Où habitez-vous ?',
    'Je préfère attendre pour le dire.',
    'Je connais votre lieu de travail.',
    'Arrêtez, s’il vous plaît.',
    'Réponds, connasse',
    'Ne m’écrivez plus.',
  ],
};

function sendMessages(server, { woman, man, matchId }, bodies) {
  const messages = bodies.map((body, index) => [index % 2 === 0 ? man : woman, body]);
  return sendConversation(server, matchId, messages);
}

/** His insult was removed. Her report on another message was dismissed, and her note reopened it. */
async function createReopenedReport(server, moderator, locale) {
  const { woman, man, matchId } = await createMatchedPair(server);
  const messageIds = await sendMessages(server, { woman, man, matchId }, CONVERSATIONS[locale]);
  const [systemReport] = await getQueueItems(moderator, 'reports', man);
  await postDecision(moderator, 'reports', systemReport.id, {
    decision: 'reject',
    reason: 'harassment',
  });
  const { data } = await postReport(woman, man, {
    context: 'message',
    refId: messageIds[6],
    reason: 'harassment',
  });
  await postDecision(moderator, 'reports', data.id);
  await woman.http.patch(`/reports/${data.id}`, { note: TEXTS[locale].reportNote });
}

async function createPastMatch(server, woman, firstName) {
  const man = await createMan(server, { profile: { firstName } });
  await man.http.delete(`/matches/${await createMatch(server, woman, man)}`);
  return man;
}

export const safetyScenes = {
  async 'Report and block sheets'({ server, openApp, t, captureScreen }) {
    await createMan(server, { photos: await createPortraitPhotos('yusuf-ziani', 'male') });
    const page = await openApp(await createWoman(server));
    await pressButton(page, /^Yusuf/);

    await pressButton(page, t('discovery.report', { name: 'Yusuf' }));
    await captureScreen(page, 'report-sheet', t('safety.report.reasons.fake'));

    await page.keyboard.press('Escape');
    await pressButton(page, t('discovery.block', { name: 'Yusuf' }));
    await captureScreen(page, 'block-sheet', t('safety.block.confirm'));
  },

  async 'Empty safety lists'(scene) {
    const { server, openApp, t, captureScreen, captureLoadFailures } = scene;
    const page = await openApp(await createWoman(server));
    await openSettings(page, t);

    for (const [screenName, urlPattern, rowKey, emptyTitleKey] of [
      ['blocked-members', '**/blocks', 'safety.blocked.title', 'safety.blocked.emptyTitle'],
      [
        'past-matches',
        '**/me/past-matches',
        'settings.safety.pastMatches',
        'safety.pastMatches.emptyTitle',
      ],
    ]) {
      await failRequests(page, urlPattern);
      await pressButton(page, t(rowKey));
      await captureLoadFailures(page, screenName);
      await captureScreen(page, `${screenName}-empty`, t(emptyTitleKey));
      await pressButton(page, t('common.back'));
    }
  },

  async 'Past matches and blocked members'({ server, openApp, locale, t, captureScreen }) {
    const woman = await createWoman(server);
    const blockedMan = await createPastMatch(server, woman, 'Abd el-Karim');
    await woman.http.post('/blocks', { blockedId: blockedMan.userId });
    const deletedMan = await createPastMatch(server, woman, 'Bilal');
    await deletedMan.http.delete('/me');
    const page = await openApp(woman);
    await openSettings(page, t);

    await pressButton(page, t('settings.safety.pastMatches'));
    await pressButton(page, `${t('safety.pastMatches.report')} Abd el-Karim`);
    await pressButton(page, t('safety.report.reasons.harassment'));
    await captureScreen(page, 'report-sent', t('safety.reportSent.title'));

    await page.getByRole('textbox').fill(TEXTS[locale].reportNote);
    await pressButton(page, t('common.close'));
    await captureScreen(page, 'report-note-discard', t('safety.reportSent.discardTitle'));

    await pressButton(page, t('safety.reportSent.discard'));
    await captureScreen(page, 'past-matches', t('safety.pastMatches.reported'));

    await pressButton(page, t('common.back'));
    await pressButton(page, t('safety.blocked.title'));
    await captureScreen(page, 'blocked-members', t('safety.blocked.intro'));

    await pressButton(page, `${t('safety.unblock.action')} Abd el-Karim`);
    await captureScreen(page, 'unblock-sheet', t('safety.unblock.message'));
  },

  async 'Reported chat'({ server, openApp, locale, t, captureScreen, captureLoadFailures }) {
    const moderator = await createModerator(server);
    await createReopenedReport(server, moderator, locale);
    const page = await openApp(moderator);
    await openModeration(page, t);
    await page.getByRole('tab', { name: t('moderation.queues.reports') }).click();
    await captureScreen(
      page,
      'moderation-reopened-report',
      t('moderation.report.reopened.dismissed'),
    );

    await failRequests(page, '**/moderation/reports/*/messages');
    await pressButton(page, t('moderation.report.readAll', { total: 10 }));
    await captureLoadFailures(page, 'report-chat');
    await captureScreen(page, 'report-chat', t('moderation.report.chatStart'));
  },

  async 'Hidden photos and an unavailable chat'({ server, openApp, locale, t, captureScreen }) {
    const moderator = await createModerator(server);
    const woman = await createWoman(server);
    const man = await createMan(server, {
      photos: await createPortraitPhotos('yusuf-ziani', 'male'),
    });
    const matchId = await createMatch(server, woman, man);
    const name = 'Yusuf';
    const page = await openApp(woman);
    await openChat(page, t, name);
    await pressButton(page, t('chat.menu'));
    await pressButton(page, t('chat.photoAccess.hide.action'));
    await captureScreen(page, 'hide-photos-sheet', t('chat.photoAccess.hide.message'));
    await pressButton(page, t('common.cancel'));

    await suspendMember(server, moderator, man);
    await captureScreen(page, 'chat-unavailable-empty', t('chat.unavailable.action'));

    await reinstateMember(moderator, man);
    await sendMessages(server, { woman, man, matchId }, CONVERSATIONS[locale].slice(0, 4));
    await captureScreen(page, 'chat-photos-hidden', CONVERSATIONS[locale][3]);
    await pressButton(page, t('chat.photoAccess.reveal.action'));
    await captureScreen(page, 'reveal-photos-sheet', t('chat.photoAccess.reveal.title', { name }));
    await pressButton(page, t('common.cancel'));

    await suspendMember(server, moderator, man);
    await captureScreen(page, 'chat-unavailable', t('chat.unavailable.action'));
  },

  async Suspended({ server, openApp, locale, t, captureScreen }) {
    const { suspensionNote } = TEXTS[locale];
    const user = { status: 'suspended', suspensionReason: 'scam', suspensionNote };
    const page = await openApp(await createMan(server, { user }));
    await captureScreen(page, 'suspended', t('safety.suspended.title'));
  },
};
