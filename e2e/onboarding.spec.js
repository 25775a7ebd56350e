import { expect } from '@playwright/test';
import { signInMember } from '../server/test/support/factories.js';
import { createTranslator } from './screens/support/translations.js';
import { continueToStep, fillIdentityStep } from './support/completeOnboarding.js';
import { PHONES, test } from './support/fixtures.js';

const t = createTranslator('en');

test('a birth date typed in one go moves through the three boxes', async ({ server, openApp }) => {
  const page = await openApp(await signInMember(server));
  await page.getByRole('textbox', { name: 'Day of birth' }).click();

  await page.keyboard.type('1/03/1998');

  await expect(page.getByText('March 1, 1998.')).toBeVisible();
});

test('the system back button returns to the previous step with its answers', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await signInMember(server));
  await fillIdentityStep(page, t, 'Inès');
  await continueToStep(page, t, 'faith');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue('Inès');
});

test('Continue scrolls to the first unanswered question', async ({ server, openApp }) => {
  const page = await openApp(await signInMember(server), { phone: PHONES.small });
  await fillIdentityStep(page, t, '');

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('textbox', { name: 'First name' })).toBeInViewport({ ratio: 1 });
});
