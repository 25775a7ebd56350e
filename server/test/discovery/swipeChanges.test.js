import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { deleteExpiredRows } from '../../src/features/settings/cleanupService.js';
import {
  createBlock,
  createMembers,
  createPair,
  createQuotaUsage,
  fetchAllProfiles,
  listUserIds,
  postSwipe,
  putSwipe,
} from '../support/discoveryRequests.js';
import { createMan, createMatchedPair, createSwipe, createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
server.clock.setTime('2027-03-10T12:00:00Z');
after(() => server.close());

/** Creates a man whose swipe on a woman is `action`. `attributes` are hers. */
async function createSwipedPair(action, attributes) {
  const man = await createMan(server);
  const woman = await createWoman(server, attributes);
  await createSwipe(server, man, woman, action);
  return { man, woman };
}

async function fetchSwipedIds(member, action) {
  return listUserIds(await fetchAllProfiles(member, `/swipes?action=${action}`));
}

describe('PUT /swipes/:userId', () => {
  for (const [storedAction, action, discoveryCount, superLikeCount] of [
    ['like', 'pass', 0, 0],
    ['superlike', 'pass', 0, 0],
    ['pass', 'like', 1, 0],
    ['superlike', 'like', 1, 0],
    ['pass', 'superlike', 1, 1],
    ['like', 'superlike', 1, 1],
    ['superlike', 'superlike', 0, 0],
  ]) {
    it(`uses ${discoveryCount} discovery and ${superLikeCount} Super Like from ${storedAction} to ${action}`, async () => {
      const { man, woman } = await createSwipedPair(storedAction);

      const { data } = await putSwipe(man, woman, action);

      assert.deepEqual(
        [data.action, data.quota.discoveriesUsed, data.quota.superLikesUsed],
        [action, discoveryCount, superLikeCount],
      );
    });
  }

  it('refunds nothing for a withdrawn Super Like', async () => {
    const { man, woman } = await createPair(server);
    await postSwipe(man, woman, 'superlike');

    const { quota } = (await putSwipe(man, woman, 'pass')).data;

    assert.deepEqual([quota.discoveriesRemaining, quota.superLikesRemaining], [24, 0]);
  });

  it("removes a withdrawn like from the recipient's count", async () => {
    const { man, woman } = await createSwipedPair('like');

    await putSwipe(man, woman, 'pass');

    assert.equal((await woman.http.get('/likes')).data.likeCount, 0);
  });

  it('matches a reconsidered pass with a standing like', async () => {
    const { man, woman } = await createSwipedPair('pass');
    await postSwipe(woman, man);

    const response = await putSwipe(man, woman, 'like');

    assert.equal(response.data.match.member.userId, woman.userId);
  });

  for (const [action, expectedStatus] of [
    ['pass', 200],
    ['superlike', 429],
  ]) {
    it(`returns ${expectedStatus} for a change to a ${action} without a discovery`, async () => {
      const { man, woman } = await createSwipedPair('like');
      await createQuotaUsage(server, man, { discoveriesUsed: 25 });

      assert.equal((await putSwipe(man, woman, action)).status, expectedStatus);
    });
  }

  for (const [action, expectedStatus] of [
    ['pass', 200],
    ['superlike', 404],
  ]) {
    it(`returns ${expectedStatus} for a change to a ${action} on a paused member`, async () => {
      const { man, woman } = await createSwipedPair('like', { user: { isPaused: true } });

      assert.equal((await putSwipe(man, woman, action)).status, expectedStatus);
    });
  }

  it('accepts a withdrawal from a member whose selfie was rejected', async () => {
    const man = await createMan(server, { profile: { verification: 'rejected' } });
    const woman = await createWoman(server);
    await createSwipe(server, man, woman);

    assert.equal((await putSwipe(man, woman, 'pass')).data.action, 'pass');
  });

  it('returns 404 without a stored swipe', async () => {
    const { man, woman } = await createPair(server);

    assert.equal((await putSwipe(man, woman, 'pass')).status, 404);
  });

  it('returns the match for a repeat of the like that made it', async () => {
    const { man, woman, matchId } = await createMatchedPair(server);

    assert.equal((await putSwipe(man, woman, 'like')).data.match.id, matchId);
  });

  it('returns 409 to both members of a match', async () => {
    const { man, woman } = await createSwipedPair('like');
    await postSwipe(woman, man);

    const responses = [await putSwipe(man, woman, 'pass'), await putSwipe(woman, man, 'pass')];

    assert.deepEqual(
      responses.map(response => response.status),
      [409, 409],
    );
  });

  it('returns already_matched after the row of an ended match is deleted', async () => {
    const { man, woman, matchId } = await createMatchedPair(server);
    await woman.http.delete(`/matches/${matchId}`);
    server.clock.advanceTime({ days: 31 });
    await deleteExpiredRows(server.context);

    const response = await putSwipe(man, woman, 'superlike');

    assert.equal(response.data.error.code, 'already_matched');
  });
});

describe('GET /swipes', () => {
  it('lists likes with Super Likes, newest first, apart from passes', async () => {
    const man = await createMan(server);
    const women = await createMembers(server, createWoman, 3);
    for (const [index, action] of ['superlike', 'pass', 'like'].entries()) {
      server.clock.advanceTime({ minutes: 1 });
      await createSwipe(server, man, women[index], action);
    }

    const lists = [await fetchSwipedIds(man, 'like'), await fetchSwipedIds(man, 'pass')];

    assert.deepEqual(lists, [[women[2].userId, women[0].userId], [women[1].userId]]);
  });

  it('lists a changed swipe first', async () => {
    const { man, woman } = await createSwipedPair('like');
    const passedWoman = await createWoman(server);
    await createSwipe(server, man, passedWoman, 'pass');
    server.clock.advanceTime({ minutes: 1 });

    await putSwipe(man, woman, 'pass');

    assert.deepEqual(await fetchSwipedIds(man, 'pass'), listUserIds([woman, passedWoman]));
  });

  it('pages through every swipe once', async () => {
    const man = await createMan(server);
    const women = await createMembers(server, createWoman, 25);
    await Promise.all(women.map(woman => createSwipe(server, man, woman, 'pass')));

    assert.deepEqual((await fetchSwipedIds(man, 'pass')).sort(), listUserIds(women).sort());
  });

  it('is unchanged after the recipient passes on a like', async () => {
    const { man, woman } = await createSwipedPair('like');
    const profilesBefore = await fetchAllProfiles(man, '/swipes?action=like');

    await postSwipe(woman, man, 'pass');

    assert.deepEqual(await fetchAllProfiles(man, '/swipes?action=like'), profilesBefore);
  });

  it('omits a paused member', async () => {
    const { man } = await createSwipedPair('like', { user: { isPaused: true } });

    assert.deepEqual(await fetchSwipedIds(man, 'like'), []);
  });

  it('omits a member who has blocked the viewer', async () => {
    const { man, woman } = await createSwipedPair('like');
    await createBlock(server, woman, man);

    assert.deepEqual(await fetchSwipedIds(man, 'like'), []);
  });

  it('omits a like that made a match', async () => {
    const { man } = await createMatchedPair(server);

    assert.deepEqual(await fetchSwipedIds(man, 'like'), []);
  });

  it('returns 400 without an action', async () => {
    const response = await (await createMan(server)).http.get('/swipes');

    assert.deepEqual(response.data.error.fields, { action: 'required' });
  });
});
