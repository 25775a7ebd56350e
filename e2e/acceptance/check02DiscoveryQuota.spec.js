import { expect } from '@playwright/test';
import {
  createMembers,
  createQuotaUsage,
  postSwipe,
} from '../../server/test/support/discoveryRequests.js';
import { createMan, createWoman } from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { getButton } from '../support/pageActions.js';

test('check 2: swipe 25 succeeds, swipe 26 opens the Paywall and a forced call is refused', async ({
  server,
  openApp,
}) => {
  const member = await createMan(server);
  await createMembers(server, createWoman, 2);
  await createQuotaUsage(server, member, { discoveriesUsed: 24 });
  const page = await openApp(member);
  const likeButton = getButton(page, 'Like');
  await expect(page.getByText('1 left today')).toBeVisible();

  const firstResponse = page.waitForResponse(`${server.url}/swipes`);
  await likeButton.click();
  expect((await (await firstResponse).json()).quota.discoveriesUsed).toBe(25);
  await expect(page.getByText('0 left today')).toBeVisible();

  await likeButton.click();
  await expect(page.getByRole('heading', { name: 'Wiama Premium' })).toBeVisible();
  await expect(page.getByText('You get 25 more at midnight.')).toBeVisible();

  const [remainingProfile] = (await member.http.get('/discovery')).data.profiles;
  const forcedResponse = await postSwipe(member, remainingProfile);
  expect(forcedResponse.status).toBe(429);
  expect(forcedResponse.data.error.code).toBe('discovery_quota_exceeded');
});
