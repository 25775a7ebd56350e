import { expect } from '@playwright/test';
import { createMan, createWoman } from '../server/test/support/factories.js';
import { dragCard } from './support/dragCard.js';
import { test } from './support/fixtures.js';

test('a mutual like shows the match and its notification to both, and opens a chat', async ({
  server,
  openApp,
}) => {
  const [woman, man] = await Promise.all([createWoman(server), createMan(server)]);
  const pages = await Promise.all([openApp(woman), openApp(man)]);
  const [womanPage, manPage] = pages;
  const firstSwipe = womanPage.waitForResponse('**/swipes');
  await womanPage.getByRole('button', { name: 'Like', exact: true }).click();
  await firstSwipe;

  await dragCard(manPage.getByRole('button', { name: /^Salma, / }), 170);
  await manPage.mouse.up();

  await Promise.all(
    pages.map(page => expect(page.getByTestId('notification-banner')).toContainText('New match')),
  );
  await expect(womanPage.getByText('You and Yusuf liked each other.')).toBeVisible();
  await expect(manPage.getByText('You and Salma liked each other.')).toBeVisible();
  for (const page of pages) {
    await page.getByRole('button', { name: 'Send message' }).click();
    await expect(page.getByRole('textbox')).toBeEditable();
  }
});
