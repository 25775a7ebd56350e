import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test('a refused sign-in shows an error and a retry button', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Continue with my account' }).click();

  await page.getByRole('button', { name: 'Refuse the sign-in' }).click();

  await expect(page.getByRole('alert')).toContainText('Sign-in was refused');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
});
