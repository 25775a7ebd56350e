import { expect } from '@playwright/test';
import { createMan, createWoman } from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { getButton, pressButton, runSimulation } from '../support/pageActions.js';

test('check 7: a purchase unlocks Practice level, which changes Discover until the lapse', async ({
  server,
  openApp,
}) => {
  await createWoman(server, { profile: { firstName: 'Salma', practiceLevel: 4 } });
  await createWoman(server, { profile: { firstName: 'Khady', practiceLevel: 5 } });
  const page = await openApp(await createMan(server, { profile: { practiceLevel: 4 } }));
  await expect(getButton(page, /^Salma, /)).toBeVisible();
  await pressButton(page, 'Filters');

  await pressButton(page, 'Practice level, requires Premium');
  await expect(page.getByRole('heading', { name: 'Wiama Premium' })).toBeVisible();

  await pressButton(page, 'Buy for €53.94');
  await pressButton(page, 'Practice level, Any');
  await page.getByRole('checkbox', { name: 'Very practising' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Show profiles');
  await expect(getButton(page, /^Khady, /)).toBeVisible();
  await expect(page.getByText(/Salma/)).toHaveCount(0);
  await expect(getButton(page, 'Filters, 1 active')).toBeVisible();

  await runSimulation(page, 'Lapse Premium');
  await expect(getButton(page, /^Salma, /)).toBeVisible();
  await expect(page.getByText('25 left today')).toBeVisible();
});
