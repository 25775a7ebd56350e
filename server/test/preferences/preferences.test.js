import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DEFAULT_PREFERENCES } from '@wiama/common/schemas/preferences.js';
import { getAccount } from '../support/clients.js';
import { createMan, createWoman, PREMIUM_USER, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const ADVANCED_PREFERENCES = {
  practiceLevels: [4, 5],
  familyStatuses: ['never_married'],
  origins: ['MA', 'SN'],
  languages: ['kab'],
  educations: ['master'],
  useSoftFilters: true,
};

const server = await startTestServer();
after(() => server.close());

function patchPreferences(member, changes) {
  return member.http.patch('/me/preferences', changes);
}

async function getPreferences(member) {
  return (await getAccount(member)).preferences;
}

describe('PATCH /me/preferences', () => {
  it('stores the age range and distance of a member in onboarding', async () => {
    const member = await signInMember(server);

    await patchPreferences(member, { ageMin: 24, ageMax: 34, maxDistanceKm: 120 });

    const { ageMin, ageMax, maxDistanceKm } = await getPreferences(member);
    assert.deepEqual([ageMin, ageMax, maxDistanceKm], [24, 34, 120]);
  });

  it("stores a Premium member's advanced filters and keeps the omitted fields", async () => {
    const member = await createMan(server, { user: PREMIUM_USER, preferences: { ageMin: 30 } });

    const response = await patchPreferences(member, ADVANCED_PREFERENCES);

    assert.deepEqual(response.data.preferences, {
      ageMin: 30,
      ageMax: 99,
      maxDistanceKm: 50,
      exclusionFilters: [],
      ...ADVANCED_PREFERENCES,
    });
  });

  it('clears a filter with an empty array', async () => {
    const member = await createMan(server, {
      user: PREMIUM_USER,
      preferences: { origins: ['MA'] },
    });

    const response = await patchPreferences(member, { origins: [] });

    assert.deepEqual(response.data.preferences.origins, []);
  });

  it('removes the member from the Discover page of those outside the new age range', async () => {
    const jakarta = { profile: { lat: -6.2, lng: 106.8 } };
    const [woman, man] = [await createWoman(server, jakarta), await createMan(server, jakarta)];

    await patchPreferences(woman, { ageMin: 80 });

    assert.deepEqual((await man.http.get('/discovery')).data.profiles, []);
  });

  it('returns 400 when ageMin exceeds the stored ageMax', async () => {
    const member = await createMan(server, { preferences: { ageMax: 30 } });

    const response = await patchPreferences(member, { ageMin: 31 });

    assert.equal(response.status, 400);
    assert.equal(response.data.error.fields.ageMin, 'out_of_range');
  });

  const invalidCases = [
    [{ ageMin: 17 }, { ageMin: 'out_of_range' }],
    [{ ageMax: 100 }, { ageMax: 'out_of_range' }],
    [{ ageMin: 24.5 }, { ageMin: 'invalid' }],
    [{ maxDistanceKm: 4 }, { maxDistanceKm: 'out_of_range' }],
    [{ maxDistanceKm: 501 }, { maxDistanceKm: 'out_of_range' }],
    [{ practiceLevels: [6] }, { 'practiceLevels[0]': 'out_of_range' }],
    [{ origins: ['Maroc'] }, { 'origins[0]': 'invalid' }],
    [{ exclusionFilters: ['pets'] }, { 'exclusionFilters[0]': 'invalid' }],
    [
      { exclusionFilters: ['children', 'location', 'work', 'smoking'] },
      { exclusionFilters: 'too_many' },
    ],
    [{ languages: null }, { languages: 'required' }],
  ];

  for (const [changes, expectedFields] of invalidCases) {
    it(`names the invalid field of ${JSON.stringify(changes)}`, async () => {
      const member = await signInMember(server);

      const response = await patchPreferences(member, changes);

      assert.deepEqual(response.data.error.fields, expectedFields);
    });
  }
});

describe('PATCH /me/preferences by a free member', () => {
  for (const [fieldName, value] of Object.entries(ADVANCED_PREFERENCES)) {
    it(`returns 403 for ${fieldName} and stores nothing`, async () => {
      const member = await createMan(server);

      const response = await patchPreferences(member, { ageMin: 30, [fieldName]: value });

      assert.deepEqual([response.status, response.data.error.code], [403, 'premium_required']);
      assert.deepEqual(await getPreferences(member), DEFAULT_PREFERENCES);
    });
  }

  it('accepts empty advanced filters', async () => {
    const member = await createMan(server);

    const response = await patchPreferences(member, { ...DEFAULT_PREFERENCES, ageMin: 30 });

    assert.equal(response.data.preferences.ageMin, 30);
  });
});
