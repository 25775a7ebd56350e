import { expect } from '@playwright/test';
import { createMan, createModerator, createWoman } from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { openModeration } from '../support/navigation.js';
import { pressButton } from '../support/pageActions.js';

test('check 8: a reported profile leaves Discover and enters the queue', async ({
  server,
  openApp,
  t,
}) => {
  const [woman, man] = await Promise.all([createWoman(server), createMan(server)]);
  const page = await openApp(woman);
  await pressButton(page, /^Yusuf/);

  await pressButton(page, 'Report Yusuf');
  await pressButton(page, 'Fake profile');
  await pressButton(page, 'Done');

  await expect(page.getByRole('heading', { name: 'No more profiles' })).toBeVisible();
  expect(
    await server.database.queryRows('SELECT target_user_id, reason, status FROM reports'),
  ).toEqual([{ targetUserId: man.userId, reason: 'fake', status: 'open' }]);
  const moderatorPage = await openApp(await createModerator(server));
  await openModeration(moderatorPage, t);
  await moderatorPage.getByRole('tab', { name: 'Reports 1' }).click();
  await expect(moderatorPage.getByRole('heading', { name: /^Yusuf/ })).toBeVisible();
  await expect(moderatorPage.getByText('Fake profile')).toBeVisible();
});
