import { expect } from '@playwright/test';
import {
  createMan,
  createMatchedPair,
  createModerator,
  createWoman,
} from '../server/test/support/factories.js';
import { getQueueItems, sendConversation } from '../server/test/support/moderation.js';
import { createTranslator } from './screens/support/translations.js';
import { longPressMessage, openChat } from './support/chatActions.js';
import { test } from './support/fixtures.js';
import { getButton, openModeration } from './support/moderationActions.js';

test('check 8: a reported profile leaves Discover and enters the queue', async ({
  server,
  openApp,
}) => {
  const [woman, man] = await Promise.all([createWoman(server), createMan(server)]);
  const page = await openApp(woman);
  await page.getByRole('button', { name: /^Yusuf/ }).click();

  await getButton(page, 'Report Yusuf').first().click();
  await getButton(page, 'Fake profile').click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('heading', { name: 'No more profiles' })).toBeVisible();
  expect(
    await server.database.queryRows('SELECT target_user_id, reason, status FROM reports'),
  ).toEqual([{ targetUserId: man.userId, reason: 'fake', status: 'open' }]);
  const moderatorPage = await openApp(await createModerator(server));
  await openModeration(moderatorPage, createTranslator('en'));
  await moderatorPage.getByRole('tab', { name: 'Reports 1' }).click();
  await expect(moderatorPage.getByRole('heading', { name: /^Yusuf/ })).toBeVisible();
  await expect(moderatorPage.getByText('Fake profile')).toBeVisible();
});

test('a message reported from its menu ends the chat and is queued with the note', async ({
  server,
  openApp,
}) => {
  const { woman, man, matchId } = await createMatchedPair(server);
  const [messageId] = await sendConversation(server, matchId, [[man, 'Answer me now']]);
  const page = await openApp(woman);
  await openChat(page, 'Yusuf');

  await longPressMessage(page, 'Answer me now');
  await getButton(page, 'Report this message').click();
  await getButton(page, 'Harassment').click();
  await page.getByRole('textbox', { name: /Anything to add/ }).fill('He will not stop');
  await getButton(page, 'Send note').click();

  await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible();
  expect(await getQueueItems(await createModerator(server), 'reports', man)).toMatchObject([
    { refId: messageId, reason: 'harassment', note: 'He will not stop' },
  ]);
});
