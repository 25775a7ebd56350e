import { expect } from '@playwright/test';
import {
  createMan,
  createMatch,
  createModerator,
  createWoman,
} from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { openModeration } from '../support/navigation.js';
import { pressButton } from '../support/pageActions.js';

test('check 9: a rejected photo shows its reason to the owner, and to nobody else', async ({
  server,
  openApp,
  t,
}) => {
  const owner = await createWoman(server, { photos: [{}, { moderation: 'pending' }] });
  const [approvedPhotoId, rejectedPhotoId] = owner.photoIds;
  const [matchedMan, otherMan] = await Promise.all([createMan(server), createMan(server)]);
  await createMatch(server, owner, matchedMan);
  const ownerPage = await openApp(owner);
  await ownerPage.getByRole('tab', { name: 'Profile' }).click();
  const moderatorPage = await openApp(await createModerator(server));
  await openModeration(moderatorPage, t);

  await pressButton(moderatorPage, 'Reject');
  await pressButton(moderatorPage, 'Face not visible');

  await expect(moderatorPage.getByText('All caught up')).toBeVisible();
  await expect(ownerPage.getByText('Photo 2 rejected: Face not visible')).toBeVisible();
  for (const viewer of [matchedMan, otherMan]) {
    const { photos } = (await viewer.http.get(`/profiles/${owner.userId}`)).data;
    expect(photos.map(photo => photo.id)).toEqual([approvedPhotoId]);
    expect((await viewer.http.get(`/photos/${rejectedPhotoId}`)).status).toBe(404);
  }
});
