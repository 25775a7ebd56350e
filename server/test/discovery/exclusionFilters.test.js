import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { PRACTICE_LEVELS, SMOKING_FREQUENCIES } from '@wiama/common/enums.js';
import { compareMarriagePlans, EXCLUSION_FILTERS } from '@wiama/common/marriagePlans.js';
import fc from 'fast-check';
import { getAccount } from '../support/clients.js';
import { createReadyExport, downloadExportEntries } from '../support/dataExports.js';
import { deleteAllMembers, fetchAllProfiles, listUserIds } from '../support/discoveryRequests.js';
import { createMan, createSwipe, createWoman, PREMIUM_USER } from '../support/factories.js';
import { marriagePlansArbitrary } from '../support/marriagePlansArbitrary.js';
import { startTestServer } from '../support/startTestServer.js';

const CANDIDATE_COUNT = 30;

const server = await startTestServer();
beforeEach(() => deleteAllMembers(server));
after(() => server.close());

const profileArbitrary = fc.record({
  marriagePlans: marriagePlansArbitrary,
  smoking: fc.constantFrom(null, ...SMOKING_FREQUENCIES),
  practiceLevel: fc.constantFrom(...PRACTICE_LEVELS),
});

/** Returns the plans that the app marks "to discuss" on `profile`, and 'smoking' for a smoker. */
function listConflicts(viewerPlans, profile) {
  const { questionsToDiscuss } = compareMarriagePlans(viewerPlans, profile.marriagePlans);
  const isSmoker = profile.smoking !== null && profile.smoking !== 'never';
  return isSmoker ? [...questionsToDiscuss, 'smoking'] : questionsToDiscuss;
}

/** Creates a Premium man whose deal-breaker excludes the woman. */
async function createExcludedPair() {
  const man = await createMan(server, {
    user: PREMIUM_USER,
    profile: { marriagePlans: { children: 'yes' } },
    preferences: { exclusionFilters: ['children'] },
  });
  const woman = await createWoman(server, { profile: { marriagePlans: { children: 'no' } } });
  return { man, woman };
}

async function fetchUserIds(viewer, path = '/discovery') {
  return listUserIds(await fetchAllProfiles(viewer, path));
}

describe('exclusionFilters', () => {
  it('remove exactly the conflicts that the app shows, and change no score or order', async () => {
    const profiles = fc.sample(profileArbitrary, { seed: 16, numRuns: CANDIDATE_COUNT });
    await Promise.all(profiles.map(profile => createWoman(server, { profile })));
    const exercisedFilters = new Set();

    async function assertExclusions(viewerProfile, exclusionFilters) {
      const viewer = await createMan(server, { profile: viewerProfile });
      const listViolations = profile =>
        listConflicts(viewerProfile.marriagePlans, profile).filter(conflict =>
          exclusionFilters.includes(conflict),
        );
      const allProfiles = await fetchAllProfiles(viewer, '/discovery');
      const expectedProfiles = allProfiles.filter(profile => listViolations(profile).length === 0);
      allProfiles.flatMap(listViolations).forEach(name => exercisedFilters.add(name));

      const countResponse = await viewer.http.post('/discovery/count', { exclusionFilters });
      await viewer.http.patch('/me/preferences', { exclusionFilters });

      assert.equal(allProfiles.length, CANDIDATE_COUNT);
      assert.equal(countResponse.data.candidateCount, expectedProfiles.length);
      assert.deepEqual(await fetchAllProfiles(viewer, '/discovery'), expectedProfiles);
    }

    const filtersArbitrary = fc.subarray(EXCLUSION_FILTERS, { minLength: 1, maxLength: 3 });
    await fc.assert(fc.asyncProperty(profileArbitrary, filtersArbitrary, assertExclusions), {
      seed: 16,
      numRuns: 40,
    });
    assert.deepEqual(exercisedFilters, new Set(EXCLUSION_FILTERS));
  });

  for (const marriagePlans of [{ children: 'no' }, { children: 'either' }, {}]) {
    it(`follow the viewer's change of plans to ${JSON.stringify(marriagePlans)}`, async () => {
      const { man, woman } = await createExcludedPair();

      await man.http.patch('/me/profile', { marriagePlans });

      assert.deepEqual(await fetchUserIds(man), [woman.userId]);
    });
  }

  it('are saved with the plans by PATCH /me/profile', async () => {
    const man = await createMan(server);
    await createWoman(server, { profile: { marriagePlans: { children: 'no' } } });
    const changes = { marriagePlans: { children: 'yes' }, exclusionFilters: ['children'] };

    await man.http.patch('/me/profile', changes);

    assert.deepEqual(await fetchUserIds(man), []);
  });

  it('prevent the save of the plans when one is unknown', async () => {
    const man = await createMan(server);
    const changes = { marriagePlans: { children: 'yes' }, exclusionFilters: ['pets'] };

    const response = await man.http.patch('/me/profile', changes);

    assert.deepEqual(response.data.error?.fields, { 'exclusionFilters[0]': 'invalid' });
    assert.deepEqual((await getAccount(man)).profile.marriagePlans, {});
  });

  it("follow the candidate's change of answer", async () => {
    const { man, woman } = await createExcludedPair();

    await woman.http.patch('/me/profile', { marriagePlans: { children: 'either' } });

    assert.deepEqual(await fetchUserIds(man), [woman.userId]);
  });

  it('still exclude with useSoftFilters', async () => {
    const { man } = await createExcludedPair();

    await man.http.patch('/me/preferences', { useSoftFilters: true });

    assert.deepEqual(await fetchUserIds(man), []);
  });

  it('do not apply to Liked you', async () => {
    const { man, woman } = await createExcludedPair();

    await createSwipe(server, woman, man);

    assert.deepEqual(await fetchUserIds(man, '/likes'), [woman.userId]);
  });

  it("change nothing in the excluded member's Discover", async () => {
    const { man, woman } = await createExcludedPair();
    const profilesBefore = await fetchAllProfiles(woman, '/discovery');

    await man.http.patch('/me/preferences', { exclusionFilters: [] });

    assert.deepEqual(listUserIds(profilesBefore), [man.userId]);
    assert.deepEqual(await fetchAllProfiles(woman, '/discovery'), profilesBefore);
  });

  it('are in the export', async () => {
    const { man } = await createExcludedPair();
    await createReadyExport(server, man);

    const entries = await downloadExportEntries(man);

    assert.deepEqual(entries['preferences.json'].exclusionFilters, ['children']);
  });
});
