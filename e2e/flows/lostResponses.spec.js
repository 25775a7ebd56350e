import { expect } from '@playwright/test';
import { getAccount } from '../../server/test/support/clients.js';
import { createWoman } from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { openSettings } from '../support/navigation.js';
import { getButton, pressButton } from '../support/pageActions.js';

test('a deletion whose response is lost is confirmed, with no Retry', async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(await createWoman(server));
  await openSettings(page, t);
  await pressButton(page, 'Delete account');
  await page.getByRole('textbox').fill('delete my account');
  await page.route('**/me', route => route.fetch().then(() => route.abort()), { times: 1 });

  await pressButton(page, 'Delete permanently');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(getButton(page, 'Retry')).toHaveCount(0);
});

test('the back button does not dismiss a pending confirmation', async ({ server, openApp, t }) => {
  const member = await createWoman(server);
  const page = await openApp(member);
  await openSettings(page, t);
  await pressButton(page, /^Pause my profile/);
  const pendingRoute = new Promise(resolve => page.route('**/me', resolve, { times: 1 }));
  await pressButton(page, 'Pause profile');
  await expect(getButton(page, 'Cancel')).toBeDisabled();

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Cancel')).toBeDisabled();
  await (await pendingRoute).continue();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect((await getAccount(member)).user.isPaused).toBe(true);
});
