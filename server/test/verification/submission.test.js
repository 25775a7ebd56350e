import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import sharp from 'sharp';
import { readClearImage } from '../../src/images/imageFiles.js';
import { getAccount } from '../support/clients.js';
import { createMan, createWoman, readPhotoFixture, signInMember } from '../support/factories.js';
import { listStoredFiles } from '../support/media.js';
import {
  createPendingSelfie,
  createUnverifiedMember,
  findSelfie,
  requestChallenge,
  uploadSelfie,
} from '../support/selfies.js';
import { startTestServer } from '../support/startTestServer.js';
import { decideSelfie } from './support/decideSelfie.js';

const server = await startTestServer();
after(() => server.close());

function getErrorSummary({ status, data }) {
  return [status, data.error?.code];
}

async function listSelfieFiles(member) {
  return (await listStoredFiles(server, member)).filter(key => key.startsWith('selfies/'));
}

async function createRejectedMember(rejectionCount = 1) {
  const member = await createUnverifiedMember(server);
  for (let index = 0; index < rejectionCount; index += 1) {
    const { selfieId } = await createPendingSelfie(member);
    await decideSelfie(server, member, {
      selfieId,
      isApproved: false,
      reason: 'low_quality',
      note: 'Too dark',
    });
  }
  return member;
}

describe('POST /me/selfie-challenge', () => {
  it('returns a head turn pose that expires in five minutes', async () => {
    const { pose, expiresInSeconds } = await requestChallenge(await createUnverifiedMember(server));

    assert.match(pose, /^turn_(left|right)$/);
    assert.equal(expiresInSeconds, 300);
  });

  it('returns 403 during onboarding', async () => {
    const member = await signInMember(server);

    const response = await member.http.post('/me/selfie-challenge');

    assert.deepEqual(getErrorSummary(response), [403, 'onboarding_required']);
  });

  it('returns 409 for a verified member', async () => {
    const member = await createWoman(server);

    const response = await member.http.post('/me/selfie-challenge');

    assert.deepEqual(getErrorSummary(response), [409, 'already_verified']);
  });

  it('returns 429 after three selfies in 24 hours', async () => {
    const member = await createRejectedMember(3);

    const response = await member.http.post('/me/selfie-challenge');

    assert.deepEqual(getErrorSummary(response), [429, 'selfie_attempts_exceeded']);
  });

  it('allows a fourth selfie 24 hours later', async () => {
    const member = await createRejectedMember(3);
    server.clock.advanceTime({ hours: 24 });

    assert.equal((await member.http.post('/me/selfie-challenge')).status, 201);
  });

  it('does not count unused challenges as attempts', async () => {
    const member = await createUnverifiedMember(server);
    await Promise.all([1, 2, 3].map(() => requestChallenge(member)));

    assert.equal((await member.http.post('/me/selfie-challenge')).status, 201);
  });
});

