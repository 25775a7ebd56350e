import { expect } from '@playwright/test';
import { createWoman, readPhotoFixture } from '../../server/test/support/factories.js';
import { addPhotos } from '../support/addPhotos.js';
import { test } from '../support/fixtures.js';
import { openEditPhotos } from '../support/navigation.js';
import { getButton } from '../support/pageActions.js';

test('a corrupt file does not prevent the upload of later photos', async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(await createWoman(server));
  await openEditPhotos(page, t);

  await addPhotos(
    page,
    t,
    await Promise.all(['truncated.jpg', 'heic-named-as.jpg'].map(readPhotoFixture)),
  );

  await expect(getButton(page, 'Photo 2, Pending')).toBeVisible();
  await expect(page.getByText('This photo is damaged. Choose another one.')).toBeVisible();
});

test('dragging the third photo onto the first saves the new order', async ({
  server,
  openApp,
  t,
}) => {
  const member = await createWoman(server, { photos: [{}, {}, {}] });
  const [firstId, secondId, thirdId] = member.photoIds;
  const page = await openApp(member);
  await openEditPhotos(page, t);
  const tiles = page.getByTestId('clear-photo').filter({ visible: true });
  await tiles.nth(2).hover();
  const { x, y, width, height } = await tiles.first().boundingBox();

  // A held tile grows. The grid ignores a press that starts before it has measured its tiles.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect
      .poll(async () => (await tiles.nth(2).boundingBox()).width, { timeout: 2000 })
      .toBeGreaterThan(width + 5);
  }).toPass();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await expect.poll(async () => (await tiles.first().boundingBox()).x).toBeGreaterThan(x + width);
  await page.mouse.up();

  await expect
    .poll(async () => (await member.http.get('/me')).data.photos.map(photo => photo.id))
    .toEqual([thirdId, firstId, secondId]);
});
