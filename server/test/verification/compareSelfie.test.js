import assert from 'node:assert/strict';
import { after, describe, it, mock } from 'node:test';
import { removePhoto } from '../../src/features/photos/service.js';
import { compareSelfie } from '../../src/features/verification/compareSelfie.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { createMan, createModerator, FIXTURE_RENDITIONS } from '../support/factories.js';
import { uploadPhoto } from '../support/media.js';
import { claimItems, postDecision } from '../support/moderation.js';
import { createPendingSelfie, createUnverifiedMember, findSelfie } from '../support/selfies.js';
import { startTestServer } from '../support/startTestServer.js';
import { createFace, createGenuineFrames } from './support/createFace.js';
import { decideSelfie } from './support/decideSelfie.js';

const server = await startTestServer();
after(() => server.close());

const FRONT_FACE = createFace(0);

/**
 * Creates a pending selfie with two genuine frames. The models find `photoFaces` in each photo, until
 * a test changes the mock `detectFaces`.
 */
async function createAttempt(options = {}) {
  const { photos, photoFaces = [createFace(0.4)], allowFaceMatching = true } = options;
  const member = await createUnverifiedMember(server, { photos });
  const { selfieId, pose } = await createPendingSelfie(member, { allowFaceMatching });
  const facesByFrame = createGenuineFrames(pose, FRONT_FACE);
  return { member, selfieId, facesByFrame, detectFaces: mock.fn(async () => photoFaces) };
}

function runJob({ member, facesByFrame, detectFaces }) {
  const imageModels = { detectFaces, detectFacesInCloseUps: async () => facesByFrame };
  return compareSelfie({ ...server.context, imageModels }, { userId: member.userId });
}

/** Creates an attempt that the job has assessed, by default as no_photo_face. */
async function createAssessedAttempt(photoFaces = []) {
  const attempt = await createAttempt({ photoFaces });
  await runJob(attempt);
  return attempt;
}

/** Uploads a photo, from when the models find `photoFaces` in each photo. */
async function addPhoto({ member, detectFaces }, photoFaces = [createFace(0.4)]) {
  await uploadPhoto(member, FIXTURE_RENDITIONS.clear);
  detectFaces.mock.mockImplementation(async () => photoFaces);
}

async function rejectFirstPhoto({ member }) {
  const decision = { decision: 'reject', reason: 'low_quality' };
  await postDecision(await createModerator(server), 'photos', member.photoIds[0], decision);
}

async function claimMember({ member }) {
  const moderator = await createModerator(server);
  await claimItems(moderator, 'selfies', { currentUserId: member.userId });
  return moderator;
}

/** Runs the job, and `runConcurrentChange` once while the models are working. */
function runJobWithConcurrentChange(attempt, runConcurrentChange) {
  let concurrentChange;
  async function detectFaces() {
    concurrentChange ??= runConcurrentChange();
    await concurrentChange;
    return attempt.detectFaces();
  }
  return runJob({ ...attempt, detectFaces });
}

async function failJob(attempt) {
  const detectFaces = () => Promise.reject(new Error('Out of memory'));
  await assert.rejects(runJob({ ...attempt, detectFaces }), /Out of memory/);
}

async function getOutcome({ selfieId }) {
  const { status, faceMatchScore, failedChecks } = await findSelfie(server, selfieId);
  return [status, faceMatchScore, failedChecks];
}

/** Resolves to the delay, in minutes, of each job that was ever enqueued for the member. */
async function getJobDelays({ member }) {
  const jobs = await server.database.queryRows(
    `SELECT round(extract(epoch FROM start_after - created_on) / 60)::integer AS delay_minutes
     FROM pgboss.job
     WHERE name = 'compare-selfie' AND data->>'userId' = $1
     ORDER BY created_on`,
    [member.userId],
  );
  return jobs.map(job => job.delayMinutes);
}

async function countEnqueuedJobs(attempt) {
  return (await getJobDelays(attempt)).length;
}

