import { expect } from '@playwright/test';
import { signInMember } from '../../server/test/support/factories.js';
import { continueToStep, fillIdentityStep } from '../support/completeOnboarding.js';
import { test } from '../support/fixtures.js';
import { pressButton } from '../support/pageActions.js';

test.use({ phoneSize: 'small' });

test('the focus advances as each part of the birth date is completed', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await signInMember(server));
  await page.getByRole('textbox', { name: 'Day of birth' }).click();

  for (const text of ['1/', '03', '1998']) {
    await page.keyboard.insertText(text);
  }

  await expect(page.getByText('1 March 1998.')).toBeVisible();
});

test('the system back button returns to the previous step with its answers', async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(await signInMember(server));
  await fillIdentityStep(page, t, 'Inès');
  await continueToStep(page, t, 'faith');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue('Inès');
});

test('Continue scrolls to the first unanswered question', async ({ server, openApp, t }) => {
  const page = await openApp(await signInMember(server));
  await fillIdentityStep(page, t, '');

  await pressButton(page, 'Continue');

  await expect(page.getByRole('textbox', { name: 'First name' })).toBeInViewport({ ratio: 1 });
});
