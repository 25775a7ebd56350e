import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { updateUserRole } from '../../src/admin/queries.js';
import { deleteExpiredRows } from '../../src/features/settings/cleanupService.js';
import { purgeDeletedAccounts } from '../../src/features/settings/deletionService.js';
import { getAccount } from '../support/clients.js';
import {
  createMan,
  createMatch,
  createMatchedPair,
  createModerator,
  createWoman,
  FIXTURE_RENDITIONS,
  signInMember,
} from '../support/factories.js';
import { createSharedChat } from '../support/guardian.js';
import { uploadPhoto } from '../support/media.js';
import {
  claimItems,
  getQueueItems,
  insertSelfie,
  postDecision,
  postReport,
  sendConversation,
} from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const NO_ACCESS = { isListed: false, isClaimed: false, imageStatus: 404, decisionStatus: 403 };
const FULL_ACCESS = { isListed: true, isClaimed: true, imageStatus: 200, decisionStatus: 200 };

const server = await startTestServer();
const femaleModerator = await createModerator(server);
after(() => server.close());

const createMaleModerator = () => createMan(server, { user: { role: 'moderator' } });
const grantModeratorRole = ({ userId }) => updateUserRole(server.database, userId, 'moderator');
const blockMember = (blocker, { userId }) => blocker.http.post('/blocks', { blockedId: userId });

async function getMediaStatus(moderator, mediaId) {
  return (await moderator.http.get(`/moderation/media/${mediaId}`)).status;
}

/** Uploads a photo as `member`, and tries each way in which `moderator` could reach it. */
async function getAccessToNewPhoto(moderator, member) {
  const photoId = (await uploadPhoto(member, FIXTURE_RENDITIONS.clear)).data.id;
  const listedItems = await getQueueItems(moderator, 'photos', member);
  const claimedItems = await claimItems(moderator, 'photos', { currentUserId: member.userId });
  return {
    isListed: listedItems.length > 0,
    isClaimed: claimedItems.some(item => item.id === photoId),
    imageStatus: await getMediaStatus(moderator, photoId),
    decisionStatus: (await postDecision(moderator, 'photos', photoId)).status,
  };
}

async function recreateAccount(member) {
  await member.http.delete('/me');
  return signInMember(server, member.subject);
}

async function runRetentionJobs() {
  server.clock.advanceTime({ days: 31 });
  await purgeDeletedAccounts(server.context);
  await deleteExpiredRows(server.context);
  server.clock.advanceTime({ days: -31 });
}

for (const [cause, createConflict] of [
  ['matched with', (moderator, member) => createMatch(server, moderator, member)],
  ['blocked', blockMember],
  ['reported', postReport],
  ['been the guardian of', (guardian, woman) => createSharedChat(server, { guardian, woman })],
  ['read a shared chat with', (guardian, man) => createSharedChat(server, { guardian, man })],
]) {
  describe(`a moderator who has ${cause} a member`, () => {
    async function createPair() {
      const [moderator, member] = await Promise.all([createMaleModerator(), createWoman(server)]);
      await createConflict(moderator, member);
      return { moderator, member };
    }

    it('gets no item, image or decision about that member', async () => {
      const { moderator, member } = await createPair();

      assert.deepEqual(await getAccessToNewPhoto(moderator, member), NO_ACCESS);
    });

    it("gets none about the member's next account", async () => {
      const { moderator, member } = await createPair();

      const nextAccount = await recreateAccount(member);

      assert.deepEqual(await getAccessToNewPhoto(moderator, nextAccount), NO_ACCESS);
    });

    it('gets none after the earlier account is purged', async () => {
      const { moderator, member } = await createPair();
      const nextAccount = await recreateAccount(member);

      await runRetentionJobs();

      assert.deepEqual(await getAccessToNewPhoto(moderator, nextAccount), NO_ACCESS);
    });

    it("gets none from the moderator's next account", async () => {
      const { moderator, member } = await createPair();

      const nextAccount = await recreateAccount(moderator);
      await grantModeratorRole(nextAccount);

      assert.deepEqual(await getAccessToNewPhoto(nextAccount, member), NO_ACCESS);
    });

    it('leaves the member to other moderators', async () => {
      const { member } = await createPair();

      assert.deepEqual(await getAccessToNewPhoto(femaleModerator, member), FULL_ACCESS);
    });
  });
}

