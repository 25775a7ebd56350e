import { expect } from '@playwright/test';
import { createMan } from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { dragRight, pressButton } from '../support/pageActions.js';

test('dragging the minimum age past the maximum moves both', async ({ server, openApp }) => {
  const member = await createMan(server, { preferences: { ageMin: 24, ageMax: 34 } });
  const page = await openApp(member);
  await pressButton(page, 'Filters');

  await dragRight(page.getByRole('slider', { name: 'Minimum age' }), 180);
  await page.mouse.up();
  await pressButton(page, 'Apply (no profiles for now)');

  await expect
    .poll(async () => (await member.http.get('/me')).data.preferences)
    .toMatchObject({ ageMin: 99, ageMax: 99, maxDistanceKm: 50 });
});
