import { expect } from '@playwright/test';
import {
  createMembers,
  createQuotaUsage,
  postSwipe,
} from '../../server/test/support/discoveryRequests.js';
import { createMan, createWoman } from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { pressButton, waitForText } from '../support/pageActions.js';

async function createManWithUsage(server, discoveriesUsed) {
  const man = await createMan(server);
  await createQuotaUsage(server, man, { discoveriesUsed });
  return man;
}

test('check 2: swipe 25 succeeds', async ({ server, openApp }) => {
  await createMembers(server, createWoman, 2);
  const page = await openApp(await createManWithUsage(server, 24));
  await waitForText(page, '1 left today');
  const response = page.waitForResponse(`${server.url}/swipes`);

  await pressButton(page, 'Like');

  expect((await (await response).json()).quota.discoveriesUsed).toBe(25);
  await expect(page.getByText('0 left today')).toBeVisible();
});

test('check 2: swipe 26 opens the Paywall', async ({ server, openApp }) => {
  await createMembers(server, createWoman, 2);
  const page = await openApp(await createManWithUsage(server, 24));
  await Promise.all([page.waitForResponse(`${server.url}/swipes`), pressButton(page, 'Like')]);
  await waitForText(page, '0 left today');

  await pressButton(page, 'Like');

  await expect(page.getByRole('heading', { name: 'Wiama Premium' })).toBeVisible();
  await expect(page.getByText('You get 25 more at midnight.')).toBeVisible();
});

test('check 2: a direct request for swipe 26 returns 429', async ({ server }) => {
  const man = await createManWithUsage(server, 25);

  const response = await postSwipe(man, await createWoman(server));

  expect(response.status).toBe(429);
  expect(response.data.error.code).toBe('discovery_quota_exceeded');
});
