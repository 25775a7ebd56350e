import { signInMember } from '../../server/test/support/factories.js';
import { insertTestCities } from '../../server/test/support/insertTestCities.js';
import {
  chooseInPicker,
  continueToStep,
  fillBackgroundStep,
  fillFaithStep,
  fillIdentityStep,
  fillPhotosStep,
} from '../support/completeOnboarding.js';
import {
  failRequests,
  getButton,
  goOffline,
  pressButton,
  runSimulation,
} from '../support/pageActions.js';

export const onboardingScenes = {
  async Onboarding(scene) {
    const { server, openApp, t, captureScreen, captureLoadFailures } = scene;
    await insertTestCities(server);
    const page = await openApp(await signInMember(server));
    await captureScreen(page, 'onboarding-1-empty', t('onboarding.steps.identity.title'));
    await pressButton(page, t('onboarding.menu.title'));
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'onboarding-menu');
    await page.keyboard.press('Escape');
    await pressButton(page, t('common.continue'));
    await captureScreen(page, 'onboarding-1-errors', t('validation.must_accept'));
    await fillIdentityStep(page, t);
    await captureScreen(page, 'onboarding-1-identity');

    await continueToStep(page, t, 'faith');
    await captureScreen(page, 'onboarding-2-empty');
    await fillFaithStep(page, t);
    await captureScreen(page, 'onboarding-2-faith');

    await continueToStep(page, t, 'background');
    await fillBackgroundStep(page, t);
    await page.getByRole('button', { name: t('profile.placeholders.origins') }).click();
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'onboarding-3-origins');
    await chooseInPicker(page, t, 'Mali');
    await captureScreen(page, 'onboarding-3-background');
    await page.getByText(t('onboarding.promptHint')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'onboarding-3-prompt');

    await continueToStep(page, t, 'photos');
    await getButton(page, t('photos.add')).waitFor();
    await captureScreen(page, 'onboarding-4-empty');
    await fillPhotosStep(page, t);
    await captureScreen(page, 'onboarding-4-photos');

    await continueToStep(page, t, 'location');
    await captureScreen(page, 'onboarding-5-empty');
    for (const [simulation, failure] of [
      ['Time out the next position request', 'unavailable'],
      ['Deny location permission', 'denied'],
      ['Block location permission', 'blocked'],
    ]) {
      await runSimulation(page, simulation);
      await pressButton(
        page,
        t(failure === 'unavailable' ? 'profile.location.usePosition' : 'common.retry'),
      );
      await captureScreen(
        page,
        `onboarding-5-${failure}`,
        t(`profile.location.failures.${failure}.title`),
      );
    }

    await pressButton(page, t('profile.location.chooseCity'));
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'city-search');
    await failRequests(page, '**/cities?*');
    await page.getByRole('textbox').fill('xyz');
    await captureLoadFailures(page, 'city-search');
    await captureScreen(page, 'city-search-empty', t('profile.citySearch.emptyTitle'));
    await page.getByRole('textbox').fill('saint');
    await captureScreen(page, 'city-search-results', 'Saint-Galmier');
    await page.getByText('Saint-Galmier').click();
    await captureScreen(page, 'onboarding-5-location', t('profile.location.shownTown'));
    await pressButton(page, t('profile.location.usePosition'));
    await captureScreen(page, 'onboarding-5-saved-blocked', t('common.openSettings'));

    await continueToStep(page, t, 'preferences');
    await captureScreen(page, 'onboarding-6-preferences');
    await pressButton(page, t('onboarding.finish'));
    await captureScreen(page, 'onboarding-6-notifications', t('notifications.sheet.delay'));
    await page.keyboard.press('Escape');
    await goOffline(page, t);
    await captureScreen(page, 'onboarding-6-offline');
  },
};
