import { expect } from '@playwright/test';
import { createMan } from '../../server/test/support/factories.js';
import { restartAsMember, test } from '../support/fixtures.js';
import { failRequests, getButton, pressButton } from '../support/pageActions.js';

async function isPremium(member) {
  return (await member.http.get('/me')).data.user.isPremium;
}

test('a purchase whose upload failed reaches only its buyer, after restarts', async ({
  server,
  openApp,
}) => {
  const [buyer, otherMember] = [await createMan(server), await createMan(server)];
  const page = await openApp(buyer);
  const paywallButton = getButton(page, /See Premium$/);
  await failRequests(page, '**/me/subscription');
  await paywallButton.click();
  await pressButton(page, /^Buy/);
  await getButton(page, 'Activate now').waitFor();

  await restartAsMember(page, otherMember);
  await page.unrouteAll();
  await paywallButton.click();
  await pressButton(page, 'Restore');
  await expect(page.getByText('belongs to another Wiama account')).toBeVisible();
  expect([await isPremium(buyer), await isPremium(otherMember)]).toEqual([false, false]);

  await restartAsMember(page, buyer);
  await expect.poll(() => isPremium(buyer)).toBe(true);
});
