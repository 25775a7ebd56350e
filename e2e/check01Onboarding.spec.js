import { expect } from '@playwright/test';
import { signInMember } from '../server/test/support/factories.js';
import { insertTestCities } from '../server/test/support/insertTestCities.js';
import { createTranslator } from './screens/support/translations.js';
import { completeOnboarding } from './support/completeOnboarding.js';
import { test } from './support/fixtures.js';

test('check 1: onboarding saves the profile, leaves two photos pending and opens Selfie', async ({
  server,
  openApp,
}) => {
  await insertTestCities(server);
  const member = await signInMember(server);
  const page = await openApp(member);

  await completeOnboarding(page, createTranslator('en'), "N'Déye");

  await expect(page.getByRole('heading', { name: 'Verify it’s you' })).toBeVisible();
  expect((await member.http.get('/me')).data).toMatchObject({
    user: { status: 'active' },
    profile: {
      firstName: "N'Déye",
      birthDate: '1998-03-01',
      gender: 'female',
      seekingGender: 'male',
      practiceLevel: 4,
      priorities: ['faith', 'family'],
      profession: 'Pharmacienne',
      languages: ['fr'],
      city: 'Lyon',
    },
    photos: [{ moderation: 'pending' }, { moderation: 'pending' }],
  });
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: /^Photo \d, Pending$/ })).toHaveCount(2);
});
