import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { applyRevisionDecision } from '../../src/features/profile/revisions.js';
import { getAccount } from '../support/clients.js';
import { createModerator, createWoman } from '../support/factories.js';
import { postDecision } from '../support/moderation.js';
import { createPendingSelfie, createUnverifiedMember } from '../support/selfies.js';
import { startTestServer } from '../support/startTestServer.js';

const REJECTION = { decision: 'reject', reason: 'contact_details' };
const FAULTY_PROMPT = { promptId: 'daily_faith', answer: 'Call me' };

const server = await startTestServer();
const moderator = await createModerator(server);
after(() => server.close());

function findPendingRevision(member) {
  return server.database.queryRow(
    `SELECT id, profession, bio FROM profile_revisions WHERE user_id = $1 AND status = 'pending'`,
    [member.userId],
  );
}

/** Creates a woman whose `changes` were rejected, with `rejectedFields` named as faulty. */
async function createRejectedMember({ profile, changes = { bio: 'Call me' }, rejectedFields }) {
  const member = await createWoman(server, { profile });
  await member.http.patch('/me/profile', changes);
  const revisionId = (await findPendingRevision(member)).id;
  const decision = { revisionId, isApproved: false, reason: 'contact_details', rejectedFields };
  await server.database.runTransaction(transaction => applyRevisionDecision(transaction, decision));
  return member;
}

async function patchProfile(member, changes) {
  return (await member.http.patch('/me/profile', changes)).data.profile;
}

async function listNotificationTypes(member) {
  const rows = await server.database.queryRows(
    'SELECT type FROM notifications WHERE user_id = $1',
    [member.userId],
  );
  return rows.map(row => row.type);
}

describe('rejectedFields', () => {
  it('holds the named field, not the last changed one', async () => {
    const member = await createRejectedMember({
      profile: { moderation: 'pending', bio: 'Call me' },
      changes: { profession: 'Urbaniste' },
      rejectedFields: ['bio'],
    });

    assert.deepEqual((await getAccount(member)).profile.rejectedFields, ['bio']);
  });

  it('holds every changed answer of an approved profile when none is named', async () => {
    const member = await createRejectedMember({
      profile: { prompts: [{ promptId: 'small_joy', answer: 'Mint tea' }] },
      changes: { bio: 'Call me', prompts: [FAULTY_PROMPT] },
    });

    const { rejectedFields } = (await getAccount(member)).profile;

    assert.deepEqual(rejectedFields, ['bio', 'prompts.daily_faith']);
  });

  it('is empty for a first profile when none is named', async () => {
    const member = await createRejectedMember({ profile: { moderation: 'pending' } });

    assert.deepEqual((await getAccount(member)).profile.rejectedFields, []);
  });

  it('loses a field once it is corrected', async () => {
    const member = await createRejectedMember({ rejectedFields: ['profession', 'bio'] });

    const profile = await patchProfile(member, { bio: 'Salam' });

    assert.deepEqual(profile.rejectedFields, ['profession']);
  });
});

for (const moderation of ['approved', 'pending']) {
  describe(`after the rejection of the bio of a profile that was ${moderation}`, () => {
    const createMember = () =>
      createRejectedMember({ profile: { moderation }, rejectedFields: ['bio'] });

    it('an edit of another field queues nothing', async () => {
      const member = await createMember();

      await patchProfile(member, { profession: 'Urbaniste' });

      assert.equal(await findPendingRevision(member), null);
    });

    it('an edit of another field keeps the reason', async () => {
      const profile = await patchProfile(await createMember(), { profession: 'Urbaniste' });

      assert.equal(profile.rejectReason, 'contact_details');
    });

    it('a corrected bio is queued with the edits made since', async () => {
      const member = await createMember();
      await patchProfile(member, { profession: 'Urbaniste' });

      await patchProfile(member, { bio: 'Salam' });

      const { profession, bio } = await findPendingRevision(member);
      assert.deepEqual([profession, bio], ['Urbaniste', 'Salam']);
    });

    it('POST /me/profile/revision queues the unchanged bio', async () => {
      const member = await createMember();

      const { profile } = (await member.http.post('/me/profile/revision')).data;

      assert.equal((await findPendingRevision(member)).bio, 'Call me');
      assert.deepEqual([profile.moderation, profile.rejectedFields], [moderation, []]);
    });
  });
}

describe('a rejected prompt answer', () => {
  const createMember = () => createRejectedMember({ changes: { prompts: [FAULTY_PROMPT] } });

  it('stays rejected when another prompt is answered', async () => {
    const prompts = [{ promptId: 'small_joy', answer: 'Mint tea' }, FAULTY_PROMPT];

    const profile = await patchProfile(await createMember(), { prompts });

    assert.equal(profile.revisionStatus, 'rejected');
  });

  it('is withdrawn by its removal', async () => {
    const profile = await patchProfile(await createMember(), { prompts: [] });

    assert.equal(profile.revisionStatus, null);
  });
});

describe('a repeated POST /me/profile/revision', () => {
  it('keeps the pending revision', async () => {
    const member = await createRejectedMember({});
    await member.http.post('/me/profile/revision');
    const { id } = await findPendingRevision(member);

    await member.http.post('/me/profile/revision');

    assert.equal((await findPendingRevision(member)).id, id);
  });
});

describe('an unseen rejection notification', () => {
  async function rejectPhotos(...reasons) {
    const photos = [{}, ...reasons.map(() => ({ moderation: 'pending' }))];
    const member = await createWoman(server, { photos });
    for (const [index, reason] of reasons.entries()) {
      await postDecision(moderator, 'photos', member.photoIds[index + 1], { ...REJECTION, reason });
    }
    return member;
  }

  async function rejectBio() {
    const member = await createWoman(server);
    await patchProfile(member, { bio: 'Call me' });
    await postDecision(moderator, 'profiles', (await findPendingRevision(member)).id, REJECTION);
    return member;
  }

  it('is deleted with its photo', async () => {
    const member = await rejectPhotos('no_face');

    await member.http.delete(`/me/photos/${member.photoIds[1]}`);

    assert.deepEqual(await listNotificationTypes(member), []);
  });

  it('is kept when another rejected photo is removed', async () => {
    const member = await rejectPhotos('no_face', 'low_quality');

    await member.http.delete(`/me/photos/${member.photoIds[1]}`);

    assert.deepEqual(await listNotificationTypes(member), ['photo_rejected']);
  });

  it('is deleted when the text is corrected', async () => {
    const member = await rejectBio();

    await patchProfile(member, { bio: 'Salam' });

    assert.deepEqual(await listNotificationTypes(member), []);
  });

  it('is kept when another field is edited', async () => {
    const member = await rejectBio();

    await patchProfile(member, { profession: 'Urbaniste' });

    assert.deepEqual(await listNotificationTypes(member), ['profile_rejected']);
  });

  it('is deleted when a new selfie is sent', async () => {
    const member = await createUnverifiedMember(server);
    const { selfieId } = await createPendingSelfie(member);
    await postDecision(moderator, 'selfies', selfieId, { ...REJECTION, reason: 'low_quality' });

    await createPendingSelfie(member);

    assert.deepEqual(await listNotificationTypes(member), []);
  });
});

describe('POST /me/selfie-challenge', () => {
  it('returns 409 when every photo is rejected', async () => {
    const member = await createWoman(server, {
      profile: { verification: 'none' },
      photos: [{ moderation: 'rejected' }],
    });

    const { status, data } = await member.http.post('/me/selfie-challenge');

    assert.deepEqual([status, data.error?.code], [409, 'photo_required']);
  });
});
