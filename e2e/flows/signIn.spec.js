import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';
import { getButton, pressButton } from '../support/pageActions.js';

test('a refused sign-in shows an error and a retry button', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Continue with my account');

  await pressButton(page, 'Refuse the sign-in');

  await expect(page.getByRole('alert')).toContainText('Sign-in was refused');
  await expect(getButton(page, 'Retry')).toBeEnabled();
});
