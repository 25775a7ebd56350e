import { expect } from '@playwright/test';
import { addMessage } from '../../server/test/support/chat.js';
import { postSwipe } from '../../server/test/support/discoveryRequests.js';
import { createMan, createSwipe, createWoman } from '../../server/test/support/factories.js';
import { locateMessage } from '../support/chatActions.js';
import { test } from '../support/fixtures.js';
import { pressButton } from '../support/pageActions.js';

test('an unseen match is shown once, and a message banner then opens its chat', async ({
  server,
  openApp,
}) => {
  const [woman, man] = [await createWoman(server), await createMan(server)];
  await createSwipe(server, woman, man);
  const matchId = (await postSwipe(man, woman)).data.match.id;
  const findUnseenRows = () =>
    server.database.queryRows('SELECT id FROM notifications WHERE user_id = $1', [woman.userId]);

  const page = await openApp(woman);
  await pressButton(page, 'Keep swiping');
  await expect.poll(findUnseenRows).toEqual([]);

  await addMessage(server, man, matchId, 'Salam Salma');
  await pressButton(page, 'New message, Open the chat to read it.');

  await expect(page.getByRole('textbox', { name: 'Your message' })).toBeVisible();
  await expect(locateMessage(page, 'Salam Salma')).toBeVisible();
});
