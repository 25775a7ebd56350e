import assert from 'node:assert/strict';
import { after, describe, it, mock } from 'node:test';
import { compareSelfie } from '../../src/features/verification/compareSelfie.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { createMan, FIXTURE_RENDITIONS } from '../support/factories.js';
import { uploadPhoto } from '../support/media.js';
import { createPendingSelfie, createUnverifiedMember, findSelfie } from '../support/selfies.js';
import { startTestServer } from '../support/startTestServer.js';
import { createFace } from './support/createFace.js';
import { decideSelfie } from './support/decideSelfie.js';

const server = await startTestServer();
after(() => server.close());

/** Creates a pending selfie, and scripts the models to find a genuine attempt in it. */
async function createAttempt({ photos, photoDistances = [0.4], allowFaceMatching = true } = {}) {
  const member = await createUnverifiedMember(server, { photos });
  const { selfieId, pose } = await createPendingSelfie(member, { allowFaceMatching });
  const frontFaces = [createFace(0)];
  const poseFaces = [createFace(-0.3, pose === 'turn_left' ? 0.25 : -0.25)];
  const facesByPhoto = photoDistances.map(distance => [createFace(distance)]);
  // Each frame is followed by its mirror image.
  const facesByImage = [frontFaces, frontFaces, poseFaces, poseFaces, ...facesByPhoto];
  const detectFaces = mock.fn(async () => facesByImage.shift());
  return { member, selfieId, detectFaces };
}

function runJob({ member, detectFaces }) {
  return compareSelfie(
    { ...server.context, imageModels: { detectFaces } },
    { userId: member.userId },
  );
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

async function countEnqueuedJobs({ member }) {
  const { count } = await server.database.queryRow(
    `SELECT count(*) FROM pgboss.job WHERE name = 'compare-selfie' AND data->>'userId' = $1`,
    [member.userId],
  );
  return count;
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
    const attempt = await createAttempt({ photoDistances: [0.5] });

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['pending', 0.7, []]);
  });

  it('leaves an impostor pending with the failed check', async () => {
    const attempt = await createAttempt({ photoDistances: [0.8] });

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['pending', null, ['photo_mismatch']]);
  });

  it('does not compare with a rejected photo', async () => {
    const attempt = await createAttempt({ photos: [{ moderation: 'rejected' }] });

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

  it('enqueues itself again instead of verifying when a photo was added while it ran', async () => {
    const attempt = await createAttempt();

    await runJobWithConcurrentChange(attempt, () =>
      uploadPhoto(attempt.member, FIXTURE_RENDITIONS.clear),
    );

    assert.deepEqual(await getOutcome(attempt), ['pending', null, []]);
    assert.equal(await countEnqueuedJobs(attempt), 2);
  });
});
