import { expect } from '@playwright/test';
import { sendMessage } from '../server/src/features/chat/service.js';
import { createMan, createMatch, createWoman } from '../server/test/support/factories.js';
import { createTranslator } from './screens/support/translations.js';
import { locateMessage, openChat, sendChatMessage } from './support/chatActions.js';
import { test } from './support/fixtures.js';
import { openSettings } from './support/myProfile.js';

const FIRST_ACCOUNT_TEXT = /Zahra|Idriss|Received text|Queued text/;

async function signOut(page) {
  await openSettings(page, createTranslator('en'));
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
}

// The test login picker offers fixed subjects, so `member` takes one of them.
async function signIn(page, server, member) {
  await server.database.executeStatement("UPDATE users SET auth_subject = 'yusuf' WHERE id = $1", [
    member.userId,
  ]);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Continue with my account' }).click();
  await page.getByRole('button', { name: /^Yusuf/ }).click();
}

test('after an offline sign-out, the next member gets nothing of the first', async ({
  server,
  openApp,
}) => {
  const firstMember = await createWoman(server, { profile: { firstName: 'Zahra' } });
  const partner = await createMan(server, { profile: { firstName: 'Idriss' } });
  // His age range keeps the first member out of his Discover.
  const secondMember = await createMan(server, { preferences: { ageMin: 90 } });
  const matchId = await createMatch(server, firstMember, partner);
  const sendFromPartner = body =>
    sendMessage(server.context, partner.userId, { matchId, body, clientId: body });
  await sendFromPartner('Received text');
  const page = await openApp(firstMember);
  await openChat(page, 'Idriss');
  await expect(locateMessage(page, 'Received text')).toBeVisible();
  await page.context().setOffline(true);
  await sendChatMessage(page, 'Queued text');
  await expect(locateMessage(page, 'Queued text')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await signOut(page);
  await page.context().setOffline(false);
  await signIn(page, server, secondMember);
  await sendFromPartner('Received text, later');

  await test.step('no tab or banner shows her profile, match or messages', async () => {
    await page.getByRole('tab', { name: 'Chats' }).click();
    await expect(page.getByText('No matches yet')).toBeVisible();
    await page.getByRole('tab', { name: 'Profile' }).click();
    await expect(page.getByText(/^Yusuf, \d+/)).toBeVisible();

    expect(await page.locator('#root').innerHTML()).not.toMatch(FIRST_ACCOUNT_TEXT);
    expect(await page.getByTestId('notification-banner').count()).toBe(0);
  });

  await test.step('her cached account is gone', async () => {
    expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(
      firstMember.userId,
    );
  });

  await test.step('her queued message is not sent', async () => {
    expect(await server.database.queryRows('SELECT body FROM messages ORDER BY sequence')).toEqual([
      { body: 'Received text' },
      { body: 'Received text, later' },
    ]);
  });
});
