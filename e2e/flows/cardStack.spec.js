import { expect } from '@playwright/test';
import { createMembers, listUserIds } from '../../server/test/support/discoveryRequests.js';
import { createMan, createWoman, PREMIUM_USER } from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { dragRight, getButton } from '../support/pageActions.js';

test('a short drag neither swipes nor opens the card', async ({ server, openApp }) => {
  await createWoman(server);
  const page = await openApp(await createMan(server));
  const card = getButton(page, /^Salma, /);
  const initialBox = await card.boundingBox();

  await dragRight(card, 20);
  await page.mouse.up();

  await expect.poll(() => card.boundingBox()).toEqual(initialBox);
  await expect(page.getByText('25 left today')).toBeVisible();
});

test('fast swiping across three pages shows each card once, in order', async ({
  server,
  openApp,
}) => {
  const expectedUserIds = listUserIds(await createMembers(server, createWoman, 42)).sort();
  const page = await openApp(await createMan(server, { user: PREMIUM_USER }));
  const topCard = page.locator('[data-testid^="card-"]:not([aria-hidden="true"])');
  const shownUserIds = [];

  while (shownUserIds.length < expectedUserIds.length) {
    const testId = await topCard.getAttribute('data-testid');
    shownUserIds.push(testId.replace('card-', ''));
    await getButton(page, 'Pass').dispatchEvent('click');
    await page.getByTestId(testId).waitFor({ state: 'detached' });
  }

  expect(shownUserIds).toEqual(expectedUserIds);
});
