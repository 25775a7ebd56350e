import { defineSceneTests } from './screens/defineSceneTests.js';
import { test } from './support/fixtures.js';

const HIDE_STAND_IN_MENU = '[data-testid="stand-in-menu"] { display: none; }';

async function waitForPhotos(page) {
  await page.waitForFunction(() => {
    // A lazy image outside the viewport would never load.
    for (const image of document.images) {
      image.loading = 'eager';
    }
    return [...document.querySelectorAll('[data-testid$="-photo"]')]
      .filter(photo => navigator.onLine && photo.checkVisibility())
      .every(photo => photo.querySelector('img')?.complete);
  });
}

defineSceneTests(async (page, screenName) => {
  const { appLocale, phoneSize } = test.info().project.use;
  await waitForPhotos(page);
  await page.screenshot({
    path: `build/screenshots/${appLocale}-${phoneSize}/${screenName}.png`,
    style: HIDE_STAND_IN_MENU,
  });
});
