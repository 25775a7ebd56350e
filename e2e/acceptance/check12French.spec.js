import { expect } from '@playwright/test';
import { defineSceneTests } from '../screens/defineSceneTests.js';
import {
  findUntranslatedTexts,
  isEnglishText,
  listAppTexts,
} from '../support/findUntranslatedTexts.js';
import { test } from '../support/fixtures.js';
import { findUnlabelledControls, readPageTexts } from '../support/inspectPage.js';

test.use({ appLocale: 'fr', phoneSize: 'small' });

test.describe('check 12: only French, and every control labelled', () => {
  defineSceneTests(async (page, screenName) => {
    const untranslatedTexts = findUntranslatedTexts(await readPageTexts(page));
    const unlabelledControls = await findUnlabelledControls(page);

    expect.soft(untranslatedTexts, `Untranslated text on ${screenName}`).toEqual([]);
    expect.soft(unlabelledControls, `Unlabelled controls on ${screenName}`).toEqual([]);
  });
});

test('check 12: no French translation, language name or notification is in English', () => {
  expect(
    listAppTexts('fr').filter(isEnglishText),
    'Translate these texts, or add a word that is also French to SHARED_WORDS',
  ).toEqual([]);
});

for (const [description, markup, expectedText] of [
  ['a title', '<h1>It’s a match</h1>', 'It’s a match'],
  ['a two-letter word', '<p>1 of 6</p>', '1 of 6'],
  ['text beside an element', '<p>Sent by <b>Salma</b></p>', 'Sent by '],
  ['an accessible name', '<button aria-label="Like"></button>', 'Like'],
  ['a notification', '<p>New match</p>', 'New match'],
  ['a country name', '<p>Algérie, Morocco</p>', 'Algérie, Morocco'],
  ['a language name', '<p>Urdu</p>', 'Urdu'],
  ['a date', '<p>Depuis le 8 January</p>', 'Depuis le 8 January'],
  ['a missing translation', '<p>chat.unknownKey</p>', 'chat.unknownKey'],
]) {
  test(`findUntranslatedTexts detects ${description}`, async ({ page }) => {
    await page.setContent(`<div id="root"><p>Découvrir</p>${markup}</div>`);

    expect(findUntranslatedTexts(await readPageTexts(page))).toEqual([expectedText]);
  });
}
