import { expect } from '@playwright/test';
import { createMan } from '../../server/test/support/factories.js';
import { restartAsMember, test } from '../support/fixtures.js';
import { failRequests, getButton, pressButton } from '../support/pageActions.js';

async function isPremium(member) {
  return (await member.http.get('/me')).data.user.isPremium;
}

/** Buys Premium while the receipt's upload fails, which lasts until `page.unrouteAll()`. */
async function buyWithFailedUpload(page) {
  await failRequests(page, '**/me/subscription');
  await pressButton(page, /See Premium$/);
  await pressButton(page, /^Buy/);
  await getButton(page, 'Activate now').waitFor();
}

test.describe('a purchase whose upload failed', () => {
  test('cannot be restored by another member', async ({ server, openApp }) => {
    const [buyer, otherMember] = [await createMan(server), await createMan(server)];
    const page = await openApp(buyer);
    await buyWithFailedUpload(page);
    await restartAsMember(page, otherMember);
    await page.unrouteAll();
    await pressButton(page, /See Premium$/);

    await pressButton(page, 'Restore');

    await expect(page.getByText('belongs to another Wiama account')).toBeVisible();
    expect([await isPremium(buyer), await isPremium(otherMember)]).toEqual([false, false]);
  });

  test('is uploaded when the buyer returns after another member', async ({ server, openApp }) => {
    const buyer = await createMan(server);
    const page = await openApp(buyer);
    await buyWithFailedUpload(page);
    await restartAsMember(page, await createMan(server));
    await page.unrouteAll();
    await getButton(page, /See Premium$/).waitFor();

    await restartAsMember(page, buyer);

    await expect.poll(() => isPremium(buyer)).toBe(true);
  });
});
