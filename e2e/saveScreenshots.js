import { expect } from '@playwright/test';
import { PALETTES } from '../src/theme/palettes.js';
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

/** Changes the system's colour scheme, and waits until the app has drawn `paletteName`. */
async function selectPalette(page, paletteName) {
  const channels = PALETTES[paletteName].background.match(/\w\w/g).map(hex => parseInt(hex, 16));
  await page.emulateMedia({ colorScheme: paletteName });
  await expect(page.getByTestId('root-view')).toHaveCSS(
    'background-color',
    `rgb(${channels.join(', ')})`,
  );
}

// One run of a scene captures both palettes.
defineSceneTests(async (page, screenName) => {
  const { appLocale, phoneSize } = test.info().project.use;
  await waitForPhotos(page);
  for (const paletteName of Object.keys(PALETTES)) {
    await selectPalette(page, paletteName);
    await page.screenshot({
      path: `build/screenshots/${appLocale}-${phoneSize}-${paletteName}/${screenName}.png`,
      style: HIDE_STAND_IN_MENU,
    });
  }
});
