import { test } from '../support/fixtures.js';
import { goOffline, goOnline, waitForText } from '../support/pageActions.js';
import { authScenes } from './auth.scenes.js';
import { chatScenes } from './chat.scenes.js';
import { discoveryScenes } from './discovery.scenes.js';
import { guardianScenes } from './guardian.scenes.js';
import { marriagePlansScenes } from './marriagePlans.scenes.js';
import { moderationScenes } from './moderation.scenes.js';
import { notificationsScenes } from './notifications.scenes.js';
import { onboardingScenes } from './onboarding.scenes.js';
import { photosScenes } from './photos.scenes.js';
import { premiumScenes } from './premium.scenes.js';
import { privacyScenes } from './privacy.scenes.js';
import { profileScenes } from './profile.scenes.js';
import { protectionScenes } from './protection.scenes.js';
import { safetyScenes } from './safety.scenes.js';
import { settingsScenes } from './settings.scenes.js';
import { textScenes } from './text.scenes.js';
import { updateScenes } from './update.scenes.js';
import { verificationScenes } from './verification.scenes.js';

const SCENE_GROUPS = [
  authScenes,
  chatScenes,
  discoveryScenes,
  marriagePlansScenes,
  guardianScenes,
  moderationScenes,
  notificationsScenes,
  onboardingScenes,
  photosScenes,
  premiumScenes,
  privacyScenes,
  profileScenes,
  protectionScenes,
  safetyScenes,
  settingsScenes,
  textScenes,
  updateScenes,
  verificationScenes,
];

function createCaptureFunctions(t, handleScreen) {
  /** Waits for the optional `expectedText`, then passes the screen to `handleScreen`. */
  async function captureScreen(page, screenName, expectedText) {
    if (expectedText) {
      await waitForText(page, expectedText);
    }
    await handleScreen(page, screenName);
  }

  /** Captures the error and offline states after failRequests, then lets the screen load. */
  async function captureLoadFailures(page, screenName) {
    await captureScreen(page, `${screenName}-error`, t('common.loadFailed'));
    await goOffline(page, t);
    await captureScreen(page, `${screenName}-offline`, t('common.offlineTitle'));
    await page.unrouteAll();
    await goOnline(page);
  }

  return { captureScreen, captureLoadFailures };
}

/** Defines one test for each scene. `handleScreen(page, screenName)` runs on every capture. */
export function defineSceneTests(handleScreen) {
  for (const [title, runScene] of SCENE_GROUPS.flatMap(Object.entries)) {
    test(title, ({ server, openApp, appLocale: locale, t }) =>
      runScene({ server, openApp, locale, t, ...createCaptureFunctions(t, handleScreen) }),
    );
  }
}
