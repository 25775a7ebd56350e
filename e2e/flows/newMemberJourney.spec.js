import { expect } from '@playwright/test';
import { createMan, createModerator, signInMember } from '../../server/test/support/factories.js';
import { insertTestCities } from '../../server/test/support/insertTestCities.js';
import { completeOnboarding } from '../support/completeOnboarding.js';
import { completeSelfieFlow } from '../support/completeSelfieFlow.js';
import { startJobWorkers, test } from '../support/fixtures.js';
import { openModeration } from '../support/navigation.js';
import { getButton, pressButton, waitForText } from '../support/pageActions.js';

async function approveItem(page, itemTitle) {
  await page.getByRole('listitem', { name: `${itemTitle}, on screen` }).waitFor();
  await pressButton(page, 'Approve');
}

test('a new member appears in Discover once a moderator has approved her', async ({
  server,
  openApp,
  t,
}) => {
  await insertTestCities(server);
  await startJobWorkers(server);
  const moderator = await createModerator(server);
  await moderator.http.patch('/me', { isPaused: true });
  const newMemberPage = await openApp(await signInMember(server));
  await completeOnboarding(newMemberPage, t, 'Nadia');
  await completeSelfieFlow(newMemberPage, t);
  const viewerPage = await openApp(await createMan(server));
  await expect(viewerPage.getByRole('heading', { name: 'No more profiles' })).toBeVisible();

  const moderatorPage = await openApp(moderator);
  await openModeration(moderatorPage, t);
  await moderatorPage.getByRole('tab', { name: 'Photos 2' }).click();
  for (const itemTitle of ['Photo 1', 'Profile', 'Selfie', 'Photo 2']) {
    await approveItem(moderatorPage, itemTitle);
  }
  await waitForText(moderatorPage, 'All caught up');
  await pressButton(viewerPage, 'Check again');

  await expect(getButton(viewerPage, /^Nadia,/)).toBeVisible();
});
