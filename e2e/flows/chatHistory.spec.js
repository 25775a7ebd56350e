import { expect } from '@playwright/test';
import { fillChat } from '../../server/test/support/chat.js';
import { createMatchedPair } from '../../server/test/support/factories.js';
import { locateMessage } from '../support/chatActions.js';
import { test } from '../support/fixtures.js';
import { openChat } from '../support/navigation.js';

test('an older page of a long chat loads without moving the visible messages', async ({
  server,
  openApp,
  t,
}) => {
  const { woman, man, matchId } = await createMatchedPair(server);
  await fillChat(server, woman, matchId, 10_000);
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
