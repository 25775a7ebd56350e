import { expect } from '@playwright/test';
import { addMessage } from '../../server/test/support/chat.js';
import { postSwipe } from '../../server/test/support/discoveryRequests.js';
import {
  createMan,
  createMatchedPair,
  createSwipe,
  createWoman,
} from '../../server/test/support/factories.js';
import { locateMessage } from '../support/chatActions.js';
import { test } from '../support/fixtures.js';
import { pressButton, runSimulation } from '../support/pageActions.js';

test('a match made while the app was closed is shown once', async ({ server, openApp }) => {
  const [woman, man] = [await createWoman(server), await createMan(server)];
  await createSwipe(server, woman, man);
  await postSwipe(man, woman);
  const findUnseenRows = () =>
    server.database.queryRows('SELECT id FROM notifications WHERE user_id = $1', [woman.userId]);
  const page = await openApp(woman);

  await pressButton(page, 'Keep swiping');

  await expect.poll(findUnseenRows).toEqual([]);
});

test('a message banner opens its chat', async ({ server, openApp }) => {
  const { woman, man, matchId } = await createMatchedPair(server);
  const page = await openApp(woman);
  await expect.poll(() => server.context.realtime.listLocalSockets().length).toBe(1);
  await addMessage(server, man, matchId, 'Salam Salma');

  await pressButton(page, 'New message, Open the chat to read it.');

  await expect(page.getByRole('textbox', { name: 'Your message' })).toBeVisible();
  await expect(locateMessage(page, 'Salam Salma')).toBeVisible();
});

test('the background check displays a message, whose banner launches the app', async ({
  server,
  openApp,
}) => {
  const { woman, man, matchId } = await createMatchedPair(server);
  const page = await openApp(woman);
  await page.getByRole('tab', { name: 'Discover' }).waitFor();
  await runSimulation(page, 'Close the app');
  await addMessage(server, man, matchId, 'Salam Salma');
  // The access token has expired by then.
  server.clock.advanceTime({ minutes: 20 });

  await runSimulation(page, 'Run the background check');
  await pressButton(page, 'New message, Open the chat to read it.');

  await expect(locateMessage(page, 'Salam Salma')).toBeVisible();
  await expect
    .poll(async () => (await woman.http.get('/notifications')).data)
    .toEqual({ notifications: [] });
});
