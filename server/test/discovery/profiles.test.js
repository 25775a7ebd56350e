import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DIETS, MARRIAGE_TIMELINES, PRAYERS, PRIORITIES } from '@wiama/common/enums.js';
import { insertRow } from '../../../dev/seed/insertRow.js';
import { createBlock } from '../support/discoveryRequests.js';
import {
  createMan,
  createMatch,
  createSwipe,
  createWoman,
  PREMIUM_USER,
} from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
server.clock.setTime('2027-03-10T12:00:00Z');
after(() => server.close());

function requestProfile(viewer, member) {
  return viewer.http.get(`/profiles/${member.userId}`);
}

async function fetchWomanProfile({ viewerAttributes, womanAttributes } = {}) {
  const viewer = await createMan(server, viewerAttributes);
  return (await requestProfile(viewer, await createWoman(server, womanAttributes))).data;
}

describe('compatibility score', () => {
  it('is 100 for identical answers and no filter', async () => {
    assert.equal((await fetchWomanProfile()).score, 100);
  });

  it('is the rounded sum of the parts in the breakdown', async () => {
    const profile = await fetchWomanProfile({
      viewerAttributes: { profile: { priorities: ['faith', 'family', 'travel'] } },
      womanAttributes: {
        profile: {
          practiceLevel: 3,
          priorities: ['faith', 'family', 'career'],
          marriageTimeline: '1_to_2y',
          diet: 'mostly_halal',
        },
      },
    });

    assert.equal(profile.score, 68);
    assert.deepEqual(profile.scoreBreakdown, [
      { part: 'practice', points: 26.25, maxPoints: 35 },
      { part: 'priorities', points: 10, maxPoints: 20 },
      { part: 'timeline', points: 7, maxPoints: 15 },
      { part: 'prayer', points: 10, maxPoints: 10 },
      { part: 'diet', points: 0, maxPoints: 5 },
      { part: 'preferences', points: 15, maxPoints: 15 },
    ]);
  });

  it('is 5 for opposite answers and one filter met out of three', async () => {
    const profile = await fetchWomanProfile({
      viewerAttributes: {
        user: PREMIUM_USER,
        profile: { practiceLevel: 1 },
        preferences: { languages: ['fr'], origins: ['SN'], educations: ['doctorate'] },
      },
      womanAttributes: {
        profile: {
          practiceLevel: 5,
          priorities: ['career'],
          marriageTimeline: 'over_2y',
          prayer: 'sometimes',
          diet: 'no_restriction',
        },
      },
    });

    assert.equal(profile.score, 5);
  });

  it('rounds 82.5 up', async () => {
    const profile = await fetchWomanProfile({ womanAttributes: { profile: { practiceLevel: 2 } } });

    assert.equal(profile.score, 83);
  });

  it('has one bit for each of PRIORITIES', async () => {
    const { bitCount } = await server.database.queryRow(
      'SELECT count_bits(build_priority_mask($1)) AS bit_count',
      [PRIORITIES],
    );

    assert.equal(bitCount, PRIORITIES.length);
  });

  const sharedAnswers = [
    ...MARRIAGE_TIMELINES.map(marriageTimeline => ({ marriageTimeline })),
    ...PRAYERS.map(prayer => ({ prayer })),
    ...DIETS.map(diet => ({ diet })),
  ];
  for (const answer of sharedAnswers) {
    it(`gives full points for the shared answer ${Object.values(answer)}`, async () => {
      const attributes = { profile: answer };

      const profile = await fetchWomanProfile({
        viewerAttributes: attributes,
        womanAttributes: attributes,
      });

      assert.equal(profile.score, 100);
    });
  }
});

describe('GET /profiles/:userId', () => {
  it('returns an age, and neither a birth date nor coordinates', async () => {
    const profile = await fetchWomanProfile();

    assert.equal(profile.age, 29);
    assert.doesNotMatch(JSON.stringify(profile), /1997-06-15|45\.75|4\.85|distanceMeters/);
  });

  for (const [lat, exactDistanceKm, expectedDistanceKm] of [
    [45.75, 0, 5],
    [45.79, 4.4, 5],
    [45.8, 5.6, 10],
  ]) {
    it(`rounds ${exactDistanceKm} km up to ${expectedDistanceKm} km`, async () => {
      const profile = await fetchWomanProfile({ womanAttributes: { profile: { lat } } });

      assert.equal(profile.distanceKm, expectedDistanceKm);
    });
  }

  it('lists only approved photos, blurred', async () => {
    const woman = await createWoman(server, {
      photos: [{ moderation: 'pending' }, {}, { moderation: 'rejected' }],
    });

    const response = await requestProfile(await createMan(server), woman);

    const id = woman.photoIds[1];
    assert.deepEqual(response.data.photos, [{ id, url: `/photos/${id}`, isClear: false }]);
  });

  it('shows a paused match, with clear photos', async () => {
    const viewer = await createMan(server);
    const woman = await createWoman(server, { user: { isPaused: true } });
    const matchId = await createMatch(server, viewer, woman);

    const { data: profile } = await requestProfile(viewer, woman);

    assert.deepEqual([profile.matchId, profile.photos[0].isClear], [matchId, true]);
  });

  it("returns the viewer's own swipe", async () => {
    const viewer = await createMan(server);
    const woman = await createWoman(server);
    await createSwipe(server, viewer, woman, 'pass');

    const response = await requestProfile(viewer, woman);

    assert.equal(response.data.viewerAction, 'pass');
  });

  it('returns 404 for a member who is not verified', async () => {
    const woman = await createWoman(server, { profile: { verification: 'pending' } });

    const response = await requestProfile(await createMan(server), woman);

    assert.equal(response.status, 404);
  });

  it('returns 404 for a member who blocked the viewer', async () => {
    const viewer = await createMan(server);
    const woman = await createWoman(server);
    await createBlock(server, woman, viewer);

    const response = await requestProfile(viewer, woman);

    assert.equal(response.status, 404);
  });

  it('returns 404 to a viewer without a selfie', async () => {
    const viewer = await createMan(server, { profile: { verification: 'none' } });

    const response = await requestProfile(viewer, await createWoman(server));

    assert.equal(response.status, 404);
  });

  it('returns 400 for a malformed id', async () => {
    const response = await requestProfile(await createMan(server), { userId: 'salma' });

    assert.equal(response.status, 400);
  });
});

describe('GET /profiles/:userId for the owner', () => {
  it('has blurred photos, and no score or distance', async () => {
    const woman = await createWoman(server);

    const { photos, score, distanceKm } = (await requestProfile(woman, woman)).data;

    assert.deepEqual([photos[0].isClear, score, distanceKm], [false, null, null]);
  });

  it('keeps the approved text while an edit is pending', async () => {
    const woman = await createWoman(server, { profile: { bio: 'Approved' } });
    await insertRow(server.database, 'profile_revisions', {
      userId: woman.userId,
      firstName: 'Salma',
      birthDate: '1997-06-15',
      gender: 'female',
      profession: 'Architecte',
      bio: 'Pending',
      createdAt: server.clock.now(),
    });

    const response = await requestProfile(woman, woman);

    assert.equal(response.data.bio, 'Approved');
  });
});
