import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { removePhoto } from '../../src/features/photos/service.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { postDecision } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';
import {
  addPhoto,
  claimMember,
  countEnqueuedJobs,
  createAttempt,
  FRONT_FACE,
  getJobDelays,
  getOutcome,
  rejectFirstPhoto,
  runJob,
} from './support/attempts.js';
import { createFace } from './support/createFace.js';
import { decideSelfie } from './support/decideSelfie.js';

const server = await startTestServer();
after(() => server.close());

/** Creates an attempt that the job has assessed, by default as no_photo_face. */
async function createAssessedAttempt(photoFaces = []) {
  const attempt = await createAttempt(server, { photoFaces });
  await runJob(attempt);
  return attempt;
}

async function getOwnSelfie({ member }) {
  return (await member.http.get('/me')).data.selfie;
}

describe('a selfie whose photos show no face', () => {
  it('asks its member for a photo', async () => {
    const attempt = await createAttempt(server, { photoFaces: [] });
    const change = waitForEvent(await connectSocket(server, attempt.member), 'account:changed');

    await runJob(attempt);

    await change;
    assert.equal((await getOwnSelfie(attempt)).needsFacePhoto, true);
  });

  it('stops asking once a moderator has verified it', async () => {
    const attempt = await createAssessedAttempt();

    await decideSelfie(server, attempt.member, { selfieId: attempt.selfieId, isApproved: true });

    assert.equal((await getOwnSelfie(attempt)).needsFacePhoto, false);
  });
});

describe('a photo added while the selfie is pending', () => {
  for (const [outcome, photoFaces] of [
    ['no_photo_face', []],
    ['a low score', [createFace(0.5)]],
  ]) {
    it(`enqueues the job after ${outcome}`, async () => {
      const attempt = await createAssessedAttempt(photoFaces);

      await addPhoto(attempt);

      assert.equal(await countEnqueuedJobs(attempt), 2);
    });

    it(`verifies the member after ${outcome}`, async () => {
      const attempt = await createAssessedAttempt(photoFaces);
      await addPhoto(attempt);

      await runJob(attempt);

      assert.deepEqual(await getOutcome(attempt), ['verified', 0.9, []]);
    });
  }

  it('enqueues the job after every photo was rejected', async () => {
    const attempt = await createAttempt(server, { photos: [{ moderation: 'pending' }] });
    await rejectFirstPhoto(attempt);
    await runJob(attempt);

    await addPhoto(attempt);

    assert.equal(await countEnqueuedJobs(attempt), 2);
  });

  for (const [check, photoFace] of [
    ['copied_photo', FRONT_FACE],
    ['photo_mismatch', createFace(0.8)],
  ]) {
    it(`does not clear ${check} by replacing the photo that caused it`, async () => {
      const attempt = await createAssessedAttempt([photoFace]);
      await addPhoto(attempt);
      await removePhoto(server.context, attempt.member.userId, attempt.member.photoIds[0]);

      await runJob(attempt);

      assert.deepEqual(await getOutcome(attempt), ['pending', null, [check]]);
    });
  }

  it('enqueues nothing once consent is withdrawn', async () => {
    const attempt = await createAssessedAttempt();
    await attempt.member.http.delete('/me/face-matching-consent');

    await addPhoto(attempt);

    assert.equal(await countEnqueuedJobs(attempt), 1);
  });

  it('is analysed by only one of several jobs', async () => {
    const attempt = await createAssessedAttempt();
    await addPhoto(attempt, []);
    await runJob(attempt);
    attempt.detectFaces.mock.resetCalls();

    await runJob(attempt);

    assert.equal(attempt.detectFaces.mock.callCount(), 0);
  });
});

describe('a later match while a moderator has claimed the member', () => {
  async function createDeferredAttempt() {
    const attempt = await createAssessedAttempt();
    const moderator = await claimMember(attempt);
    await addPhoto(attempt);
    await runJob(attempt);
    return { ...attempt, moderator };
  }

  it('stores its score without verifying', async () => {
    assert.deepEqual(await getOutcome(await createDeferredAttempt()), ['pending', 0.9, []]);
  });

  it('enqueues the job for the end of the lease', async () => {
    assert.deepEqual(await getJobDelays(await createDeferredAttempt()), [0, 0, 5]);
  });

  it('verifies the member once the lease has expired', async () => {
    const attempt = await createDeferredAttempt();
    server.clock.advanceTime({ minutes: 5 });

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['verified', 0.9, []]);
  });

  it("keeps the moderator's rejection", async () => {
    const attempt = await createDeferredAttempt();
    const decision = { decision: 'reject', reason: 'underage' };
    await postDecision(attempt.moderator, 'selfies', attempt.selfieId, decision);
    server.clock.advanceTime({ minutes: 5 });

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['rejected', 0.9, []]);
  });
});
