import { expect } from '@playwright/test';
import { createMan } from '../server/test/support/factories.js';
import { test } from './support/fixtures.js';

async function restartAsMember(page, { userId, refreshToken, getAccessToken }) {
  const credentials = JSON.stringify({ userId, refreshToken, accessToken: await getAccessToken() });
  await page.evaluate(value => sessionStorage.setItem('credentials', value), credentials);
  await page.reload();
}

async function isPremium(member) {
  return (await member.http.get('/me')).data.user.isPremium;
}

test('a purchase whose upload failed reaches only its buyer, after restarts', async ({
  server,
  openApp,
}) => {
  const [buyer, otherMember] = [await createMan(server), await createMan(server)];
  const page = await openApp(buyer);
  const paywallButton = page.getByRole('button', { name: /See Premium$/ });
  await page.route('**/me/subscription', route => route.abort());
  await paywallButton.click();
  await page.getByRole('button', { name: /^Buy/ }).click();
  await page.getByRole('button', { name: 'Activate now' }).waitFor();

  await restartAsMember(page, otherMember);
  await page.unroute('**/me/subscription');
  await paywallButton.click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('belongs to another Wiama account')).toBeVisible();
  expect([await isPremium(buyer), await isPremium(otherMember)]).toEqual([false, false]);

  await restartAsMember(page, buyer);
  await expect.poll(() => isPremium(buyer)).toBe(true);
});
