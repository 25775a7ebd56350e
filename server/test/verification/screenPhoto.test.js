import assert from 'node:assert/strict';
import { after, describe, it, mock } from 'node:test';
import { screenPhoto } from '../../src/features/photos/screenPhoto.js';
import { createPendingSelfie, createUnverifiedMember } from '../support/selfies.js';
import { startTestServer } from '../support/startTestServer.js';
import { createFace } from './support/createFace.js';
import { decideSelfie } from './support/decideSelfie.js';

const server = await startTestServer();
after(() => server.close());

const MEMBER_FACE = createFace(0.4);
const OTHER_PERSON_FACE = createFace(0.8);

/** Creates a member with a verified selfie and one pending photo. */
async function createMember({ allowFaceMatching = true } = {}) {
  const member = await createUnverifiedMember(server, { photos: [{ moderation: 'pending' }] });
  const { selfieId } = await createPendingSelfie(member, { allowFaceMatching });
  await decideSelfie(server, member, { selfieId, isApproved: true });
  return member;
}

function createFakeImageModels(results = {}) {
  const { nudityScore = 0, photoFaces = [MEMBER_FACE], selfieFaces = [createFace(0)] } = results;
  const facesByImage = [photoFaces, selfieFaces];
  return {
    scoreNudity: mock.fn(async () => nudityScore),
    countFaces: async () => photoFaces.length,
    detectFaces: mock.fn(async () => facesByImage.shift()),
  };
}

/** Runs the job on the member's photo and resolves to the photo's row. */
async function runJob({ photoIds: [photoId] }, imageModels) {
  await screenPhoto({ ...server.context, imageModels }, { photoId });
  return server.database.queryRow('SELECT labels, moderation FROM photos WHERE id = $1', [photoId]);
}

const LABEL_CASES = [
  ['a photo of the member', {}, []],
  ['a group photo with the member', { photoFaces: [OTHER_PERSON_FACE, MEMBER_FACE] }, []],
  ['a nudity score of 0.5', { nudityScore: 0.5 }, []],
  ['a nudity score of 0.51', { nudityScore: 0.51 }, ['nudity']],
  ['a photo without a face', { photoFaces: [] }, ['no_face']],
  ['a photo of someone else', { photoFaces: [OTHER_PERSON_FACE] }, ['face_mismatch']],
  ['nudity without a face', { nudityScore: 0.9, photoFaces: [] }, ['nudity', 'no_face']],
  ['a selfie without a detectable face', { photoFaces: [OTHER_PERSON_FACE], selfieFaces: [] }, []],
];

describe('the screen-photo job', () => {
  for (const [subject, modelResults, expectedLabels] of LABEL_CASES) {
    it(`leaves the photo pending with the labels [${expectedLabels}] for ${subject}`, async () => {
      const photo = await runJob(await createMember(), createFakeImageModels(modelResults));

      assert.deepEqual(photo, { labels: expectedLabels, moderation: 'pending' });
    });
  }

  it('computes no descriptor without consent to face matching', async () => {
    const imageModels = createFakeImageModels();

    await runJob(await createMember({ allowFaceMatching: false }), imageModels);

    assert.equal(imageModels.detectFaces.mock.callCount(), 0);
  });

  it('labels no_face without consent to face matching', async () => {
    const member = await createMember({ allowFaceMatching: false });

    const photo = await runJob(member, createFakeImageModels({ photoFaces: [] }));

    assert.deepEqual(photo.labels, ['no_face']);
  });

  it('runs no model for a photo of a deleted account', async () => {
    const member = await createMember();
    const imageModels = createFakeImageModels();
    await member.http.delete('/me');

    await runJob(member, imageModels);

    assert.equal(imageModels.scoreNudity.mock.callCount(), 0);
  });
});

describe('DELETE /me/face-matching-consent', () => {
  it('stops the comparison of later photos', async () => {
    const member = await createMember();

    await member.http.delete('/me/face-matching-consent');

    const photo = await runJob(member, createFakeImageModels({ photoFaces: [OTHER_PERSON_FACE] }));
    assert.deepEqual(photo.labels, []);
  });

  it('keeps the member verified', async () => {
    const member = await createMember();

    const { profile, selfie } = (await member.http.delete('/me/face-matching-consent')).data;

    assert.deepEqual([profile.verification, selfie.allowsFaceMatching], ['verified', false]);
  });
});
