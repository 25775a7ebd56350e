import { expect } from '@playwright/test';
import { createPortrait } from '../../dev/seed/createPortrait.js';
import { addPhotos } from './addPhotos.js';
import { pressButton, pressControl } from './pageActions.js';

// Each function fills the open step, for a woman in Lyon. `t` translates in the page's language.

function chooseOption(page, label, role = 'radio') {
  return pressControl(page.getByRole(role, { name: label, exact: true }));
}

export async function chooseInPicker(page, t, optionLabel) {
  await page.getByRole('textbox', { name: t('common.search') }).fill(optionLabel);
  await chooseOption(page, optionLabel, 'checkbox');
  await pressButton(page, t('common.done'));
}

export async function continueToStep(page, t, stepName) {
  await pressButton(page, t('common.continue'));
  await page.getByRole('heading', { name: t(`onboarding.steps.${stepName}.title`) }).waitFor();
}

export async function fillIdentityStep(page, t, firstName = 'Nadia') {
  await page.getByRole('textbox', { name: t('profile.fields.firstName') }).fill(firstName);
  await page.getByRole('textbox', { name: t('profile.dateParts.day.label') }).fill('01/03/1998');
  await chooseOption(
    page.getByRole('radiogroup', { name: t('profile.questions.gender') }),
    t('profile.genderAnswers.female'),
  );
  await chooseOption(page, t('onboarding.terms'), 'checkbox');
}

export async function fillFaithStep(page, t) {
  await chooseOption(page, t('options.practiceLevel.4', { context: 'female' }));
  await chooseOption(page, t('options.prayer.five_daily'));
  await chooseOption(page, t('options.diet.always_halal'));
  await chooseOption(page, t('options.marriageTimeline.under_1y'));
  await chooseOption(page, t('options.priorities.faith'), 'checkbox');
  await chooseOption(page, t('options.priorities.family'), 'checkbox');
  await chooseOption(page, t('onboarding.consent'), 'checkbox');
}

export async function fillBackgroundStep(page, t) {
  await page.getByRole('textbox', { name: t('profile.fields.profession') }).fill('Pharmacienne');
  await chooseOption(page, t('options.education.master'));
  await page.getByRole('button', { name: t('profile.placeholders.languages') }).click();
  await chooseInPicker(page, t, t('options.languages.fr'));
  await chooseOption(page, t('options.familyStatus.never_married', { context: 'female' }));
}

export async function fillPhotosStep(page, t) {
  const portraits = await Promise.all(
    [0, 1].map(backgroundIndex =>
      createPortrait({ seed: 'nadia', gender: 'female', backgroundIndex }),
    ),
  );
  await addPhotos(page, t, portraits);
  await expect(page.getByText(t('photos.status.pending'), { exact: true })).toHaveCount(2);
}

async function fillLocationStep(page, t) {
  await pressButton(page, t('profile.location.usePosition'));
  await page.getByText('Lyon', { exact: true }).waitFor();
}

/** Completes the six steps with two photos. The server needs insertTestCities first. */
export async function completeOnboarding(page, t, firstName) {
  await fillIdentityStep(page, t, firstName);
  await continueToStep(page, t, 'faith');
  await fillFaithStep(page, t);
  await continueToStep(page, t, 'background');
  await fillBackgroundStep(page, t);
  await continueToStep(page, t, 'photos');
  await fillPhotosStep(page, t);
  await continueToStep(page, t, 'location');
  await fillLocationStep(page, t);
  await continueToStep(page, t, 'preferences');
  await pressButton(page, t('onboarding.finish'));
  await pressButton(page, t('notifications.prompt.dismiss'));
}
