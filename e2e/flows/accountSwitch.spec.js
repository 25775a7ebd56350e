import { expect } from '@playwright/test';
import { addMessage } from '../../server/test/support/chat.js';
import { createMan, createMatch, createWoman } from '../../server/test/support/factories.js';
import { locateMessage, sendChatMessage } from '../support/chatActions.js';
import { test } from '../support/fixtures.js';
import { openChat, openSettings } from '../support/navigation.js';
import { getButton, goOffline, goOnline, pressButton } from '../support/pageActions.js';

const FIRST_ACCOUNT_TEXT = /Zahra|Idriss|Received text|Queued text/;

async function signOut(page, t) {
  await openSettings(page, t);
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await getButton(page, 'Sign in').waitFor();
}

// The test login picker offers fixed subjects, so `member` takes one of them.
async function signIn(page, server, member) {
  await server.database.executeStatement("UPDATE users SET auth_subject = 'yusuf' WHERE id = $1", [
    member.userId,
  ]);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Continue with my account');
  await pressButton(page, /^Yusuf/);
}

async function openChatsAndProfileTabs(page) {
  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByText('No matches yet').waitFor();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByText(/^Yusuf, \d+/).waitFor();
}

/**
 * The first member queues a message and signs out, both offline. A second member then signs in on
 * the same phone, and the first receives another message.
 */
async function switchAccountOffline(server, openApp, t) {
  const firstMember = await createWoman(server, { profile: { firstName: 'Zahra' } });
  const partner = await createMan(server, { profile: { firstName: 'Idriss' } });
  // His age range keeps the first member out of his Discover.
  const secondMember = await createMan(server, { preferences: { ageMin: 90 } });
  const matchId = await createMatch(server, firstMember, partner);
  await addMessage(server, partner, matchId, 'Received text');
  const page = await openApp(firstMember);
  await openChat(page, t, 'Idriss');
  await expect(locateMessage(page, 'Received text')).toBeVisible();
  await goOffline(page, t);
  await sendChatMessage(page, t, 'Queued text');
  await expect(locateMessage(page, 'Queued text')).toBeVisible();
  await pressButton(page, 'Back');

  await signOut(page, t);
  await goOnline(page);
  await signIn(page, server, secondMember);
  await addMessage(server, partner, matchId, 'Received text, later');
  return { page, firstMember };
}

test.describe('after an offline sign-out and a sign-in to another account', () => {
  test("no tab or banner shows the first member's data", async ({ server, openApp, t }) => {
    const { page } = await switchAccountOffline(server, openApp, t);

    await openChatsAndProfileTabs(page);

    expect(await page.locator('#root').innerHTML()).not.toMatch(FIRST_ACCOUNT_TEXT);
    expect(await page.getByTestId('notification-banner').count()).toBe(0);
  });

  test("the first member's cached account is deleted", async ({ server, openApp, t }) => {
    const { page, firstMember } = await switchAccountOffline(server, openApp, t);

    const storedText = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

    expect(storedText).not.toContain(firstMember.userId);
  });

  test("the first member's queued message is not sent", async ({ server, openApp, t }) => {
    const { page } = await switchAccountOffline(server, openApp, t);

    await openChatsAndProfileTabs(page);

    expect(await server.database.queryRows('SELECT body FROM messages ORDER BY sequence')).toEqual([
      { body: 'Received text' },
      { body: 'Received text, later' },
    ]);
  });
});
