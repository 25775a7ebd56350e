import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { insertPopulation } from '../../../benchmarks/support/insertPopulation.js';
import { hideIdleMembers } from '../../src/features/discovery/activity.js';
import { getAccount } from '../support/clients.js';
import {
  createBlock,
  createMembers,
  createPair,
  deleteAllMembers,
  fetchAllProfiles,
  listUserIds,
} from '../support/discoveryRequests.js';
import {
  createMan,
  createMatchedPair,
  createSwipe,
  createWoman,
  PREMIUM_USER,
} from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
beforeEach(() => {
  server.clock.setTime(Date.now());
  return deleteAllMembers(server);
});
after(() => server.close());

function postCount(viewer, changes) {
  return viewer.http.post('/discovery/count', changes);
}

async function fetchCount(viewer, changes) {
  return (await postCount(viewer, changes)).data.candidateCount;
}

describe('POST /discovery/count', () => {
  it('counts the members of a wider distance', async () => {
    const { man } = await createPair(server);
    await createWoman(server, { profile: { lat: 46.5 } });

    const counts = [await fetchCount(man), await fetchCount(man, { maxDistanceKm: 100 })];

    assert.deepEqual(counts, [1, 2]);
  });

  it('omits swiped and blocked members', async () => {
    const man = await createMan(server);
    const [swipedWoman, blockingWoman] = await createMembers(server, createWoman, 3);
    await createSwipe(server, man, swipedWoman, 'pass');
    await createBlock(server, blockingWoman, man);

    assert.equal(await fetchCount(man), 1);
  });

  for (const [changes, expectedCount] of [
    [{ ageMin: 90 }, 0],
    [{ ageMax: 20 }, 0],
    [{ practiceLevels: [5] }, 0],
    [{ familyStatuses: ['widowed'] }, 0],
    [{ origins: ['SN'] }, 0],
    [{ languages: ['wo'] }, 0],
    [{ educations: ['doctorate'] }, 0],
    [{ origins: ['SN'], useSoftFilters: true }, 1],
    [{ origins: ['MA'], practiceLevels: [4] }, 1],
  ]) {
    it(`counts ${expectedCount} for ${JSON.stringify(changes)}`, async () => {
      await createWoman(server);
      const man = await createMan(server, { user: PREMIUM_USER });

      assert.equal(await fetchCount(man, changes), expectedCount);
    });
  }

  it('applies the stored value of an omitted field', async () => {
    await createWoman(server);
    const man = await createMan(server, { preferences: { ageMax: 20 } });

    assert.equal(await fetchCount(man, { maxDistanceKm: 100 }), 0);
  });

  it('saves nothing', async () => {
    const man = await createMan(server);

    await postCount(man, { maxDistanceKm: 100 });

    assert.equal((await getAccount(man)).preferences.maxDistanceKm, 50);
  });

  it('stops at 100', async () => {
    await insertPopulation(server, 1500);

    assert.equal(await fetchCount(await createMan(server), { maxDistanceKm: 500 }), 100);
  });

  for (const [description, attributes, changes, expectedCode] of [
    ["a free member's advanced filter", {}, { origins: ['SN'] }, 'premium_required'],
    ['ageMin above ageMax', { preferences: { ageMax: 30 } }, { ageMin: 31 }, 'validation_failed'],
    [
      'a member without a selfie',
      { profile: { verification: 'none' } },
      {},
      'verification_required',
    ],
  ]) {
    it(`returns ${expectedCode} for ${description}`, async () => {
      const response = await postCount(await createMan(server, attributes), changes);

      assert.equal(response.data.error.code, expectedCode);
    });
  }
});

describe('POST /discovery/status', () => {
  async function fetchStatuses(viewer, members) {
    const userIds = listUserIds(members);
    return (await viewer.http.post('/discovery/status', { userIds })).data.candidates;
  }

  for (const [action, hasSuperLikedViewer] of [
    ['superlike', true],
    ['like', false],
  ]) {
    it(`has hasSuperLikedViewer ${hasSuperLikedViewer} after a ${action}`, async () => {
      const { man, woman } = await createPair(server);
      await createSwipe(server, man, woman, action);

      const statuses = await fetchStatuses(woman, [man]);

      assert.deepEqual(statuses, [{ userId: man.userId, hasSuperLikedViewer }]);
    });
  }

  it('omits swiped, blocking and paused members', async () => {
    const woman = await createWoman(server);
    const [swipedMan, blockingMan] = await createMembers(server, createMan, 2);
    const pausedMan = await createMan(server, { user: { isPaused: true } });
    await createSwipe(server, woman, swipedMan);
    await createBlock(server, blockingMan, woman);

    assert.deepEqual(await fetchStatuses(woman, [swipedMan, blockingMan, pausedMan]), []);
  });
});

describe('an idle member', () => {
  async function runIdleJobAfter(days) {
    server.clock.advanceTime({ days });
    await hideIdleMembers(server.context);
  }

  for (const [dayCount, expectedCount] of [
    [59, 1],
    [61, 0],
  ]) {
    it(`has ${expectedCount} card in Discover after ${dayCount} days`, async () => {
      const { man } = await createPair(server);

      await runIdleJobAfter(dayCount);

      assert.equal((await fetchAllProfiles(man, '/discovery')).length, expectedCount);
    });
  }

  it('leaves Liked you', async () => {
    const { man, woman } = await createPair(server);
    await createSwipe(server, woman, man);

    await runIdleJobAfter(61);

    assert.equal((await man.http.get('/likes')).data.likeCount, 0);
  });

  it('stays visible to a match', async () => {
    const { man, woman } = await createMatchedPair(server);

    await runIdleJobAfter(61);

    assert.equal((await man.http.get(`/profiles/${woman.userId}`)).status, 200);
  });

  for (const path of ['/me', '/discovery']) {
    it(`is listed again after GET ${path}`, async () => {
      const { man, woman } = await createPair(server);
      await runIdleJobAfter(61);

      await woman.http.get(path);

      await runIdleJobAfter(1);
      assert.equal(await fetchCount(man), 1);
    });
  }

  it('is not listed again after a background check', async () => {
    const { man, woman } = await createPair(server);
    await runIdleJobAfter(61);

    await server.http.post('/auth/refresh', { refreshToken: woman.refreshToken });
    await woman.http.get('/notifications');

    assert.equal(await fetchCount(man), 0);
  });

  it('is hidden among more members than one batch holds', async () => {
    await insertPopulation(server, 450);

    await runIdleJobAfter(61);

    assert.equal((await server.database.queryRow('SELECT count(*) FROM search_profiles')).count, 0);
  });
});
