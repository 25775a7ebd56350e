import fs from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { PHONES, test } from '../../support/fixtures.js';
import { findUnlabelledControls, readPageTexts } from './inspectPage.js';
import { createTranslator, findUntranslatedTexts } from './translations.js';

const OUTPUT_DIRECTORY = 'build/screenshots';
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

/**
 * Defines scenes: `{[title]: async ({server, openApp, locale, t, captureScreen}) => {}}`. It reaches
 * screens in the project's language and on its phone, and calls `captureScreen(page, name)` on each.
 * That checks the screen's language and labels, and saves a screenshot if the project asks for one.
 */
export function defineScenes(scenes) {
  for (const [title, runScene] of Object.entries(scenes)) {
    test(title, async ({ server, openApp }, testInfo) => {
      const { locale, phoneName, savesScreenshots } = testInfo.project.metadata;

      async function captureScreen(page, name) {
        if (savesScreenshots) {
          await waitForPhotos(page);
          const directory = path.join(OUTPUT_DIRECTORY, `${locale}-${phoneName}`);
          await fs.mkdir(directory, { recursive: true });
          await page.screenshot({
            path: path.join(directory, `${name}.png`),
            style: HIDE_STAND_IN_MENU,
          });
        }
        const untranslatedTexts = findUntranslatedTexts(await readPageTexts(page), locale);
        expect.soft(untranslatedTexts, `Untranslated text on ${name}`).toEqual([]);
        expect
          .soft(await findUnlabelledControls(page), `Unlabelled controls on ${name}`)
          .toEqual([]);
      }

      await runScene({
        server,
        openApp: member => openApp(member, { locale, phone: PHONES[phoneName] }),
        locale,
        t: createTranslator(locale),
        captureScreen,
      });
    });
  }
}
