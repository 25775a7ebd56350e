import { test } from '../support/fixtures.js';
import { waitForText } from '../support/pageActions.js';
import { authScenes } from './auth.scenes.js';
import { chatScenes } from './chat.scenes.js';
import { discoveryScenes } from './discovery.scenes.js';
import { moderationScenes } from './moderation.scenes.js';
import { notificationsScenes } from './notifications.scenes.js';
import { onboardingScenes } from './onboarding.scenes.js';
import { photosScenes } from './photos.scenes.js';
import { premiumScenes } from './premium.scenes.js';
import { profileScenes } from './profile.scenes.js';
import { protectionScenes } from './protection.scenes.js';
import { safetyScenes } from './safety.scenes.js';
import { settingsScenes } from './settings.scenes.js';
import { verificationScenes } from './verification.scenes.js';

const SCENE_GROUPS = [
  authScenes,
  chatScenes,
  discoveryScenes,
  moderationScenes,
  notificationsScenes,
  onboardingScenes,
  photosScenes,
  premiumScenes,
  profileScenes,
  protectionScenes,
  safetyScenes,
  settingsScenes,
  verificationScenes,
];

/**
 * Defines one test for each scene. A scene visits screens and calls
 * `captureScreen(page, screenName, expectedText)` on each, which waits for the optional
 * `expectedText` and then calls `handleScreen(page, screenName)`.
 */
export function defineSceneTests(handleScreen) {
  async function captureScreen(page, screenName, expectedText) {
    if (expectedText) {
      await waitForText(page, expectedText);
    }
    await handleScreen(page, screenName);
  }

  for (const [title, runScene] of SCENE_GROUPS.flatMap(Object.entries)) {
    test(title, ({ server, openApp, appLocale, t }) =>
      runScene({ server, openApp, locale: appLocale, t, captureScreen }),
    );
  }
}
