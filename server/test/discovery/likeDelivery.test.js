import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { releaseHeldLikes } from '../../src/features/discovery/heldLikes.js';
import { FEATURES } from '../../src/features.js';
import { connectSocket, waitForEvent, waitUntil } from '../support/clients.js';
import { createPair, postSwipe, putSwipe } from '../support/discoveryRequests.js';
import { createMan, createModerator, createSwipe, createWoman } from '../support/factories.js';
import { postDecision } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer({ config: { runsJobWorkers: true } });
after(() => server.close());

const notifiedUserIds = [];
server.context.features = [
  ...FEATURES,
  { onLikeReceived: (_context, _transaction, userId) => notifiedUserIds.push(userId) },
];

function countNotifications({ userId }) {
  return notifiedUserIds.filter(notifiedUserId => notifiedUserId === userId).length;
}

async function countMatches(member) {
  return (await member.http.get('/matches')).data.matches.length;
}

function createManWithPendingPhoto() {
  return createMan(server, { photos: [{ moderation: 'pending' }] });
}

/** Approves without a hook, so that only releaseHeldLikes delivers the member's likes. */
function approvePhotos({ userId }) {
  return server.database.executeStatement(
    "UPDATE photos SET moderation = 'approved' WHERE user_id = $1",
    [userId],
  );
}

describe('a mutual like from a member without an approved photo', () => {
  async function createHeldMutualLike() {
    const man = await createManWithPendingPhoto();
    const woman = await createWoman(server);
    await createSwipe(server, woman, man);
    return { man, woman, response: await postSwipe(man, woman) };
  }

  it('makes no match and keeps the photos blurred', async () => {
    const { response } = await createHeldMutualLike();

    assert.deepEqual([response.data.match, response.data.photos[0].isClear], [null, false]);
  });

  it('makes the match when a moderator approves a photo', async () => {
    const { man, woman } = await createHeldMutualLike();
    const matchEvent = waitForEvent(await connectSocket(server, woman), 'match:new');

    await postDecision(await createModerator(server), 'photos', man.photoIds[0], {
      decision: 'approve',
    });

    assert.equal((await matchEvent).match.member.userId, man.userId);
  });

  it('makes one match when two jobs release it simultaneously', async () => {
    const { man } = await createHeldMutualLike();
    await approvePhotos(man);

    await Promise.all([releaseHeldLikes(server.context), releaseHeldLikes(server.context)]);

    assert.equal(await countMatches(man), 1);
  });

  for (const [description, sendRequest] of [
    ['she withdraws her like', ({ man, woman }) => putSwipe(woman, man, 'pass')],
    ['he withdraws his like', ({ man, woman }) => putSwipe(man, woman, 'pass')],
    ['she blocks him', ({ man, woman }) => woman.http.post('/blocks', { blockedId: man.userId })],
    ['she pauses', ({ woman }) => woman.http.patch('/me', { isPaused: true })],
  ]) {
    it(`makes no match at the approval if ${description} first`, async () => {
      const { man, woman } = await createHeldMutualLike();
      await sendRequest({ man, woman });
      await approvePhotos(man);

      await releaseHeldLikes(server.context);

      assert.equal(await countMatches(woman), 0);
    });
  }

  it('makes the match when she ends a pause that outlasted the approval', async () => {
    const { man, woman } = await createHeldMutualLike();
    await woman.http.patch('/me', { isPaused: true });
    await approvePhotos(man);

    await woman.http.patch('/me', { isPaused: false });

    assert.equal(await waitUntil(() => countMatches(woman)), 1);
  });
});

describe('a mutual like from a paused member', () => {
  it('makes the match at once', async () => {
    const woman = await createWoman(server, { user: { isPaused: true } });
    const man = await createMan(server);
    await createSwipe(server, man, woman);

    const response = await postSwipe(woman, man);

    assert.equal(response.data.match.member.userId, man.userId);
  });
});

describe('likes:changed', () => {
  /** Resolves to the payloads that `recipient` receives during `sendRequest`. */
  async function collectPayloads(recipient, sendRequest) {
    const socket = await connectSocket(server, recipient);
    const payloads = [];
    socket.on('likes:changed', payload => payloads.push(payload));
    await sendRequest();
    // A socket's events arrive in order, so this one ends the collection.
    await Promise.all([waitForEvent(socket, 'account:changed'), recipient.http.patch('/me', {})]);
    return payloads;
  }

  for (const action of ['like', 'superlike']) {
    it(`names no sender of a ${action}`, async () => {
      const { man, woman } = await createPair(server);

      assert.deepEqual(await collectPayloads(woman, () => postSwipe(man, woman, action)), [{}]);
    });
  }

  it('follows a withdrawal', async () => {
    const { man, woman } = await createPair(server);
    await postSwipe(man, woman);

    assert.deepEqual(await collectPayloads(woman, () => putSwipe(man, woman, 'pass')), [{}]);
  });

  it('is not sent for a pass', async () => {
    const { man, woman } = await createPair(server);

    assert.deepEqual(await collectPayloads(woman, () => postSwipe(man, woman, 'pass')), []);
  });

  it('is not sent to a member who has passed on the sender', async () => {
    const { man, woman } = await createPair(server);
    await postSwipe(woman, man, 'pass');

    assert.deepEqual(await collectPayloads(woman, () => postSwipe(man, woman)), []);
  });
});

describe('onLikeReceived', () => {
  it('runs once for a sender who likes, withdraws and likes again', async () => {
    const { man, woman } = await createPair(server);
    await postSwipe(man, woman, 'like');

    for (const action of ['pass', 'like', 'superlike']) {
      await putSwipe(man, woman, action);
    }

    assert.equal(countNotifications(woman), 1);
  });

  it('does not run for the like that makes a match', async () => {
    const { man, woman } = await createPair(server);
    await postSwipe(woman, man);

    await postSwipe(man, woman);

    assert.equal(countNotifications(woman), 0);
  });

  it('runs only once the sender is shown', async () => {
    const man = await createManWithPendingPhoto();
    const woman = await createWoman(server);
    await postSwipe(man, woman);
    const countBeforeApproval = countNotifications(woman);
    await approvePhotos(man);

    await releaseHeldLikes(server.context);

    assert.deepEqual([countBeforeApproval, countNotifications(woman)], [0, 1]);
  });
});
