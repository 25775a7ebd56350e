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
import { runSimulation } from '../support/fixtures.js';
import { defineScenes } from './support/defineScenes.js';

defineScenes({
  async Onboarding({ server, openApp, t, captureScreen }) {
    await insertTestCities(server);
    const page = await openApp(await signInMember(server));
    const pressButton = key => page.getByRole('button', { name: t(key) }).click();

    await page.getByText(t('onboarding.steps.identity.title')).waitFor();
    await captureScreen(page, 'onboarding-1-empty');
    await pressButton('onboarding.menu.title');
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'onboarding-menu');
    await page.keyboard.press('Escape');
    await pressButton('common.continue');
    await page.getByText(t('validation.must_accept')).waitFor();
    await captureScreen(page, 'onboarding-1-errors');
    await fillIdentityStep(page, t);
    await captureScreen(page, 'onboarding-1-identity');

    await continueToStep(page, t, 'faith');
    await captureScreen(page, 'onboarding-2-empty');
    await fillFaithStep(page, t);
    await captureScreen(page, 'onboarding-2-faith');

    await continueToStep(page, t, 'background');
    await fillBackgroundStep(page, t);
    await pressButton('profile.placeholders.origins');
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'onboarding-3-origins');
    await chooseInPicker(page, t, 'Mali');
    await captureScreen(page, 'onboarding-3-background');

    await continueToStep(page, t, 'photos');
    await page.getByRole('button', { name: t('photos.add') }).waitFor();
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
        failure === 'unavailable' ? 'profile.location.usePosition' : 'common.retry',
      );
      await page.getByText(t(`profile.location.failures.${failure}.title`)).waitFor();
      await captureScreen(page, `onboarding-5-${failure}`);
    }

    await pressButton('profile.location.chooseCity');
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'city-search');
    await page.getByRole('textbox').fill('xyz');
    await page.getByText(t('profile.citySearch.emptyTitle')).waitFor();
    await captureScreen(page, 'city-search-empty');
    await page.getByRole('textbox').fill('saint');
    await page.getByText('Saint-Galmier').waitFor();
    await captureScreen(page, 'city-search-results');
    await page.getByText('Saint-Galmier').click();
    await page.getByText(t('profile.location.shownTown')).waitFor();
    await captureScreen(page, 'onboarding-5-location');

    await continueToStep(page, t, 'preferences');
    await captureScreen(page, 'onboarding-6-preferences');
    await page.context().setOffline(true);
    await page.getByText(t('common.offline')).waitFor();
    await captureScreen(page, 'onboarding-6-offline');
  },
});
