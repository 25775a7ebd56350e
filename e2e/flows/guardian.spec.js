import { expect } from '@playwright/test';
import { addMessage } from '../../server/test/support/chat.js';
import { createMatchedPair, signInMember } from '../../server/test/support/factories.js';
import { getSharedChats } from '../../server/test/support/guardian.js';
import { locateMessage, openChatOnBothPhones, sendChatMessage } from '../support/chatActions.js';
import { test } from '../support/fixtures.js';
import {
  getButton,
  goOffline,
  goOnline,
  hideNotificationBanners,
  pressButton,
} from '../support/pageActions.js';

async function chooseFromChatMenu(page, label) {
  await pressButton(page, 'Chat options');
  await pressButton(page, label);
}

test('a member invites her father, who reads her chat until she removes him', async ({
  server,
  openApp,
  t,
}) => {
  const pair = await createMatchedPair(server);
  const guardian = await signInMember(server);
  await addMessage(server, pair.man, pair.matchId, 'Before the invitation');
  const [manPage, womanPage] = await openChatOnBothPhones(openApp, t, pair);
  const guardianPage = await openApp(guardian);
  await Promise.all([womanPage, guardianPage].map(hideNotificationBanners));
  const strip = getButton(manPage, 'Salma’s father can read this chat');

  await test.step('she invites him and confirms his name', async () => {
    await chooseFromChatMenu(womanPage, 'Add my wali');
    await pressButton(womanPage, 'Choose my wali');
    await womanPage.getByRole('radio', { name: 'My father' }).click();
    await womanPage.getByLabel('Phone number (optional)').fill('06 39 98 12 34');
    await pressButton(womanPage, 'Save');
    await pressButton(womanPage, 'Create an invitation');
    const code = await womanPage.getByText(/^\w{5}-\w{5}$/).textContent();

    await pressButton(guardianPage, /^I’m here as a wali/);
    await guardianPage.getByLabel(/^Code/).fill(code.toLowerCase());
    await guardianPage.getByLabel('Your first name').fill('Ahmed');
    await guardianPage.getByRole('checkbox').click();
    await pressButton(guardianPage, 'Accept the invitation');
    await expect(guardianPage.getByText('Code accepted')).toBeVisible();

    await pressButton(womanPage, 'Yes, confirm');
    await expect(guardianPage.getByText(/^Salma isn’t sharing a chat/)).toBeVisible();
  });

  await test.step('she adds him while her match has a queued message', async () => {
    await goOffline(manPage, t);
    await sendChatMessage(manPage, t, 'Queued before the notice');
    await pressButton(womanPage, 'Back');
    await chooseFromChatMenu(womanPage, 'Add my wali');
    await pressButton(womanPage, 'Add');
    await pressButton(guardianPage, /^With Yusuf/);
    await goOnline(manPage);

    await expect(strip).toBeVisible();
    await expect(manPage.getByText(/^Salma’s father has joined/)).toBeVisible();
    await expect(locateMessage(womanPage, 'Queued before the notice')).toBeVisible();
  });

  await test.step('he reads only the later messages, live', async () => {
    await sendChatMessage(manPage, t, 'May I call your father?');
    await chooseFromChatMenu(womanPage, 'Share my wali’s number');
    await pressButton(womanPage, 'Send the card');

    await expect(manPage.getByRole('link', { name: 'Call' })).toBeVisible();
    await expect(locateMessage(guardianPage, 'May I call your father?')).toBeVisible();
    await expect(guardianPage.getByText(/Before the invitation|Queued before/)).toHaveCount(0);
    await expect.poll(async () => (await getSharedChats(guardian))[0].unreadCount).toBe(0);
  });

  await test.step('she removes him', async () => {
    await chooseFromChatMenu(womanPage, 'Remove my wali from this chat');
    await pressButton(womanPage, 'Remove');

    await expect(guardianPage.getByText('This chat is no longer shared')).toBeVisible();
    await expect(guardianPage.getByText('May I call your father?')).toHaveCount(0);
    await expect(strip).toBeHidden();
  });
});