describe('POST /media with a selfie', () => {
  it('makes the verification pending', async () => {
    const member = await createUnverifiedMember(server);

    const { selfieId } = await createPendingSelfie(member);

    const { profile, selfie } = await getAccount(member);
    assert.deepEqual(
      [profile.verification, selfie.id, selfie.status],
      ['pending', selfieId, 'pending'],
    );
  });

  it('gives the member access to Discover', async () => {
    const member = await createUnverifiedMember(server);

    await createPendingSelfie(member);

    assert.equal((await member.http.get('/discovery')).status, 200);
  });

  it('keeps the member hidden from others', async () => {
    const [member, viewer] = [await createUnverifiedMember(server), await createMan(server)];

    await createPendingSelfie(member);

    assert.equal((await viewer.http.get(`/profiles/${member.userId}`)).status, 404);
  });

  it('does not serve the frames to a member, even their owner', async () => {
    const member = await createUnverifiedMember(server);
    const { selfieId } = await createPendingSelfie(member);
    const urls = [`/photos/${selfieId}`, `/moderation/media/${selfieId}`];

    const responses = await Promise.all(urls.map(url => member.http.get(url)));

    assert.deepEqual(responses.map(getErrorSummary), [
      [404, 'not_found'],
      [403, 'moderator_required'],
    ]);
  });

  it('records no consent when allowFaceMatching is omitted', async () => {
    const member = await createUnverifiedMember(server);

    await uploadSelfie(member, { challengeId: (await requestChallenge(member)).id });

    assert.equal((await getAccount(member)).selfie.allowsFaceMatching, false);
  });

  it('stores a mirrored frame unmirrored', async () => {
    // The fixture is red above blue, so this frame has blue on the left.
    const frontFile = await sharp(await readPhotoFixture('upright.jpg'))
      .rotate(90)
      .toBuffer();
    const member = await createUnverifiedMember(server);

    const { selfieId } = await createPendingSelfie(member, { frontFile, isMirrored: true });

    const { frontStorageKey } = await findSelfie(server, selfieId);
    const storedImage = await readClearImage(server.context.storage, frontStorageKey);
    const [red, , blue] = await sharp(storedImage).raw().toBuffer();
    assert.ok(red > blue, `The top left pixel must be red, received red ${red} and blue ${blue}`);
  });

  it('accepts one of two parallel uploads for a challenge', async () => {
    const member = await createUnverifiedMember(server);
    const { id: challengeId } = await requestChallenge(member);

    const responses = await Promise.all([1, 2].map(() => uploadSelfie(member, { challengeId })));

    assert.deepEqual(responses.map(getErrorSummary).sort(), [
      [201, undefined],
      [409, 'selfie_pending'],
    ]);
  });

  it('returns 400 naming a malformed challengeId', async () => {
    const response = await uploadSelfie(await createUnverifiedMember(server), { challengeId: '1' });

    assert.deepEqual(response.data.error.fields, { challengeId: 'invalid' });
  });

  it('keeps the challenge usable after a corrupt frame', async () => {
    const member = await createUnverifiedMember(server);
    const { id: challengeId } = await requestChallenge(member);
    await uploadSelfie(member, { challengeId, poseFile: await readPhotoFixture('truncated.jpg') });

    assert.equal((await uploadSelfie(member, { challengeId })).status, 201);
  });

  it('stores no file for a refused selfie', async () => {
    const member = await createUnverifiedMember(server);

    await uploadSelfie(member, { challengeId: randomUUID() });

    assert.deepEqual(await listSelfieFiles(member), []);
  });
});

describe('a challenge', () => {
  it('expires after five minutes', async () => {
    const member = await createUnverifiedMember(server);
    const { id: challengeId } = await requestChallenge(member);
    server.clock.advanceTime({ minutes: 5 });

    const response = await uploadSelfie(member, { challengeId });

    assert.deepEqual(getErrorSummary(response), [400, 'challenge_expired']);
  });

  it('cannot be used again after a rejection', async () => {
    const member = await createUnverifiedMember(server);
    const { id: challengeId } = await requestChallenge(member);
    const { id: selfieId } = (await uploadSelfie(member, { challengeId })).data;
    await decideSelfie(server, member, { selfieId, isApproved: false, reason: 'no_face' });

    const response = await uploadSelfie(member, { challengeId });

    assert.deepEqual(getErrorSummary(response), [400, 'challenge_expired']);
  });

  it('cannot be used by another member', async () => {
    const { id: challengeId } = await requestChallenge(await createUnverifiedMember(server));

    const response = await uploadSelfie(await createUnverifiedMember(server), { challengeId });

    assert.deepEqual(getErrorSummary(response), [400, 'challenge_expired']);
  });
});

describe('a rejected selfie', () => {
  it('shows its reason and note in GET /me', async () => {
    const member = await createRejectedMember();

    const { profile, selfie } = await getAccount(member);

    assert.deepEqual(
      [profile.verification, selfie.rejectReason, selfie.rejectNote],
      ['rejected', 'low_quality', 'Too dark'],
    );
  });

  it('has its files deleted by the retake', async () => {
    const member = await createRejectedMember();

    const { selfieId } = await createPendingSelfie(member);

    const storedSelfieIds = (await listSelfieFiles(member)).map(key => key.split('/')[1]);
    assert.deepEqual(new Set(storedSelfieIds), new Set([selfieId]));
  });
});
