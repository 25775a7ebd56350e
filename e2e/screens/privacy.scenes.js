import { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
import { postSwipe } from '../../server/test/support/discoveryRequests.js';
import { createMan, createMatch } from '../../server/test/support/factories.js';
import { openTab } from '../support/navigation.js';
import {
  hideNotificationBanners,
  pressButton,
  pressControl,
  runSimulation,
  waitForText,
} from '../support/pageActions.js';
import { createSalma } from './createSalma.js';

async function createManWithPortrait(server, firstName, user) {
  const photos = await createPortraitPhotos(firstName, 'male', 1);
  return createMan(server, { user, profile: { firstName }, photos });
}

async function openPrivacy(page, t) {
  await openTab(page, t, 'MyProfile');
  await pressButton(page, new RegExp(`^${t('privacy.title')}`));
  await waitForText(page, t('privacy.visibility.title'));
}

/** Selects the control with `role` and `name`, and waits until the choice is saved. */
async function selectControl(page, role, name) {
  await pressControl(page.getByRole(role, { name }));
  await page.getByRole(role, { name, checked: true, disabled: false }).waitFor();
}

export const privacyScenes = {
  async 'Privacy controls'({ server, openApp, locale, t, captureScreen }) {
    const [woman, yusuf, karim, idris] = await Promise.all([
      createSalma(server, locale),
      createManWithPortrait(server, 'Yusuf'),
      createManWithPortrait(server, 'Karim'),
      createManWithPortrait(server, 'Idris', { photoAccessMode: 'manual' }),
    ]);
    await createMatch(server, woman, yusuf);
    await Promise.all([postSwipe(karim, woman), postSwipe(idris, woman)]);
    const page = await openApp(woman);
    await hideNotificationBanners(page);
    await openPrivacy(page, t);
    await selectControl(page, 'radio', t('privacy.visibility.incognito.label'));
    await selectControl(page, 'radio', t('privacy.photoAccessMode.manual.label'));
    await captureScreen(page, 'privacy');

    await pressControl(page.getByRole('radio', { name: t('privacy.visibility.nearby.label') }));
    await captureScreen(page, 'privacy-leave-incognito', t('privacy.leaveIncognito.title'));
    await pressButton(page, t('common.cancel'));
    await selectControl(page, 'switch', t('privacy.femaleModerator.label'));
    await page.getByText(t('privacy.audience.label')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'privacy-end', t('privacy.audience.matchCount', { count: 1 }));

    await pressButton(page, t('common.back'));
    for (const [man, screenName, clearSides] of [
      [karim, 'privacy-match-own-hidden', 'otherOnly'],
      [idris, 'privacy-match-both-hidden', 'neither'],
    ]) {
      await postSwipe(woman, man);
      await captureScreen(page, screenName, t(`matches.clearPhotos.${clearSides}`));
      await pressButton(page, t('matches.keepSwiping'));
    }

    await openPrivacy(page, t);
    await pressButton(page, new RegExp(`^${t('privacy.audience.label')}`));
    await captureScreen(page, 'privacy-audience', t('privacy.audience.hidden'));
    await pressButton(page, `${t('chat.photoAccess.hide.confirm')} Yusuf`);
    await pressButton(page, t('chat.photoAccess.hide.confirm'));
    await captureScreen(page, 'privacy-audience-nobody', t('privacy.audience.nobody'));
  },

  async 'App lock'({ server, openApp, locale, t, captureScreen }) {
    const recognitionLabel = { en: 'Recognise me', fr: 'Me reconnaître' }[locale];
    const page = await openApp(await createMan(server));
    await openPrivacy(page, t);
    await pressControl(page.getByRole('switch', { name: t('privacy.appLock.label') }));
    await pressButton(page, recognitionLabel);
    await waitForText(page, t('privacy.appLock.enabled', { seconds: 30 }));
    await page.getByText(t('privacy.audience.label')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'app-lock-enabled');

    await runSimulation(page, 'Leave the app for a minute');
    await pressButton(page, t('common.cancel'));
    await captureScreen(page, 'app-lock', t('privacy.lockScreen.title'));
    await pressButton(page, t('privacy.lockScreen.unlock'));
    await pressButton(page, recognitionLabel);
    await pressButton(page, new RegExp(`^${t('privacy.audience.label')}`));
    await captureScreen(page, 'privacy-audience-empty', t('privacy.audience.nobody'));

    await runSimulation(page, 'Remove the phone’s passcode');
    await runSimulation(page, 'Leave the app for a minute');
    await captureScreen(page, 'app-lock-no-passcode', t('privacy.lockScreen.message_no_passcode'));
    await pressButton(page, t('auth.signOut.action'));
    await captureScreen(page, 'app-lock-sign-out', t('auth.signOut.title'));
  },
};
