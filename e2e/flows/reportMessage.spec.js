import { expect } from '@playwright/test';
import { addMessage } from '../../server/test/support/chat.js';
import { createMatchedPair, createModerator } from '../../server/test/support/factories.js';
import { getQueueItems } from '../../server/test/support/moderation.js';
import { longPressMessage } from '../support/chatActions.js';
import { test } from '../support/fixtures.js';
import { openChat } from '../support/navigation.js';
import { pressButton } from '../support/pageActions.js';

test('a message reported from its menu ends the chat and is queued with the note', async ({
  server,
  openApp,
  t,
}) => {
  const { woman, man, matchId } = await createMatchedPair(server);
  const message = await addMessage(server, man, matchId, 'Answer me now');
  const page = await openApp(woman);
  await openChat(page, t, 'Yusuf');

  await longPressMessage(page, 'Answer me now');
  await pressButton(page, 'Report this message');
  await pressButton(page, 'Harassment');
  await page.getByRole('textbox', { name: /Anything to add/ }).fill('He will not stop');
  await pressButton(page, 'Send note');

  await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible();
  expect(await getQueueItems(await createModerator(server), 'reports', man)).toMatchObject([
    { refId: message.id, reason: 'harassment', note: 'He will not stop' },
  ]);
});
