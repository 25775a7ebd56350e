import { expect } from '@playwright/test';
import { createMatchedPair } from '../../server/test/support/factories.js';
import { locateMessage, openChatOnBothPhones, sendChatMessage } from '../support/chatActions.js';
import { test } from '../support/fixtures.js';
import { openChat } from '../support/navigation.js';
import { pressButton } from '../support/pageActions.js';

const BODY = 'Assalamu alaikum';

// A chat can open before its socket connects, and typing events are not queued.
async function openConnectedChat(server, openApp, t) {
  const pages = await openChatOnBothPhones(openApp, t, await createMatchedPair(server));
  await expect.poll(() => server.context.realtime.listLocalSockets().length).toBe(2);
  return pages;
}

test('check 5: the reader sees the typing indicator', async ({ server, openApp, t }) => {
  const [senderPage, readerPage] = await openConnectedChat(server, openApp, t);

  await senderPage.getByRole('textbox').pressSequentially(BODY);

  await expect(readerPage.getByRole('button', { name: 'Typing…' })).toBeVisible();
});

test('check 5: an open chat receives and reads a message in real time', async ({
  server,
  openApp,
  t,
}) => {
  const [senderPage, readerPage] = await openConnectedChat(server, openApp, t);

  await sendChatMessage(senderPage, t, BODY);

  await expect(locateMessage(readerPage, BODY)).toBeVisible({ timeout: 2000 });
  await expect(locateMessage(senderPage, BODY)).toHaveAccessibleName(/Read$/);
});

test('check 5: the read tick appears only once the chat is opened', async ({
  server,
  openApp,
  t,
}) => {
  const [senderPage, readerPage] = await openConnectedChat(server, openApp, t);
  await pressButton(readerPage, 'Back');
  await sendChatMessage(senderPage, t, BODY);
  await expect(readerPage.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await expect(locateMessage(senderPage, BODY)).toHaveAccessibleName(/Sent$/);

  await openChat(readerPage, t, 'Yusuf');

  await expect(locateMessage(senderPage, BODY)).toHaveAccessibleName(/Read$/);
});
