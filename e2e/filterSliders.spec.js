import { expect } from '@playwright/test';
import { createMan } from '../server/test/support/factories.js';
import { dragCard } from './support/dragCard.js';
import { test } from './support/fixtures.js';

test('dragging the minimum age past the maximum moves both', async ({ server, openApp }) => {
  const member = await createMan(server, { preferences: { ageMin: 24, ageMax: 34 } });
  const page = await openApp(member);
  await page.getByRole('button', { name: 'Filters', exact: true }).click();

  await dragCard(page.getByRole('slider', { name: 'Minimum age' }), 180);
  await page.mouse.up();
  await page.getByRole('button', { name: 'Show profiles' }).click();

  await expect
    .poll(async () => (await member.http.get('/me')).data.preferences)
    .toMatchObject({ ageMin: 99, ageMax: 99, maxDistanceKm: 50 });
});
