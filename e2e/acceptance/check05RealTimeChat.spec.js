import { expect } from '@playwright/test';
import { createMatchedPair } from '../../server/test/support/factories.js';
import { locateMessage, openChatOnBothPhones, sendChatMessage } from '../support/chatActions.js';
import { test } from '../support/fixtures.js';
import { openChat } from '../support/navigation.js';
import { pressButton } from '../support/pageActions.js';

test('check 5: typing, the message and its read tick arrive in real time', async ({
  server,
  openApp,
  t,
}) => {
  const pair = await createMatchedPair(server);
  const [senderPage, readerPage] = await openChatOnBothPhones(openApp, t, pair);

  await senderPage.getByRole('textbox').pressSequentially('Assalamu alaikum');
  await expect(readerPage.getByRole('button', { name: 'Typing…' })).toBeVisible();
  await pressButton(senderPage, 'Send');
  await expect(locateMessage(readerPage, 'Assalamu alaikum')).toBeVisible({ timeout: 2000 });
  await expect(locateMessage(senderPage, 'Assalamu alaikum')).toHaveAccessibleName(/Read$/);

  await pressButton(readerPage, 'Back');
  await sendChatMessage(senderPage, t, 'How are you?');
  await expect(readerPage.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await expect(locateMessage(senderPage, 'How are you?')).toHaveAccessibleName(/Sent$/);

  await openChat(readerPage, t, 'Yusuf');
  await expect(locateMessage(senderPage, 'How are you?')).toHaveAccessibleName(/Read$/);
});
