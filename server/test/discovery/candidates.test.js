import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import {
  createBlock,
  createMembers,
  deleteAllMembers,
  fetchAllProfiles,
  listUserIds,
} from '../support/discoveryRequests.js';
import { createMan, createSwipe, createWoman, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
server.clock.setTime('2027-03-10T12:00:00Z');
after(() => server.close());

async function fetchCandidateIds(viewer) {
  return listUserIds(await fetchAllProfiles(viewer, '/discovery'));
}

describe('GET /discovery', () => {
  beforeEach(() => deleteAllMembers(server));

  const viewerAttributes = { preferences: { ageMin: 25, ageMax: 30, maxDistanceKm: 50 } };
  const excludedCandidates = {
    'is paused': { user: { isPaused: true } },
    'is suspended': { user: { status: 'suspended' } },
    'is deleted': { user: { status: 'deleted' } },
    'has a pending selfie': { profile: { verification: 'pending' } },
    'has an unapproved profile': { profile: { moderation: 'pending' } },
    'has no approved photo': { photos: [{ moderation: 'pending' }, { moderation: 'rejected' }] },
    'seeks another gender': { profile: { seekingGender: 'female' } },
    'reaches ageMin tomorrow': { profile: { birthDate: '2002-03-11' } },
    'exceeds ageMax today': { profile: { birthDate: '1996-03-10' } },
    "excludes the viewer's age": { preferences: { ageMax: 28 } },
    'lives 51 km away': { profile: { lat: 46.21 } },
  };
  for (const [condition, attributes] of Object.entries(excludedCandidates)) {
    it(`omits a member who ${condition}`, async () => {
      const viewer = await createMan(server, viewerAttributes);
      await createWoman(server, attributes);

      assert.deepEqual(await fetchCandidateIds(viewer), []);
    });
  }

  const includedCandidates = {
    'reaches ageMin today': { profile: { birthDate: '2002-03-10' } },
    'exceeds ageMax tomorrow': { profile: { birthDate: '1996-03-11' } },
    'lives 49 km away': { profile: { lat: 46.19 } },
  };
  for (const [condition, attributes] of Object.entries(includedCandidates)) {
    it(`lists a member who ${condition}`, async () => {
      const viewer = await createMan(server, viewerAttributes);
      const candidate = await createWoman(server, attributes);

      assert.deepEqual(await fetchCandidateIds(viewer), [candidate.userId]);
    });
  }

  it('omits a member who blocked the viewer', async () => {
    const viewer = await createMan(server);
    await createBlock(server, await createWoman(server), viewer);

    assert.deepEqual(await fetchCandidateIds(viewer), []);
  });

  it('sorts by score, then by distance', async () => {
    const viewer = await createMan(server);
    const lowerScoreCandidate = await createWoman(server, { profile: { diet: 'mostly_halal' } });
    const fartherCandidate = await createWoman(server, { profile: { lat: 45.79 } });
    const nearerCandidate = await createWoman(server, { profile: { lat: 45.77 } });

    assert.deepEqual(
      await fetchCandidateIds(viewer),
      listUserIds([nearerCandidate, fartherCandidate, lowerScoreCandidate]),
    );
  });

  it('serves a viewer whose selfie is pending', async () => {
    const viewer = await createMan(server, { profile: { verification: 'pending' } });
    const candidate = await createWoman(server);

    assert.deepEqual(await fetchCandidateIds(viewer), [candidate.userId]);
  });

  for (const verification of ['none', 'rejected']) {
    it(`returns verification_required when verification is ${verification}`, async () => {
      const viewer = await createMan(server, { profile: { verification } });

      const response = await viewer.http.get('/discovery');

      assert.deepEqual([response.status, response.data.error.code], [403, 'verification_required']);
    });
  }

  it('returns onboarding_required during onboarding', async () => {
    const viewer = await signInMember(server);

    const response = await viewer.http.get('/discovery');

    assert.deepEqual([response.status, response.data.error.code], [403, 'onboarding_required']);
  });
});

describe('GET /discovery paging', () => {
  let candidateIds;
  before(async () => {
    await deleteAllMembers(server);
    candidateIds = listUserIds(await createMembers(server, createWoman, 25)).sort();
  });

  async function fetchFirstPage() {
    const viewer = await createMan(server);
    const { profiles, nextCursor } = (await viewer.http.get('/discovery')).data;
    return { viewer, profiles, cursor: nextCursor };
  }

  it('returns 20 profiles, with ties in user id order', async () => {
    const { profiles } = await fetchFirstPage();

    assert.deepEqual(listUserIds(profiles), candidateIds.slice(0, 20));
  });

  it('neither repeats nor skips a profile when some swipes commit between pages', async () => {
    const { viewer, profiles, cursor } = await fetchFirstPage();
    await Promise.all(profiles.slice(17).map(profile => createSwipe(server, viewer, profile)));

    const response = await viewer.http.get('/discovery', { params: { cursor } });

    assert.deepEqual(listUserIds(response.data.profiles), candidateIds.slice(20));
  });

  it('issues a cursor in which the sort key cannot be read', async () => {
    const { cursor } = await fetchFirstPage();

    const decodedText = cursor
      .split('.')
      .map(part => Buffer.from(part, 'base64url'))
      .join();

    assert.doesNotMatch(decodedText, new RegExp(`distance|${candidateIds[19]}`));
  });

  it("returns 400 for another member's cursor", async () => {
    const { cursor } = await fetchFirstPage();
    const otherViewer = await createMan(server);

    const response = await otherViewer.http.get('/discovery', { params: { cursor } });

    assert.deepEqual([response.status, response.data.error.fields], [400, { cursor: 'invalid' }]);
  });

  for (const query of ['cursor=', 'cursor=a.b.c.d.e', 'cursor=a&cursor=b']) {
    it(`returns 400 for ?${query}`, async () => {
      const viewer = await createMan(server);

      const response = await viewer.http.get(`/discovery?${query}`);

      assert.equal(response.status, 400);
    });
  }
});
