import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { insertPopulation } from '../../../benchmarks/support/insertPopulation.js';
import {
  createBlock,
  createMembers,
  deleteAllMembers,
  fetchAllProfiles,
  listUserIds,
  postSwipe,
} from '../support/discoveryRequests.js';
import { createMan, createSwipe, createWoman, PREMIUM_USER } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const NO_LIKES = { likeCount: 0, profiles: [], nextCursor: null };

const server = await startTestServer();
server.clock.setTime('2027-03-10T12:00:00Z');
beforeEach(() => deleteAllMembers(server));
after(() => server.close());

async function createSender(recipient, action, attributes) {
  const sender = await createMan(server, attributes);
  server.clock.advanceTime({ minutes: 1 });
  await createSwipe(server, sender, recipient, action);
  return sender;
}

async function fetchLikes(member) {
  return (await member.http.get('/likes')).data;
}

describe('GET /likes with Premium', () => {
  let viewer;
  beforeEach(async () => {
    viewer = await createWoman(server, { user: PREMIUM_USER });
  });

  it('lists Super Likes first, then the newest likes', async () => {
    const superLikeSender = await createSender(viewer, 'superlike');
    const olderSender = await createSender(viewer, 'like');
    const newerSender = await createSender(viewer, 'like');

    const { profiles } = await fetchLikes(viewer);

    assert.deepEqual(
      listUserIds(profiles),
      listUserIds([superLikeSender, newerSender, olderSender]),
    );
  });

  it('keeps the photos blurred', async () => {
    await createSender(viewer, 'like');

    const { profiles } = await fetchLikes(viewer);

    assert.equal(profiles[0].photos[0].isClear, false);
  });

  it('pages through every like once', async () => {
    const senders = await createMembers(server, createMan, 25);
    await Promise.all(senders.map(sender => createSwipe(server, sender, viewer)));

    const profiles = await fetchAllProfiles(viewer, '/likes');

    assert.deepEqual(listUserIds(profiles).sort(), listUserIds(senders).sort());
  });

  it('lists Super Likes first, then the highest scores, then the newest, with sort=score', async () => {
    const superLikeSender = await createSender(viewer, 'superlike', {
      profile: { practiceLevel: 1 },
    });
    const bestSender = await createSender(viewer, 'like');
    const olderSender = await createSender(viewer, 'like', { profile: { practiceLevel: 2 } });
    const newerSender = await createSender(viewer, 'like', { profile: { practiceLevel: 2 } });

    const profiles = await fetchAllProfiles(viewer, '/likes?sort=score');

    assert.deepEqual(
      listUserIds(profiles),
      listUserIds([superLikeSender, bestSender, newerSender, olderSender]),
    );
  });

  it('pages through every like once, by the displayed score, with sort=score', async () => {
    await viewer.http.patch('/me/preferences', { practiceLevels: [3] });
    for (let index = 0; index < 23; index += 1) {
      await createSender(viewer, 'like', { profile: { practiceLevel: 1 + (index % 5) } });
    }
    const newestProfiles = await fetchAllProfiles(viewer, '/likes');

    const profiles = await fetchAllProfiles(viewer, '/likes?sort=score');

    assert.equal(profiles.length, 23);
    assert.deepEqual(
      profiles,
      newestProfiles.toSorted((first, second) => second.score - first.score),
    );
  });

  it('returns 400 for an unknown sort', async () => {
    const response = await viewer.http.get('/likes?sort=distance');

    assert.deepEqual(response.data.error.fields, { sort: 'invalid' });
  });

  it('omits a pass', async () => {
    await createSender(viewer, 'pass');

    assert.deepEqual(await fetchLikes(viewer), NO_LIKES);
  });

  it('omits the like of a member whom the viewer has swiped', async () => {
    await postSwipe(viewer, await createSender(viewer, 'like'), 'pass');

    assert.deepEqual(await fetchLikes(viewer), NO_LIKES);
  });

  it('omits the like of a blocked member', async () => {
    await createBlock(server, viewer, await createSender(viewer, 'like'));

    assert.deepEqual(await fetchLikes(viewer), NO_LIKES);
  });

  it('omits the like of a blocked member, with sort=score', async () => {
    await createBlock(server, viewer, await createSender(viewer, 'like'));

    assert.deepEqual((await viewer.http.get('/likes?sort=score')).data, NO_LIKES);
  });

  it('lists the like of an incognito member', async () => {
    const sender = await createSender(viewer, 'like', { user: { isIncognito: true } });

    assert.deepEqual(listUserIds((await fetchLikes(viewer)).profiles), [sender.userId]);
  });

  it('omits the like of a paused member', async () => {
    await createSender(viewer, 'like', { user: { isPaused: true } });

    assert.deepEqual(await fetchLikes(viewer), NO_LIKES);
  });

  it('starts to show a like once its sender is verified', async () => {
    const sender = await createSender(viewer, 'like', { profile: { verification: 'pending' } });
    const likesBefore = await fetchLikes(viewer);

    await server.database.executeStatement(
      `UPDATE profiles SET verification = 'verified' WHERE user_id = $1`,
      [sender.userId],
    );

    assert.deepEqual([likesBefore.likeCount, (await fetchLikes(viewer)).likeCount], [0, 1]);
  });

  it('returns 400 for a malformed cursor', async () => {
    const response = await viewer.http.get('/likes?cursor=e30');

    assert.equal(response.status, 400);
  });
});

describe('a free member', () => {
  it('receives only the count from GET /likes', async () => {
    const viewer = await createWoman(server);
    await createSender(viewer, 'like');
    await createSender(viewer, 'superlike');

    assert.deepEqual(await fetchLikes(viewer), { likeCount: 2, profiles: [], nextCursor: null });
  });

  it("sees no change in Discover or in the sender's profile after an ordinary like", async () => {
    const viewer = await createWoman(server);
    const [sender] = await createMembers(server, createMan, 3);
    const paths = ['/discovery', `/profiles/${sender.userId}`];
    const fetchBodies = () =>
      Promise.all(paths.map(async path => (await viewer.http.get(path)).data));
    const bodiesBefore = await fetchBodies();

    await postSwipe(sender, viewer, 'like');

    assert.deepEqual(await fetchBodies(), bodiesBefore);
  });

  it("sees a Super Like on the sender's card", async () => {
    const viewer = await createWoman(server);
    await createSender(viewer, 'superlike');

    const [profile] = await fetchAllProfiles(viewer, '/discovery');

    assert.equal(profile.hasSuperLikedViewer, true);
  });
});

describe('likeCount', () => {
  it('stops at 1,000', async () => {
    await insertPopulation(server, 1300);
    const viewer = await createWoman(server);
    await server.database.executeStatement(
      `INSERT INTO swipes (from_user, to_user, action, created_at)
       SELECT user_id, $1, 'like', $2 FROM search_profiles WHERE user_id <> $1`,
      [viewer.userId, server.clock.now()],
    );

    assert.equal((await fetchLikes(viewer)).likeCount, 1000);
  });
});
