import { compareSelfie } from '../../server/src/features/verification/compareSelfie.js';
import { createModerator } from '../../server/test/support/factories.js';
import {
  createPendingSelfie,
  createUnverifiedMember,
  findSelfie,
} from '../../server/test/support/selfies.js';
import { createGenuineFrames } from '../../server/test/verification/support/createFace.js';
import {
  captureBothFrames,
  captureFrontFrame,
  openSelfieCamera,
  pressShutter,
} from '../support/completeSelfieFlow.js';
import {
  failRequests,
  goOffline,
  goOnline,
  hideNotificationBanners,
  pressButton,
  runSimulation,
} from '../support/pageActions.js';

const REJECTION_NOTES = {
  en: 'The room is too dark to see your face.',
  fr: 'La pièce est trop sombre pour voir votre visage.',
};

function setPageVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function decideLatestSelfie(moderator, member, decision) {
  const { selfie } = (await member.http.get('/me')).data;
  await moderator.http.post(`/moderation/selfies/${selfie.id}/decision`, decision);
}

async function compareWithFacelessPhotos(server, member) {
  const { selfie } = (await member.http.get('/me')).data;
  const { pose } = await findSelfie(server, selfie.id);
  const imageModels = {
    detectFaces: async () => [],
    detectFacesInCloseUps: async () => createGenuineFrames(pose),
  };
  await compareSelfie({ ...server.context, imageModels }, { userId: member.userId });
}

/** Opens the app for a member without a selfie, with functions that capture its states. */
async function openSelfieScreen({ server, openApp, t, captureScreen }) {
  const member = await createUnverifiedMember(server);
  const page = await openApp(member);
  await hideNotificationBanners(page);

  const captureState = (titleKey, name) =>
    captureScreen(page, `selfie-${name}`, t(titleKey, { context: 'female' }));
  const capturePrompt = name =>
    captureState(`verification.prompts.${name}.title`, name.replaceAll('_', '-'));
  async function captureAdvice(simulation, promptName) {
    await runSimulation(page, simulation);
    await pressShutter(page, t);
    await capturePrompt(promptName);
  }

  return { member, page, captureState, capturePrompt, captureAdvice };
}

export const verificationScenes = {
  async 'Selfie, from the introduction to verified'(scene) {
    const { server, t, captureScreen } = scene;
    const { member, page, captureState, capturePrompt, captureAdvice } =
      await openSelfieScreen(scene);
    await captureState('verification.title', 'introduction');
    await pressButton(page, t('common.close'));
    await captureScreen(page, 'discover-no-selfie', t('discovery.selfie.none.title'));
    await pressButton(page, t('discovery.selfie.start'));
    await pressButton(page, t('common.continue'));
    await captureState('verification.reviewMethod.title', 'consent');

    await openSelfieCamera(page, t);
    await page.getByTestId('camera-view').waitFor();
    await capturePrompt('front');
    await captureAdvice('Show no face', 'no_face');
    await captureAdvice('Show two faces', 'multiple_faces');
    await captureAdvice('Stand too far away', 'too_far');
    await captureAdvice('Turn too far', 'not_facing_forward');
    await captureAdvice('Fail the next capture', 'capture_failed');

    await captureFrontFrame(page, t);
    await captureScreen(page, 'selfie-pose');
    await captureAdvice('Keep facing forward', 'not_turned');
    await captureAdvice('Turn too far', 'turned_too_far');
    await captureAdvice('Expire the pose challenge', 'challenge_expired');

    await captureFrontFrame(page, t);
    await setPageVisibility(page, 'hidden');
    await setPageVisibility(page, 'visible');
    await capturePrompt('interrupted');

    await runSimulation(page, 'Corrupt the next selfie upload');
    await captureBothFrames(page, t);
    await capturePrompt('upload_refused');

    await runSimulation(page, 'Fail the next selfie upload');
    await captureBothFrames(page, t);
    await capturePrompt('upload_failed');
    await pressButton(page, t('common.close'));
    await captureState('verification.leave.title', 'leave');
    await pressButton(page, t('common.cancel'));

    await page.route('**/media', async route => {
      await capturePrompt('upload');
      await route.continue();
    });
    await runSimulation(page, 'Reset the notification permission');
    await pressButton(page, t('verification.capture.resend'));
    await captureState('notifications.prompt.reviewTitle', 'pending-notifications');
    await pressButton(page, t('notifications.prompt.enable'));
    await captureState('verification.pending.title', 'pending');
    await compareWithFacelessPhotos(server, member);
    await captureState('verification.facePhoto.title', 'face-photo');

    await decideLatestSelfie(await createModerator(server), member, { decision: 'approve' });
    await captureState('verification.verified.message', 'verified');
    await pressButton(page, t('verification.consent.withdraw'));
    await captureState('verification.consent.message', 'consent-withdrawal');
  },

  async 'Selfie errors, rejection and attempt limit'(scene) {
    const { server, locale, t } = scene;
    const { member, page, captureState } = await openSelfieScreen(scene);
    await runSimulation(page, 'Remove the front camera');
    await pressButton(page, t('common.continue'));
    await openSelfieCamera(page, t);
    await captureState('verification.errors.unavailable.title', 'no-camera');

    await runSimulation(page, 'Restore the front camera');
    await runSimulation(page, 'Deny camera permission');
    await pressButton(page, t('common.retry'));
    await captureState('verification.errors.denied.title', 'camera-denied');

    await runSimulation(page, 'Block camera permission');
    await pressButton(page, t('verification.errors.denied.action'));
    await captureState('verification.errors.blocked.title', 'camera-blocked');

    await failRequests(page, '**/me/selfie-challenge');
    await pressButton(page, t('common.openSettings'));
    await captureState('common.loadFailed', 'challenge-failed');

    await goOffline(page, t);
    await captureState('common.offlineTitle', 'offline');

    await page.unrouteAll();
    await runSimulation(page, 'Fail the next protection request');
    await goOnline(page);
    await captureState('verification.prompts.unprotected.title', 'unprotected');

    await pressButton(page, t('common.retry'));
    await page.getByTestId('camera-view').waitFor();
    await runSimulation(page, 'Fail the open camera');
    await captureState('verification.errors.cameraFailed.title', 'camera-failed');

    const moderator = await createModerator(server);
    for (const note of [undefined, undefined, REJECTION_NOTES[locale]]) {
      await createPendingSelfie(member, { allowFaceMatching: false });
      await decideLatestSelfie(moderator, member, {
        decision: 'reject',
        reason: 'low_quality',
        note,
      });
    }
    await page.getByText(REJECTION_NOTES[locale]).filter({ visible: true }).waitFor();
    await captureState('verification.rejected.title', 'rejected');

    await pressButton(page, t('verification.rejected.retake'));
    await openSelfieCamera(page, t);
    await captureState('verification.errors.attemptsExceeded.title', 'attempts-exceeded');
  },
};
