import { expect } from '@playwright/test';
import { createMan, createWoman } from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { getButton, pressButton, runSimulation } from '../support/pageActions.js';

/** Opens Filters for a free member. Salma is his first card, and only Khady is very practising. */
async function openFilters(server, openApp) {
  await createWoman(server, { profile: { firstName: 'Salma', practiceLevel: 4 } });
  await createWoman(server, { profile: { firstName: 'Khady', practiceLevel: 5 } });
  const page = await openApp(await createMan(server, { profile: { practiceLevel: 4 } }));
  await getButton(page, /^Salma, /).waitFor();
  await pressButton(page, 'Filters');
  return page;
}

async function buyPremium(page) {
  await pressButton(page, 'Practice level, requires Premium');
  await pressButton(page, 'Buy for €53.94');
}

async function applyPracticeFilter(page) {
  await pressButton(page, 'Practice level, Any');
  await page.getByRole('checkbox', { name: 'Very practising' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Show 1 profile');
}

test('check 7: Practice level opens the Paywall for a free member', async ({ server, openApp }) => {
  const page = await openFilters(server, openApp);

  await pressButton(page, 'Practice level, requires Premium');

  await expect(page.getByRole('heading', { name: 'Wiama Premium' })).toBeVisible();
});

test('check 7: after a purchase, Practice level changes Discover', async ({ server, openApp }) => {
  const page = await openFilters(server, openApp);
  await buyPremium(page);

  await applyPracticeFilter(page);

  await expect(getButton(page, /^Khady, /)).toBeVisible();
  await expect(page.getByText(/Salma/)).toHaveCount(0);
  await expect(getButton(page, 'Filters, 1 active')).toBeVisible();
});

test("check 7: a lapse restores a free member's Discover", async ({ server, openApp }) => {
  const page = await openFilters(server, openApp);
  await buyPremium(page);
  await applyPracticeFilter(page);
  await getButton(page, /^Khady, /).waitFor();

  await runSimulation(page, 'Lapse Premium');

  await expect(getButton(page, /^Salma, /)).toBeVisible();
  await expect(page.getByText('25 left today')).toBeVisible();
});
