import { expect } from '@playwright/test';
import { createWoman, readPhotoFixture } from '../server/test/support/factories.js';
import { createTranslator } from './screens/support/translations.js';
import { addPhotos } from './support/addPhotos.js';
import { test } from './support/fixtures.js';
import { openEditPhotos } from './support/myProfile.js';

const t = createTranslator('en');

test('a damaged file does not hold back the photos picked after it', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createWoman(server));
  await openEditPhotos(page, t);

  await addPhotos(
    page,
    t,
    await Promise.all(['truncated.jpg', 'heic-named-as.jpg'].map(readPhotoFixture)),
  );

  await expect(page.getByRole('button', { name: 'Photo 2, Pending' })).toBeVisible();
  await expect(page.getByText('This photo is damaged. Choose another one.')).toBeVisible();
});

test('dragging the third photo onto the first saves the new order', async ({ server, openApp }) => {
  const member = await createWoman(server, { photos: [{}, {}, {}] });
  const [firstId, secondId, thirdId] = member.photoIds;
  const page = await openApp(member);
  await openEditPhotos(page, t);
  const tiles = page.getByTestId('clear-photo').filter({ visible: true });
  await tiles.nth(2).hover();
  const { x, y, width, height } = await tiles.first().boundingBox();

  await page.mouse.down();
  // The tile grows once it has been held for long enough.
  await expect
    .poll(async () => (await tiles.nth(2).boundingBox()).width)
    .toBeGreaterThan(width + 5);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await expect.poll(async () => (await tiles.first().boundingBox()).x).toBeGreaterThan(x + width);
  await page.mouse.up();

  await expect
    .poll(async () => (await member.http.get('/me')).data.photos.map(photo => photo.id))
    .toEqual([thirdId, firstId, secondId]);
});
