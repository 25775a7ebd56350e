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
  insertSelfie,
  postReport,
  sendConversation,
} from '../../server/test/support/moderation.js';
import { openModeration } from '../support/navigation.js';
import {
  failRequests,
  goOffline,
  goOnline,
  pressButton,
  waitForText,
} from '../support/pageActions.js';

const TEXTS = {
  en: {
    bio: 'Close to my family, happiest outdoors.',
    question: 'When could our families meet?',
    answer: 'First I need a little help: 400 euros by tonight.',
    note: 'He has asked me three times.',
  },
  fr: {
    bio: 'Proche de ma famille, j’aime la montagne.',
    question: 'Quand nos familles pourraient-elles se rencontrer ?',
    answer: 'J’ai d’abord besoin d’un service : 400 euros avant ce soir.',
    note: 'C’est sa troisième demande.',
  },
};

async function createSubmissions(server, texts) {
  const [front, pose, ...photos] = await createPortraitPhotos('nour', 'female', 4);
  const frames = [front.renditions, pose.renditions];
  const createdAt = subHours(server.clock.now(), 2);
  const profile = { firstName: 'Nour', city: 'Lille', bio: texts.bio };

  const unverifiedWoman = await createWoman(server, {
    profile: { ...profile, verification: 'pending' },
    photos,
  });
  await insertSelfie(server, unverifiedWoman, {
    frames,
    createdAt,
    faceMatchScore: 0.71,
    detectedPose: 'turn_left',
  });

  const verifiedWoman = await createWoman(server, {
    profile,
    photos: [{ ...photos[0], createdAt, moderation: 'pending', labels: ['face_mismatch'] }],
  });
  await insertSelfie(server, verifiedWoman, { frames, status: 'verified' });
  await verifiedWoman.http.patch('/me/profile', { bio: `${texts.bio} Insta: nour.b` });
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
}

export const moderationScenes = {
  async Moderation(scene) {
    const { server, openApp, locale, t, captureScreen, captureLoadFailures } = scene;
    await createSubmissions(server, TEXTS[locale]);
    await createReports(server, TEXTS[locale]);
    const page = await openApp(await createModerator(server));
    const selectQueue = queue =>
      page.getByRole('tab', { name: t(`moderation.queues.${queue}`) }).click();
    async function captureItem(screenName, expectedText) {
      await waitForText(page, expectedText);
      await expect(page.getByRole('button', { disabled: true })).toHaveCount(0);
      await captureScreen(page, screenName);
    }

    await openModeration(page, t);
    await captureItem('moderation-photo', t('moderation.photo.submitted'));
    await selectQueue('profiles');
    await captureItem('moderation-profile', t('moderation.profile.edited'));
    await selectQueue('selfies');
    await captureItem('moderation-selfie', t('moderation.selfie.faceMatch'));
    await pressButton(page, t('moderation.actions.submission.reject'));
    await captureScreen(page, 'moderation-reject-sheet', t('moderation.reasonSheet.reject'));
    await pressButton(page, t('options.moderationReason.low_quality'));
    await captureScreen(page, 'moderation-empty', t('moderation.emptyTitle'));

    await failRequests(page, '**/moderation/reports');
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
};