async function getOwnSelfie({ member }) {
  return (await member.http.get('/me')).data.selfie;
}

describe('the compare-selfie job', () => {
  it('verifies a matching selfie and stores its score', async () => {
    const attempt = await createAttempt();

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['verified', 0.9, []]);
  });

  it('makes the verified member visible to others', async () => {
    const [attempt, viewer] = [await createAttempt(), await createMan(server)];

    await runJob(attempt);

    assert.equal((await viewer.http.get(`/profiles/${attempt.member.userId}`)).status, 200);
  });

  it('notifies the verified member and reloads their account', async () => {
    const attempt = await createAttempt();
    const socket = await connectSocket(server, attempt.member);
    const events = ['notification:new', 'account:changed'].map(name => waitForEvent(socket, name));

    await runJob(attempt);

    const [notification] = await Promise.all(events);
    assert.equal(notification.type, 'selfie_verified');
  });

  it('leaves a low score pending for a moderator', async () => {
    const attempt = await createAttempt({ photoFaces: [createFace(0.5)] });

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['pending', 0.7, []]);
  });

  it('leaves an impostor pending with the failed check', async () => {
    const attempt = await createAttempt({ photoFaces: [createFace(0.8)] });

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['pending', null, ['photo_mismatch']]);
  });

  it('does not compare with a rejected photo', async () => {
    const attempt = await createAttempt({ photos: [{ moderation: 'pending' }] });
    await rejectFirstPhoto(attempt);

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['pending', null, ['no_photo_face']]);
  });

  it('is not enqueued without consent to face matching', async () => {
    const attempt = await createAttempt({ allowFaceMatching: false });

    assert.equal(await countEnqueuedJobs(attempt), 0);
  });

  it('runs no model once consent is withdrawn', async () => {
    const attempt = await createAttempt();
    await attempt.member.http.delete('/me/face-matching-consent');

    await runJob(attempt);

    assert.equal(attempt.detectFaces.mock.callCount(), 0);
  });

  it('leaves the selfie pending with comparison_failed when a model throws', async () => {
    const attempt = await createAttempt();

    await failJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['pending', null, ['comparison_failed']]);
  });

  it('clears comparison_failed on a successful retry', async () => {
    const attempt = await createAttempt();
    await failJob(attempt);

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['verified', 0.9, []]);
  });

  it('keeps a rejection that a moderator made while it ran', async () => {
    const attempt = await createAttempt();
    const decision = { selfieId: attempt.selfieId, isApproved: false, reason: 'underage' };

    await runJobWithConcurrentChange(attempt, () => decideSelfie(server, attempt.member, decision));

    assert.deepEqual(await getOutcome(attempt), ['rejected', null, []]);
  });

  it('does not verify when consent was withdrawn while it ran', async () => {
    const attempt = await createAttempt();

    await runJobWithConcurrentChange(attempt, () =>
      attempt.member.http.delete('/me/face-matching-consent'),
    );

    assert.deepEqual(await getOutcome(attempt), ['pending', null, []]);
  });

  it('does not verify when a photo was added while it ran', async () => {
    const attempt = await createAttempt();

    await runJobWithConcurrentChange(attempt, () => addPhoto(attempt));

    assert.deepEqual(await getOutcome(attempt), ['pending', null, []]);
  });

  it('enqueues itself again when a moderator rejected a photo while it ran', async () => {
    const attempt = await createAttempt({ photos: [{ moderation: 'pending' }] });

    await runJobWithConcurrentChange(attempt, () => rejectFirstPhoto(attempt));

    assert.equal(await countEnqueuedJobs(attempt), 2);
  });

  it('verifies a new selfie although a moderator has claimed the member', async () => {
    const attempt = await createAttempt();
    await claimMember(attempt);

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['verified', 0.9, []]);
  });
});

describe('a selfie whose photos show no face', () => {
  it('asks its member for a photo', async () => {
    const attempt = await createAttempt({ photoFaces: [] });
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
    const attempt = await createAttempt({ photos: [{ moderation: 'pending' }] });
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
