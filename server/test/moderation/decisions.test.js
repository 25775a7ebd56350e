import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createSocket, getAccount, waitForEvent } from '../support/clients.js';
import { createMan, createModerator, createWoman } from '../support/factories.js';
import { getQueueItems, insertSelfie, postDecision, postReport } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const REJECTION = { decision: 'reject', reason: 'inappropriate', note: 'Voir la charte' };

const server = await startTestServer();
const moderator = await createModerator(server);
const viewer = await createMan(server);
after(() => server.close());

const getProfile = member => viewer.http.get(`/profiles/${member.userId}`);
const getNotification = member => waitForEvent(createSocket(server, member), 'notification:new');

async function createPendingPhoto(user) {
  const member = await createWoman(server, { user, photos: [{}, { moderation: 'pending' }] });
  return { member, itemId: member.photoIds[1] };
}

async function editBio(member, bio) {
  await member.http.patch('/me/profile', { bio });
  return (await getQueueItems(moderator, 'profiles', member))[0].id;
}

async function createPendingRevision() {
  const member = await createWoman(server, { profile: { bio: 'Approved' } });
  return { member, itemId: await editBio(member, 'Reviewed') };
}

async function createPendingSelfie() {
  const member = await createWoman(server, { profile: { verification: 'pending' } });
  return { member, itemId: await insertSelfie(server, member) };
}

async function createOpenReport() {
  const member = await createWoman(server);
  return { member, itemId: (await postReport(await createMan(server), member)).data.id };
}

for (const [queue, createItem, notificationType] of [
  ['photos', createPendingPhoto, 'photo_rejected'],
  ['profiles', createPendingRevision, 'profile_rejected'],
  ['selfies', createPendingSelfie, 'selfie_rejected'],
  ['reports', createOpenReport, 'profile_rejected'],
]) {
  describe(`any decision in the ${queue} queue`, () => {
    it('accepts one of two simultaneous decisions, and returns 409 for the other', async () => {
      const { itemId } = await createItem();

      const responses = await Promise.all([
        postDecision(moderator, queue, itemId),
        postDecision(moderator, queue, itemId, REJECTION),
      ]);

      assert.deepEqual(responses.map(response => response.status).sort(), [200, 409]);
    });

    it('notifies the member of a rejection, with its reason', async () => {
      const { member, itemId } = await createItem();

      await postDecision(moderator, queue, itemId, REJECTION);

      const { type, reason } = await getNotification(member);
      assert.deepEqual([type, reason], [notificationType, 'inappropriate']);
    });

    it('is written to the audit log', async () => {
      const { member, itemId } = await createItem();

      await postDecision(moderator, queue, itemId, REJECTION);

      const entries = await server.database.queryRows(
        `SELECT moderator_id, user_id, queue, decision, reason, note
         FROM moderation_decisions WHERE item_id = $1`,
        [itemId],
      );
      assert.deepEqual(entries, [
        { moderatorId: moderator.userId, userId: member.userId, queue, ...REJECTION },
      ]);
    });
  });
}

describe('a decision on a photo', () => {
  it('shows an approved photo to others', async () => {
    const { itemId } = await createPendingPhoto();

    await postDecision(moderator, 'photos', itemId);

    assert.equal((await viewer.http.get(`/photos/${itemId}`)).status, 200);
  });

  it('returns 400 for a rejection without a reason', async () => {
    const { itemId } = await createPendingPhoto();

    const response = await postDecision(moderator, 'photos', itemId, { decision: 'reject' });

    assert.deepEqual(response.data.error.fields, { reason: 'required' });
  });

  it('is refused to the moderator who owns it', async () => {
    const { member, itemId } = await createPendingPhoto({ role: 'moderator' });

    const response = await postDecision(member, 'photos', itemId);

    assert.equal(response.data.error.code, 'self_review_forbidden');
  });
});

describe('a decision on a profile', () => {
  it('publishes the approved text', async () => {
    const { member, itemId } = await createPendingRevision();

    await postDecision(moderator, 'profiles', itemId);

    assert.equal((await getProfile(member)).data.bio, 'Reviewed');
  });

  it('keeps the earlier text visible after a rejection', async () => {
    const { member, itemId } = await createPendingRevision();

    await postDecision(moderator, 'profiles', itemId, REJECTION);

    assert.equal((await getProfile(member)).data.bio, 'Approved');
  });

  it('returns the moderator-selected rejectedFields to the member', async () => {
    const { member } = await createPendingRevision();
    await member.http.patch('/me/profile', { profession: 'Pédiatre' });
    const [{ id }] = await getQueueItems(moderator, 'profiles', member);

    await postDecision(moderator, 'profiles', id, { ...REJECTION, rejectedFields: ['bio'] });

    assert.deepEqual((await getAccount(member)).profile.rejectedFields, ['bio']);
  });

  it('returns 400 for an unknown field', async () => {
    const { itemId } = await createPendingRevision();

    const { data } = await postDecision(moderator, 'profiles', itemId, {
      ...REJECTION,
      rejectedFields: ['city'],
    });

    assert.deepEqual(data.error.fields, { 'rejectedFields[0]': 'invalid' });
  });

  it('does not publish text that was edited while the moderator read it', async () => {
    const { member, itemId } = await createPendingRevision();
    await editBio(member, 'Never reviewed');

    const response = await postDecision(moderator, 'profiles', itemId);

    assert.deepEqual([response.status, (await getProfile(member)).data.bio], [409, 'Approved']);
  });
});

describe('a decision on a selfie', () => {
  for (const [fields, verification] of [
    [{ decision: 'approve' }, 'verified'],
    [REJECTION, 'rejected'],
  ]) {
    it(`marks the member ${verification} on ${fields.decision}`, async () => {
      const { member, itemId } = await createPendingSelfie();

      await postDecision(moderator, 'selfies', itemId, fields);

      assert.equal((await getAccount(member)).profile.verification, verification);
    });
  }
});
