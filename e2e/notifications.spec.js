import { expect } from '@playwright/test';
import { sendMessage } from '../server/src/features/chat/service.js';
import { postSwipe } from '../server/test/support/discoveryRequests.js';
import { createMan, createSwipe, createWoman } from '../server/test/support/factories.js';
import { test } from './support/fixtures.js';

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
  await page.getByRole('button', { name: 'Keep swiping' }).click();
  await expect.poll(findUnseenRows).toEqual([]);

  await sendMessage(server.context, man.userId, {
    matchId,
    body: 'Salam Salma',
    clientId: 'first',
  });
  await page.getByRole('button', { name: 'New message, Open the chat to read it.' }).click();

  await expect(page.getByRole('textbox', { name: 'Your message' })).toBeVisible();
  await expect(page.getByText('Salam Salma')).toBeVisible();
});
