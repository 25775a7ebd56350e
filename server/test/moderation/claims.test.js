import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { findQueueStatistics } from '../../src/features/moderation/queueQueries.js';
import { createMan, createModerator, createWoman } from '../support/factories.js';
import {
  claimItems,
  getQueueItems,
  insertSelfie,
  postDecision,
  postReport,
} from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const PENDING_PHOTO = { moderation: 'pending' };

const server = await startTestServer();
const moderators = await Promise.all(Array.from({ length: 5 }, () => createModerator(server)));
const [moderator, otherModerator] = moderators;
after(() => server.close());

const deleteMembers = () =>
  server.database.executeStatement("DELETE FROM users WHERE role = 'member'");

/** Creates members with one pending photo each, in the order of the queue. */
function createMembers(memberCount) {
  return Promise.all(
    Array.from({ length: memberCount }, (_value, index) =>
      createMan(server, { photos: [{}, { ...PENDING_PHOTO, createdAt: new Date(index * 1000) }] }),
    ),
  );
}

/** Creates a member with a pending revision, a pending selfie and two pending photos. */
async function createApplicant() {
  const member = await createWoman(server, {
    profile: { moderation: 'pending', verification: 'pending' },
    photos: ['2026-01-01', '2026-01-02'].map(createdAt => ({ ...PENDING_PHOTO, createdAt })),
  });
  await member.http.patch('/me/profile', { bio: 'Salam' });
  await insertSelfie(server, member);
  return member;
}

async function claimUserId(claimant, fields) {
  return (await claimItems(claimant, 'photos', fields))[0]?.userId;
}

const listQueues = items => items.map(item => item.queue);

describe('POST /moderation/:queue/claim', () => {
  beforeEach(deleteMembers);

  it("returns the next item, then the member's profile, selfie and other photos", async () => {
    const { photoIds } = await createApplicant();

    const items = await claimItems(moderator, 'photos');

    assert.deepEqual(listQueues(items), ['photos', 'profiles', 'selfies', 'photos']);
    assert.deepEqual([items[0].id, items[3].id], photoIds);
  });

  it("returns one report, without the member's other reports", async () => {
    const [member] = await createMembers(1);
    await postReport(await createWoman(server), member);
    await postReport(await createWoman(server), member);

    assert.deepEqual(listQueues(await claimItems(moderator, 'reports')), ['reports', 'photos']);
  });

  it('returns no item for an empty queue', async () => {
    await createMembers(1);

    assert.deepEqual(await claimItems(moderator, 'selfies'), []);
  });

  it('gives simultaneous moderators different members', async () => {
    const members = await createMembers(5);

    const userIds = await Promise.all(moderators.map(claimant => claimUserId(claimant)));

    assert.deepEqual(userIds.sort(), members.map(member => member.userId).sort());
  });

  it("keeps a leased member's items from a claim in another queue", async () => {
    await createApplicant();

    await claimItems(moderator, 'photos');

    assert.deepEqual(await claimItems(otherModerator, 'selfies'), []);
  });

  it('returns the same member when a claim is repeated', async () => {
    const [member] = await createMembers(2);
    await claimItems(moderator, 'photos');

    assert.equal(await claimUserId(moderator), member.userId);
  });

  for (const [minutes, expectedIndex] of [
    [4, 1],
    [5, 0],
  ]) {
    it(`gives another moderator member ${expectedIndex} after ${minutes} minutes`, async () => {
      const members = await createMembers(2);
      await claimItems(moderator, 'photos');

      server.clock.advanceTime({ minutes });

      assert.equal(await claimUserId(otherModerator), members[expectedIndex].userId);
    });
  }

  it('releases a skipped member to other moderators', async () => {
    const [first, second] = await createMembers(2);
    await claimItems(moderator, 'photos');

    const userId = await claimUserId(moderator, { skippedUserIds: [first.userId] });

    assert.deepEqual([userId, await claimUserId(otherModerator)], [second.userId, first.userId]);
  });

  it('continues with currentUserId before an older item', async () => {
    await createMembers(1);
    const { userId } = await createApplicant();

    const items = await claimItems(moderator, 'photos', { currentUserId: userId });

    assert.deepEqual(listQueues(items), ['profiles', 'selfies', 'photos', 'photos']);
  });

  it('returns the next member once currentUserId has no open item', async () => {
    const [first, second] = await createMembers(2);
    await postDecision(moderator, 'photos', first.photoIds[1]);

    assert.equal(await claimUserId(moderator, { currentUserId: first.userId }), second.userId);
  });

  it('does not take currentUserId from another moderator', async () => {
    const [first, second] = await createMembers(2);
    await claimItems(otherModerator, 'photos');

    assert.equal(await claimUserId(moderator, { currentUserId: first.userId }), second.userId);
  });

  it('marks the item whose approval makes an applicant visible', async () => {
    const { userId } = await createApplicant();
    const flags = [];

    for (let decisionCount = 0; decisionCount < 4; decisionCount += 1) {
      const [item] = await claimItems(moderator, 'profiles', { currentUserId: userId });
      flags.push(item.publishesMember);
      await postDecision(moderator, item.queue, item.id);
    }

    assert.deepEqual(flags, [false, false, true, false]);
  });

  it('leaves a leased item in the list, and open to a decision', async () => {
    const [member] = await createMembers(1);
    await claimItems(moderator, 'photos');

    const [item] = await getQueueItems(otherModerator, 'photos', member);

    assert.equal((await postDecision(otherModerator, 'photos', item.id)).status, 200);
  });

  it('returns 400 for a skipped id that is not a UUID', async () => {
    const { data } = await moderator.http.post('/moderation/photos/claim', {
      skippedUserIds: ['nour'],
    });

    assert.deepEqual(data.error.fields, { 'skippedUserIds[0]': 'invalid' });
  });
});

describe('DELETE /moderation/lease', () => {
  beforeEach(deleteMembers);

  it('releases the member to other moderators', async () => {
    const [member] = await createMembers(1);
    await claimItems(moderator, 'photos');

    await moderator.http.delete('/moderation/lease');

    assert.equal(await claimUserId(otherModerator), member.userId);
  });
});

describe('findQueueStatistics', () => {
  beforeEach(deleteMembers);

  it('returns the length and the oldest item of each queue', async () => {
    await createMembers(2);

    const emptyQueue = { itemCount: 0, oldestCreatedAt: null, unassignableCount: 0 };
    assert.deepEqual(await findQueueStatistics(server.database), [
      { queue: 'photos', itemCount: 2, oldestCreatedAt: new Date(0), unassignableCount: 0 },
      { queue: 'profiles', ...emptyQueue },
      { queue: 'selfies', ...emptyQueue },
      { queue: 'reports', ...emptyQueue },
    ]);
  });

  it('counts an item as unassignable only when no moderator may take it', async () => {
    const [first, second] = await createMembers(2);
    await moderator.http.post('/blocks', { blockedId: first.userId });
    for (const blocker of moderators) {
      await blocker.http.post('/blocks', { blockedId: second.userId });
    }

    const [{ unassignableCount }] = await findQueueStatistics(server.database);

    assert.equal(unassignableCount, 1);
  });
});
