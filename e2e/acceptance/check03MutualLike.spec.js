import { expect } from '@playwright/test';
import { createMan, createWoman } from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { dragRight, getButton, pressButton } from '../support/pageActions.js';

test('check 3: a mutual like gives both a Match screen, a notification and a chat', async ({
  server,
  openApp,
}) => {
  const [woman, man] = await Promise.all([createWoman(server), createMan(server)]);
  const pages = await Promise.all([openApp(woman), openApp(man)]);
  const [womanPage, manPage] = pages;
  const firstSwipe = womanPage.waitForResponse('**/swipes');
  await pressButton(womanPage, 'Like');
  await firstSwipe;

  await dragRight(getButton(manPage, /^Salma, /), 170);
  await manPage.mouse.up();

  await Promise.all(
    pages.map(page => expect(getButton(page, /^New match, You like/)).toBeVisible()),
  );
  await expect(womanPage.getByText('You and Yusuf liked each other.')).toBeVisible();
  await expect(manPage.getByText('You and Salma liked each other.')).toBeVisible();
  for (const page of pages) {
    await pressButton(page, 'Send message');
    await expect(page.getByRole('textbox')).toBeEditable();
  }
});
