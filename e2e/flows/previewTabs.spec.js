import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';
import { getButton } from '../support/pageActions.js';

test("a tab of the preview does not share another's settings", async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('tab', { name: 'Français' }).click();
  await getButton(page, 'Se connecter').waitFor();

  const otherPage = await page.context().newPage();
  await otherPage.goto(page.url());

  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
});
