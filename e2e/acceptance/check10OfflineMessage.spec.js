import { expect } from '@playwright/test';
import { createMatchedPair } from '../../server/test/support/factories.js';
import { locateMessage, openChatOnBothPhones, sendChatMessage } from '../support/chatActions.js';
import { test } from '../support/fixtures.js';
import { goOffline, goOnline } from '../support/pageActions.js';

const BODY = 'Written in a tunnel';

test('check 10: an offline message shows "Sending" and is delivered on reconnection', async ({
  server,
  openApp,
  t,
}) => {
  const pair = await createMatchedPair(server);
  const [senderPage, readerPage] = await openChatOnBothPhones(openApp, t, pair);

  await goOffline(senderPage, t);
  await sendChatMessage(senderPage, t, BODY);
  await expect(locateMessage(senderPage, BODY)).toContainText('Sending');
  await expect(locateMessage(readerPage, BODY)).toHaveCount(0);

  await goOnline(senderPage);
  await expect(locateMessage(readerPage, BODY)).toHaveCount(1);
  await expect(locateMessage(senderPage, BODY)).toHaveAccessibleName(/Read$/);
});
