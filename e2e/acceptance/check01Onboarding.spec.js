import { expect } from '@playwright/test';
import { signInMember } from '../../server/test/support/factories.js';
import { insertTestCities } from '../../server/test/support/insertTestCities.js';
import { completeOnboarding } from '../support/completeOnboarding.js';
import { test } from '../support/fixtures.js';
import { getButton, pressButton } from '../support/pageActions.js';

test('check 1: onboarding saves the profile, leaves two photos pending and opens Selfie', async ({
  server,
  openApp,
  t,
}) => {
  await insertTestCities(server);
  const member = await signInMember(server);
  const page = await openApp(member);

  await completeOnboarding(page, t, "N'Déye");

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
  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(getButton(page, /^Photo \d, Pending$/)).toHaveCount(2);
});