describe('a conflict of interest', () => {
  it('covers the flagged message of a match who then blocks the moderator', async () => {
    const [moderator, member] = await Promise.all([createMaleModerator(), createWoman(server)]);
    const matchId = await createMatch(server, moderator, member);
    await sendConversation(server, matchId, [[member, '06 39 98 12 34']]);
    await blockMember(member, moderator);
    const [report] = await getQueueItems(femaleModerator, 'reports', member);

    const response = await postDecision(moderator, 'reports', report.id, { decision: 'suspend' });

    assert.equal(response.status, 403);
    assert.deepEqual(await getQueueItems(moderator, 'reports', member), []);
    assert.equal(await getMediaStatus(moderator, member.photoIds[0]), 404);
  });

  it('arises from a match that was deleted before the role was granted', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    await woman.http.delete(`/matches/${matchId}`);
    await runRetentionJobs();

    await grantModeratorRole(man);

    assert.deepEqual(await getAccessToNewPhoto(man, woman), NO_ACCESS);
  });

  it("hides the member's suspension, and prevents its end", async () => {
    const [moderator, member] = await Promise.all([createMaleModerator(), createWoman(server)]);
    await createMatch(server, moderator, member);
    const selfieId = await insertSelfie(server, member);
    await postDecision(femaleModerator, 'selfies', selfieId, { decision: 'suspend' });

    const { suspensions } = (await moderator.http.get('/moderation/suspensions')).data;
    const { status } = await moderator.http.delete(`/moderation/suspensions/${member.userId}`);

    assert.deepEqual([suspensions, status], [[], 404]);
  });

  it('remains after the moderator unblocks the member', async () => {
    const [moderator, member] = await Promise.all([createMaleModerator(), createWoman(server)]);
    await blockMember(moderator, member);

    await moderator.http.delete(`/blocks/${member.userId}`);

    assert.deepEqual(await getAccessToNewPhoto(moderator, member), NO_ACCESS);
  });

  for (const [action, hideModerator] of [
    ['blocks', blockMember],
    ['reports', postReport],
  ]) {
    it(`does not arise when the member ${action} the moderator`, async () => {
      const [moderator, member] = await Promise.all([createMaleModerator(), createWoman(server)]);

      await hideModerator(member, moderator);

      assert.deepEqual(await getAccessToNewPhoto(moderator, member), FULL_ACCESS);
    });
  }
});

describe('requiresFemaleModerator', () => {
  const requireFemaleModerator = ({ http }) => http.patch('/me', { requiresFemaleModerator: true });
  const createMember = () => createWoman(server, { user: { requiresFemaleModerator: true } });

  it('can be set during onboarding', async () => {
    const member = await signInMember(server);
    await member.http.patch('/me/profile', { gender: 'female' });

    await requireFemaleModerator(member);

    assert.equal((await getAccount(member)).user.requiresFemaleModerator, true);
  });

  it('is refused to a man', async () => {
    const response = await requireFemaleModerator(await createMan(server));

    assert.deepEqual(response.data.error.fields, { requiresFemaleModerator: 'invalid' });
  });

  it('gives a photo to a female moderator', async () => {
    assert.deepEqual(await getAccessToNewPhoto(femaleModerator, await createMember()), FULL_ACCESS);
  });

  it('keeps a photo from a male moderator, also while his change of gender is pending', async () => {
    const moderator = await createMaleModerator();
    await moderator.http.patch('/me/profile', { gender: 'female' });

    assert.deepEqual(await getAccessToNewPhoto(moderator, await createMember()), NO_ACCESS);
  });

  it('keeps a photo from a moderator whose female profile is not approved', async () => {
    const moderator = await createWoman(server, {
      user: { role: 'moderator' },
      profile: { moderation: 'pending' },
    });

    assert.deepEqual(await getAccessToNewPhoto(moderator, await createMember()), NO_ACCESS);
  });

  it("adds no selfie or profile report to a male moderator's counts", async () => {
    const [moderator, member] = await Promise.all([createMaleModerator(), createMember()]);
    const expectedCounts = (await moderator.http.get('/moderation/counts')).data;

    await insertSelfie(server, member);
    await postReport(await createMan(server), member);

    assert.deepEqual((await moderator.http.get('/moderation/counts')).data, expectedCounts);
  });

  it('gives a male moderator her flagged message, and none of her images', async () => {
    const moderator = await createMaleModerator();
    const { woman, matchId } = await createMatchedPair(server);
    const selfieId = await insertSelfie(server, woman, { status: 'verified' });
    await sendConversation(server, matchId, [[woman, '06 39 98 12 34']]);
    await postReport(await createMan(server), woman);
    const [{ snapshot }] = await getQueueItems(femaleModerator, 'reports', woman);

    await requireFemaleModerator(woman);

    const items = await getQueueItems(moderator, 'reports', woman);
    const mediaIds = [woman.photoIds[0], selfieId, `${selfieId}/pose`, snapshot.photos[0].id];
    const statuses = await Promise.all(mediaIds.map(id => getMediaStatus(moderator, id)));
    assert.deepEqual([items.length, items[0].source], [1, 'system']);
    assert.deepEqual(statuses, [404, 404, 404, 404]);
  });
});
