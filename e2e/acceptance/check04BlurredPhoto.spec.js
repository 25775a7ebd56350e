import { expect } from '@playwright/test';
import { createMan, createWoman, FIXTURE_RENDITIONS } from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { getButton, pressButton, waitForText } from '../support/pageActions.js';

test("check 4: an unmatched card's photo URL returns only the blurred rendition", async ({
  server,
  openApp,
}) => {
  const man = await createMan(server);
  const page = await openApp(man);
  await waitForText(page, 'No more profiles');
  const woman = await createWoman(server);
  const photoPath = `/photos/${woman.photoIds[0]}`;
  const photoRequest = page.waitForRequest(request => request.url().includes(photoPath));

  await pressButton(page, 'Check again');

  await expect(getButton(page, /^Salma, /)).toBeVisible();
  const photoResponse = await page.request.fetch(await photoRequest);
  expect(await photoResponse.body()).toEqual(FIXTURE_RENDITIONS.blurred);
  for (const path of [photoPath, `${photoPath}?rendition=clear`]) {
    const forcedResponse = await man.http.get(path, { responseType: 'arraybuffer' });
    expect(forcedResponse.data).toEqual(FIXTURE_RENDITIONS.blurred);
  }
});
