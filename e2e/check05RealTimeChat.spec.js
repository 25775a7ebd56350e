import { expect } from '@playwright/test';
import { createMatchedPair } from '../server/test/support/factories.js';
import {
  locateMessage,
  openChat,
  openChatOnBothPhones,
  sendChatMessage,
} from './support/chatActions.js';
import { test } from './support/fixtures.js';

test('5: the other member sees typing and then the message, and the sender the read tick', async ({
  server,
  openApp,
}) => {
  const pair = await createMatchedPair(server);
  const [senderPage, readerPage] = await openChatOnBothPhones(openApp, pair);

  await senderPage.getByRole('textbox').pressSequentially('Assalamu alaikum');
  await expect(readerPage.getByRole('button', { name: 'Typing…' })).toBeVisible();
  await senderPage.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(locateMessage(readerPage, 'Assalamu alaikum')).toBeVisible({ timeout: 2000 });
  await expect(locateMessage(senderPage, 'Assalamu alaikum')).toHaveAccessibleName(/Read$/);

  await readerPage.getByRole('button', { name: 'Back' }).click();
  await sendChatMessage(senderPage, 'How are you?');
  await expect(readerPage.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await expect(locateMessage(senderPage, 'How are you?')).toHaveAccessibleName(/Sent$/);

  await openChat(readerPage, 'Yusuf');
  await expect(locateMessage(senderPage, 'How are you?')).toHaveAccessibleName(/Read$/);
});
