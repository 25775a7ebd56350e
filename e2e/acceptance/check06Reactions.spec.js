import { expect } from '@playwright/test';
import { addMessage } from '../../server/test/support/chat.js';
import { createMatchedPair } from '../../server/test/support/factories.js';
import { locateMessage, longPressMessage, openChatOnBothPhones } from '../support/chatActions.js';
import { test } from '../support/fixtures.js';
import { pressButton } from '../support/pageActions.js';

const BODY = 'Assalamu alaikum';

test('check 6: a reaction appears for both members, and another replaces it', async ({
  server,
  openApp,
  t,
}) => {
  const { woman, man, matchId } = await createMatchedPair(server);
  await addMessage(server, man, matchId, BODY);
  const [manPage, womanPage] = await openChatOnBothPhones(openApp, t, { man, woman });

  await longPressMessage(womanPage, BODY);
  await pressButton(womanPage, 'Heart');
  for (const page of [womanPage, manPage]) {
    await expect(locateMessage(page, BODY)).toContainText('❤️');
  }

  await longPressMessage(womanPage, BODY);
  await pressButton(womanPage, 'Dua');
  for (const page of [womanPage, manPage]) {
    await expect(locateMessage(page, BODY)).toContainText('🤲');
    await expect(locateMessage(page, BODY)).not.toContainText('❤️');
  }
});
