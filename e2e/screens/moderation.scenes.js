import { subHours } from 'date-fns/subHours';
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
import { createPortraitPhotos } from '../support/createPortraitPhotos.js';
import { getButton, openModeration, selectQueue } from '../support/moderationActions.js';
import { defineScenes } from './support/defineScenes.js';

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

defineScenes({
  async Moderation({ server, openApp, locale, t, captureScreen }) {
    await createSubmissions(server, TEXTS[locale]);
    await createReports(server, TEXTS[locale]);
    const page = await openApp(await createModerator(server));
    const pressButton = key => getButton(page, t(key)).click();
    async function captureWhenShown(key, screenName) {
      await page.getByText(t(key), { exact: true }).filter({ visible: true }).last().waitFor();
      await captureScreen(page, `moderation-${screenName}`);
    }
    async function captureItem(key, screenName) {
      await page.getByText(t(key), { exact: true }).waitFor();
      await page.getByRole('button', { disabled: true }).waitFor({ state: 'hidden' });
      await captureScreen(page, `moderation-${screenName}`);
    }

    await openModeration(page, t);
    await captureItem('moderation.photo.submitted', 'photo');
    await selectQueue(page, t, 'profiles');
    await captureItem('moderation.profile.edited', 'profile');
    await selectQueue(page, t, 'selfies');
    await captureItem('moderation.selfie.faceMatch', 'selfie');
    await pressButton('moderation.actions.submission.reject');
    await captureWhenShown('moderation.reasonSheet.reject', 'reject-sheet');
    await pressButton('options.moderationReason.low_quality');
    await captureWhenShown('moderation.emptyTitle', 'empty');

    await page.route('**/moderation/reports', route => route.abort());
    await selectQueue(page, t, 'reports');
    await captureWhenShown('common.loadFailed', 'error');
    await page.unrouteAll();
    await pressButton('common.retry');
    await captureItem('moderation.report.message', 'message-report');
    await pressButton('moderation.actions.suspend');
    await captureWhenShown('moderation.reasonSheet.suspend', 'suspend-sheet');
    await pressButton('options.moderationReason.scam');
    await captureItem('safety.report.reasons.fake', 'profile-report');
    await page.context().setOffline(true);
    await captureWhenShown('common.offline', 'offline');
    await page.context().setOffline(false);

    await pressButton('moderation.suspensions.title');
    await captureWhenShown('moderation.suspensions.intro', 'suspensions');
    await getButton(page, `${t('moderation.suspensions.reinstate')} Karim`).click();
    await captureWhenShown('moderation.suspensions.confirmMessage', 'reinstate-sheet');
    await pressButton('moderation.suspensions.reinstate');
    await captureWhenShown('moderation.suspensions.emptyTitle', 'suspensions-empty');
  },
});
