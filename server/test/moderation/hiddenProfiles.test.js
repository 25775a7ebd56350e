import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { getAccount } from '../support/clients.js';
import {
  createMan,
  createModerator,
  createWoman,
  FIXTURE_RENDITIONS,
} from '../support/factories.js';
import { uploadPhoto } from '../support/media.js';
import { getQueueItems, insertSelfie, postDecision, postReport } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const GROUNDS = { reason: 'identity_mismatch', note: 'Photos volées', rejectedFields: ['photos'] };
const REJECTION = { decision: 'reject', ...GROUNDS };

const server = await startTestServer();
const moderator = await createModerator(server);
after(() => server.close());

const addPhoto = member => uploadPhoto(member, FIXTURE_RENDITIONS.clear);
const editBio = member => member.http.patch('/me/profile', { bio: 'Salam.' });
const getRevisions = member => getQueueItems(moderator, 'profiles', member);

function createMember(user) {
  return createWoman(server, { user, profile: { bio: 'Salam' }, photos: [{}, {}] });
}

async function hideProfile(member) {
  const report = await postReport(await createMan(server), member);
  await postDecision(moderator, 'reports', report.data.id, REJECTION);
}

async function createHiddenMember(user) {
  const member = await createMember(user);
  await hideProfile(member);
  return member;
}

async function getRejection(member) {
  const { profile } = await getAccount(member);
  return {
    isHiddenByModerator: profile.isHiddenByModerator,
    reason: profile.rejectReason,
    note: profile.rejectNote,
    rejectedFields: profile.rejectedFields,
  };
}

describe('a hidden profile', () => {
  it('returns its rejection details to its member', async () => {
    const member = await createHiddenMember();

    assert.deepEqual(await getRejection(member), { isHiddenByModerator: true, ...GROUNDS });
  });

  for (const [correction, correctProfile] of [
    ['an edit of another field', editBio],
    ['a new photo', addPhoto],
    ['a removed photo', ({ http, photoIds }) => http.delete(`/me/photos/${photoIds[0]}`)],
  ]) {
    it(`is reviewed with its reason after ${correction}`, async () => {
      const member = await createHiddenMember();

      await correctProfile(member);

      const [{ hiddenProfile }] = await getRevisions(member);
      const { reason, note, rejectedFields } = hiddenProfile;
      assert.deepEqual({ reason, note, rejectedFields }, GROUNDS);
    });
  }

  it('is reviewed with its earlier and new photos, and the verified selfie', async () => {
    const member = await createHiddenMember();
    const selfieId = await insertSelfie(server, member, { status: 'verified' });

    await addPhoto(member);

    const [{ hiddenProfile }] = await getRevisions(member);
    assert.equal(hiddenProfile.verifiedSelfie.id, selfieId);
    assert.deepEqual(
      hiddenProfile.photos.map(photo => photo.isNew),
      [false, false, true],
    );
  });

  it('is reviewed beside the text that was hidden', async () => {
    const member = await createHiddenMember();

    await editBio(member);

    const [{ approved, submitted }] = await getRevisions(member);
    assert.deepEqual([approved.bio, submitted.bio], ['Salam', 'Salam.']);
  });

  it('is not reviewed for an edit that was pending before, and keeps that text', async () => {
    const member = await createMember();
    await editBio(member);

    await hideProfile(member);

    const { bio, moderation, rejectReason } = (await getAccount(member)).profile;
    assert.deepEqual(await getRevisions(member), []);
    assert.deepEqual([bio, moderation, rejectReason], ['Salam.', 'rejected', 'identity_mismatch']);
  });

  it('refuses a decision on photos that changed during the review', async () => {
    const member = await createHiddenMember();
    await editBio(member);
    const [revision] = await getRevisions(member);
    await addPhoto(member);

    assert.equal((await postDecision(moderator, 'profiles', revision.id)).status, 409);
  });

  it('stays hidden, with its photos named again, when the correction is rejected', async () => {
    const member = await createHiddenMember();
    await editBio(member);
    const [revision] = await getRevisions(member);

    await postDecision(moderator, 'profiles', revision.id, REJECTION);

    assert.deepEqual(await getRejection(member), { isHiddenByModerator: true, ...GROUNDS });
  });

  it('is not reviewed again for a photo added after the correction is approved', async () => {
    const member = await createHiddenMember();
    await editBio(member);
    await postDecision(moderator, 'profiles', (await getRevisions(member))[0].id);

    await addPhoto(member);

    assert.deepEqual(await getRevisions(member), []);
  });

  it("is in no male moderator's queue with requiresFemaleModerator", async () => {
    const maleModerator = await createMan(server, { user: { role: 'moderator' } });
    const member = await createHiddenMember({ requiresFemaleModerator: true });

    await editBio(member);

    assert.deepEqual(await getQueueItems(maleModerator, 'profiles', member), []);
    assert.equal((await getRevisions(member)).length, 1);
  });
});
