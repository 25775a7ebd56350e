import { expect } from '@playwright/test';
import { subHours } from 'date-fns/subHours';
import { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
import {
  createMan,
  createMatch,
  createModerator,
  createWoman,
} from '../../server/test/support/factories.js';
import {
  claimItems,
  insertSelfie,
  postDecision,
  postReport,
  sendConversation,
} from '../../server/test/support/moderation.js';
import { openModeration, openSettings, openTab } from '../support/navigation.js';
import {
  failRequests,
  goOffline,
  goOnline,
  hideNotificationBanners,
  pressButton,
  waitForText,
} from '../support/pageActions.js';

const TEXTS = {
  en: {
    bio: 'Close to my family, happiest outdoors.',
    prompt: 'Fajr, then breakfast for whoever is awake.',
    moderatorNote: 'Please use photos of yourself.',
    question: 'When could our families meet?',
    answer: 'First I need a little help: 400 euros by tonight.',
    note: 'He has asked me three times.',
  },
  fr: {
    bio: 'Proche de ma famille, j’aime la montagne.',
    prompt: 'Le fajr, puis le petit-déjeuner en famille.',
    moderatorNote: 'Merci d’utiliser vos propres photos.',
    question: 'Quand nos familles pourraient-elles se rencontrer ?',
    answer: 'J’ai d’abord besoin d’un service : 400 euros avant ce soir.',
    note: 'C’est sa troisième demande.',
  },
};

const PHOTO_REJECTION = {
  decision: 'reject',
  reason: 'identity_mismatch',
  rejectedFields: ['photos'],
};

/** Creates a new member, whose profile, selfie and two photos all await review. */
async function createApplicant(server, texts) {
  const [front, pose, ...photos] = await createPortraitPhotos('nour', 'female', 4);
  const createdAt = subHours(server.clock.now(), 2);
  const member = await createWoman(server, {
    profile: { firstName: 'Nour', city: 'Lille', verification: 'pending', moderation: 'pending' },
    photos: photos.map((photo, index) => ({
      ...photo,
      moderation: 'pending',
      createdAt: subHours(createdAt, 1 - index),
    })),
  });
  const prompts = [{ promptId: 'daily_faith', answer: texts.prompt }];
  await member.http.patch('/me/profile', { bio: texts.bio, prompts });
  await insertSelfie(server, member, {
    frames: [front.renditions, pose.renditions],
    createdAt,
    faceMatchScore: 0.71,
    detectedPose: 'turn_left',
  });
}

/** Creates a member whose profile `moderator` has hidden for showing someone else. */
async function createHiddenMember(server, moderator, texts) {
  const [{ renditions }] = await createPortraitPhotos('idris', 'male', 1);
  const member = await createMan(server, {
    profile: { bio: texts.bio },
    photos: await createPortraitPhotos('yusuf', 'male', 2),
  });
  const selfieId = await insertSelfie(server, member, { frames: [renditions, renditions] });
  await postDecision(moderator, 'selfies', selfieId);
  const report = await postReport(await createWoman(server), member);
  await postDecision(moderator, 'reports', report.data.id, {
    ...PHOTO_REJECTION,
    note: texts.moderatorNote,
  });
  return member;
}

async function createReports(server, texts) {
  const woman = await createWoman(server);
  const man = await createMan(server, {
    profile: { firstName: 'Karim', bio: texts.bio },
    photos: await createPortraitPhotos('karim', 'male', 3),
  });
  const [, refId] = await sendConversation(server, await createMatch(server, woman, man), [
    [woman, texts.question],
    [man, texts.answer],
  ]);
  await postReport(woman, man, { context: 'message', refId, reason: 'scam', note: texts.note });
  await postReport(await createWoman(server), man);
  const [{ renditions }] = await createPortraitPhotos('hamza', 'male', 1);
  await insertSelfie(server, man, { frames: [renditions, renditions], status: 'verified' });
}

export const moderationScenes = {
  async Moderation(scene) {
    const { server, openApp, locale, t, captureScreen, captureLoadFailures } = scene;
    const moderator = await createModerator(server);
    await createApplicant(server, TEXTS[locale]);
    const hiddenMember = await createHiddenMember(server, moderator, TEXTS[locale]);
    await hiddenMember.http.patch('/me/profile', { bio: `${TEXTS[locale].bio}.` });
    await createReports(server, TEXTS[locale]);
    const page = await openApp(moderator);
    const selectQueue = queue =>
      page.getByRole('tab', { name: t(`moderation.queues.${queue}`) }).click();
    async function captureItem(screenName, expectedText) {
      await waitForText(page, expectedText);
      await expect(page.getByRole('button', { disabled: true })).toHaveCount(0);
      await captureScreen(page, screenName);
    }

    await openModeration(page, t);
    await captureItem('moderation-first-photo', t('moderation.photo.submitted'));
    await pressButton(page, t('moderation.skip'));
    await captureScreen(page, 'moderation-skipped', t('moderation.empty.skipped.title'));
    await selectQueue('profiles');
    await captureItem('moderation-profile', t('moderation.profile.new'));
    await pressButton(page, t('moderation.actions.submission.approve'));
    await captureItem('moderation-selfie', t('moderation.selfie.faceMatch'));
    await pressButton(page, t('moderation.actions.submission.approve'));
    await captureItem('moderation-photo', t('moderation.photo.verifiedSelfie'));
    await selectQueue('profiles');
    await captureItem('moderation-correction', t('moderation.profile.before'));
    await pressButton(page, t('moderation.actions.submission.reject'));
    await captureScreen(page, 'moderation-reject-sheet', t('moderation.reasonSheet.reject'));
    await pressButton(page, t('options.moderationReason.identity_mismatch'));
    await captureScreen(page, 'moderation-empty', t('moderation.empty.cleared.title'));
    await claimItems(await createModerator(server), 'photos');
    await selectQueue('photos');
    await captureScreen(page, 'moderation-leased', t('moderation.empty.leased.title'));

    await failRequests(page, '**/moderation/reports/claim');
    await selectQueue('reports');
    await captureLoadFailures(page, 'moderation');
    await captureItem('moderation-message-report', t('moderation.report.message'));
    await pressButton(page, t('moderation.actions.suspend'));
    await captureScreen(page, 'moderation-suspend-sheet', t('moderation.reasonSheet.suspend'));
    await pressButton(page, t('options.moderationReason.scam'));
    await captureItem('moderation-profile-report', t('safety.report.reasons.fake'));
    await goOffline(page, t);
    await captureScreen(page, 'moderation-cached');
    await goOnline(page);

    await failRequests(page, '**/moderation/suspensions');
    await pressButton(page, t('moderation.suspensions.title'));
    await captureLoadFailures(page, 'moderation-suspensions');
    await captureScreen(page, 'moderation-suspensions', t('moderation.suspensions.intro'));
    await pressButton(page, `${t('moderation.suspensions.reinstate')} Karim`);
    await captureScreen(
      page,
      'moderation-reinstate-sheet',
      t('moderation.suspensions.confirmMessage'),
    );
    await pressButton(page, t('moderation.suspensions.reinstate'));
    await captureScreen(
      page,
      'moderation-suspensions-empty',
      t('moderation.suspensions.emptyTitle'),
    );
  },

  async 'Moderation decisions'({ server, openApp, locale, t, captureScreen }) {
    const member = await createHiddenMember(server, await createModerator(server), TEXTS[locale]);
    const page = await openApp(member);
    await hideNotificationBanners(page);

    await openTab(page, t, 'MyProfile');
    await captureScreen(page, 'profile-hidden', t('profile.visibility.correctionNeeded.action'));
    await openSettings(page, t);
    await pressButton(page, t('moderation.decisions.title'));
    await captureScreen(page, 'own-decisions', t('moderation.decisions.note'));
  },
};
