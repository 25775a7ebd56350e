import { expect } from '@playwright/test';
import { addReply, fillChat, getMatches, getMessagePage } from '../../server/test/support/chat.js';
import { createMatchedPair } from '../../server/test/support/factories.js';
import { locateMessage } from '../support/chatActions.js';
import { test } from '../support/fixtures.js';
import { openChat } from '../support/navigation.js';
import { pressButton } from '../support/pageActions.js';

const LATEST_BUTTON_NAME = /^Go to the latest message/;

function pollUnreadCount(member) {
  return expect.poll(async () => (await getMatches(member))[0].unreadCount);
}

test('an older page of a long chat loads without moving the visible messages', async ({
  server,
  openApp,
  t,
}) => {
  const { man, matchId } = await createMatchedPair(server);
  await fillChat(server, man, matchId, 10_000);
  const page = await openApp(man);
  const olderPageRoute = new Promise(resolve => page.route(/beforeSequence=9950/, resolve));
  await openChat(page, t, 'Salma');
  const visibleMessage = locateMessage(page, 'Message 9953,');
  await locateMessage(page, 'Message 9998,').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 1, timeout: 200 });
    await expect(visibleMessage).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  const expectedBox = await visibleMessage.boundingBox();

  await (await olderPageRoute).continue();

  await locateMessage(page, 'Message 9949,').waitFor();
  expect(await visibleMessage.boundingBox()).toEqual(expectedBox);
});

test('122 unread messages are read from the first, and a quotation scrolls to its message', async ({
  server,
  openApp,
  t,
}) => {
  const { woman, man, matchId } = await createMatchedPair(server);
  await fillChat(server, woman, matchId, 121);
  const { messages } = await getMessagePage(woman, matchId, { beforeSequence: 21 });
  await addReply(server, woman, messages.at(-1), 'Last message');
  const page = await openApp(man);

  await test.step('the chat opens at the divider', async () => {
    await openChat(page, t, 'Salma');
    await expect(page.getByRole('heading', { name: 'Unread messages' })).toBeInViewport();
    await pollUnreadCount(man).toBeLessThan(122);
    await pollUnreadCount(man).toBeGreaterThan(110);
  });

  await test.step('scrolling into the next page reads only what it shows', async () => {
    await expect(async () => {
      // On a wheel event, react-native-web clamps the offset to the rows that it has measured.
      await page.getByTestId('message-list').evaluate(list => list.scrollBy(0, -200));
      await expect(locateMessage(page, 'Message 40,')).toBeInViewport({ timeout: 150 });
    }).toPass({ intervals: [50] });
    await pollUnreadCount(man).toBeLessThan(85);
    await pollUnreadCount(man).toBeGreaterThan(70);
  });

  await test.step('the button goes to the latest', async () => {
    await pressButton(page, LATEST_BUTTON_NAME);
    await expect(locateMessage(page, 'Last message')).toBeInViewport();
    await pollUnreadCount(man).toBe(0);
  });

  await test.step('the quotation goes to its message', async () => {
    await locateMessage(page, 'Last message').getByText('Message 20').click();
    await expect(locateMessage(page, 'Salma, Message 20,')).toBeInViewport({ ratio: 1 });
  });
});
