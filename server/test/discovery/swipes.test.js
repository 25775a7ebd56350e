import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { connectSocket, waitForEvent } from '../support/clients.js';
import {
  createBlock,
  createMembers,
  createPair,
  createQuotaUsage,
  limitConcurrency,
  listUserIds,
  postSwipe,
} from '../support/discoveryRequests.js';
import { createMan, createMatchedPair, createSwipe, createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
server.clock.setTime('2027-03-10T12:00:00Z');
after(() => server.close());

describe('POST /swipes', () => {
  for (const [firstAction, secondAction, isMatch] of [
    ['like', 'like', true],
    ['superlike', 'like', true],
    ['like', 'superlike', true],
    ['pass', 'like', false],
    ['like', 'pass', false],
  ]) {
    it(`${isMatch ? 'matches' : 'does not match'} a ${secondAction} that follows a ${firstAction}`, async () => {
      const { man, woman } = await createPair(server);
      await postSwipe(woman, man, firstAction);

      const response = await postSwipe(man, woman, secondAction);

      assert.deepEqual([response.status, response.data.match !== null], [200, isMatch]);
    });
  }

  it('sends the new match to the member who liked first', async () => {
    const { man, woman } = await createPair(server);
    await createSwipe(server, woman, man);
    const matchEvent = waitForEvent(await connectSocket(server, woman), 'match:new');

    const response = await postSwipe(man, woman);

    assert.equal((await matchEvent).match.id, response.data.match.id);
  });

  it('returns the first result for a repeated swipe', async () => {
    const { man, woman } = await createPair(server);
    await createSwipe(server, woman, man);
    const firstResponse = await postSwipe(man, woman);

    const secondResponse = await postSwipe(man, woman);

    assert.deepEqual(secondResponse.data, firstResponse.data);
  });

  it('keeps a pass that is repeated as a like', async () => {
    const { man, woman } = await createPair(server);
    await createSwipe(server, woman, man);
    await postSwipe(man, woman, 'pass');

    const { data } = await postSwipe(man, woman, 'like');

    assert.deepEqual([data.action, data.match], ['pass', null]);
  });

  it('returns the stored like, and no photo, for a pass on a member who has since paused', async () => {
    const { man, woman } = await createPair(server);
    await postSwipe(man, woman, 'like');
    await woman.http.patch('/me', { isPaused: true });

    const { data } = await postSwipe(man, woman, 'pass');

    assert.deepEqual([data.action, data.photos], ['like', []]);
  });

  it("sends the swipe and the quota to the member's own phones", async () => {
    const { man, woman } = await createPair(server);
    const swipeEvent = waitForEvent(await connectSocket(server, man), 'swipe:changed');

    await postSwipe(man, woman, 'pass');

    const { userId, action, quota } = await swipeEvent;
    assert.deepEqual([userId, action, quota.discoveriesRemaining], [woman.userId, 'pass', 24]);
  });

  it('does not restore a match that has ended', async () => {
    const { man, woman, matchId } = await createMatchedPair(server);
    await woman.http.delete(`/matches/${matchId}`);

    const response = await postSwipe(man, woman);

    assert.equal(response.data.match, null);
  });

  it('returns 404 for a member who liked and then blocked the viewer', async () => {
    const { man, woman } = await createPair(server);
    await createSwipe(server, woman, man);
    await createBlock(server, woman, man);

    assert.equal((await postSwipe(man, woman)).status, 404);
  });

  it('returns 404 for a member who is not verified', async () => {
    const woman = await createWoman(server, { profile: { verification: 'pending' } });

    assert.equal((await postSwipe(await createMan(server), woman)).status, 404);
  });

  it('returns 404 for an unknown member', async () => {
    const man = await createMan(server);

    assert.equal((await postSwipe(man, { userId: randomUUID() })).status, 404);
  });

  it("returns 404 for the viewer's own id", async () => {
    const man = await createMan(server);

    assert.equal((await postSwipe(man, man)).status, 404);
  });

  it('returns verification_required to a member without a selfie', async () => {
    const man = await createMan(server, { profile: { verification: 'none' } });

    const response = await postSwipe(man, await createWoman(server));

    assert.equal(response.data.error.code, 'verification_required');
  });

  it('returns 400 naming each invalid field', async () => {
    const man = await createMan(server);

    const response = await man.http.post('/swipes', { action: 'wink' });

    assert.deepEqual(response.data.error.fields, { toUser: 'required', action: 'invalid' });
  });
});

describe('simultaneous swipes', () => {
  it('make exactly 200 matches from 200 pairs', async () => {
    const men = await createMembers(server, createMan, 200);
    const women = await createMembers(server, createWoman, 200);

    const responsesByPair = await Promise.all(
      men.map((man, index) =>
        limitConcurrency(() =>
          Promise.all([postSwipe(man, women[index]), postSwipe(women[index], man)]),
        ),
      ),
    );

    const reportedMatchCounts = responsesByPair.map(
      responses => responses.filter(response => response.data.match).length,
    );
    const { count: storedMatchCount } = await server.database.queryRow(
      'SELECT count(*) FROM match_sides WHERE user_id = ANY ($1)',
      [listUserIds(men)],
    );
    assert.deepEqual(reportedMatchCounts, Array(200).fill(1));
    assert.equal(storedMatchCount, 200);
  });

  it('let exactly one of 50 use the last discovery', async () => {
    const man = await createMan(server);
    const women = await createMembers(server, createWoman, 50);
    await createQuotaUsage(server, man, { discoveriesUsed: 24 });

    const responses = await Promise.all(women.map(woman => postSwipe(man, woman)));

    const { count: storedSwipeCount } = await server.database.queryRow(
      'SELECT count(*) FROM swipes WHERE from_user = $1',
      [man.userId],
    );
    const statuses = responses.map(response => response.status).sort();
    assert.deepEqual(statuses, [200, ...Array(49).fill(429)]);
    assert.equal(storedSwipeCount, 1);
  });
});
