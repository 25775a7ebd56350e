import { expect } from '@playwright/test';
import { createMan, createWoman } from '../server/test/support/factories.js';
import { runSimulation, test } from './support/fixtures.js';

test('a purchase unlocks Practice level, which changes Discover until the lapse', async ({
  server,
  openApp,
}) => {
  await createWoman(server, { profile: { firstName: 'Salma', practiceLevel: 4 } });
  await createWoman(server, { profile: { firstName: 'Khady', practiceLevel: 5 } });
  const page = await openApp(await createMan(server, { profile: { practiceLevel: 4 } }));
  const getButton = name => page.getByRole('button', { name });
  await expect(getButton(/^Salma, /)).toBeVisible();
  await getButton(/^Filters$/).click();

  await getButton('Practice level, requires Premium').click();
  await expect(page.getByRole('heading', { name: 'Wiama Premium' })).toBeVisible();

  await getButton('Buy for €53.94').click();
  await getButton('Practice level, Any').click();
  await page.getByRole('checkbox', { name: 'Very practising' }).click();
  await getButton('Done').click();
  await getButton('Show profiles').click();
  await expect(getButton(/^Khady, /)).toBeVisible();
  await expect(page.getByText(/Salma/)).toHaveCount(0);
  await expect(getButton('Filters, 1 active')).toBeVisible();

  await runSimulation(page, 'Lapse Premium');
  await expect(getButton(/^Salma, /)).toBeVisible();
  await expect(page.getByText('25 left today')).toBeVisible();
});
