import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { createMan } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import {
  addPhoto,
  claimMember,
  countEnqueuedJobs,
  createAttempt,
  getOutcome,
  rejectFirstPhoto,
  runJob,
} from './support/attempts.js';
import { createFace } from './support/createFace.js';
import { decideSelfie } from './support/decideSelfie.js';

const server = await startTestServer();
after(() => server.close());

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

describe('the compare-selfie job', () => {
  it('verifies a matching selfie and stores its score', async () => {
    const attempt = await createAttempt(server);

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['verified', 0.9, []]);
  });

  it('makes the verified member visible to others', async () => {
    const [attempt, viewer] = [await createAttempt(server), await createMan(server)];

    await runJob(attempt);

    assert.equal((await viewer.http.get(`/profiles/${attempt.member.userId}`)).status, 200);
  });

  it('notifies the verified member and reloads their account', async () => {
    const attempt = await createAttempt(server);
    const socket = await connectSocket(server, attempt.member);
    const events = ['notification:new', 'account:changed'].map(name => waitForEvent(socket, name));

    await runJob(attempt);

    const [notification] = await Promise.all(events);
    assert.equal(notification.type, 'selfie_verified');
  });

  it('leaves a low score pending for a moderator', async () => {
    const attempt = await createAttempt(server, { photoFaces: [createFace(0.5)] });

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['pending', 0.7, []]);
  });

  it('leaves an impostor pending with the failed check', async () => {
    const attempt = await createAttempt(server, { photoFaces: [createFace(0.8)] });

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['pending', null, ['photo_mismatch']]);
  });

  it('does not compare with a rejected photo', async () => {
    const attempt = await createAttempt(server, { photos: [{ moderation: 'pending' }] });
    await rejectFirstPhoto(attempt);

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['pending', null, ['no_photo_face']]);
  });

  it('is not enqueued without consent to face matching', async () => {
    const attempt = await createAttempt(server, { allowFaceMatching: false });

    assert.equal(await countEnqueuedJobs(attempt), 0);
  });

  it('runs no model once consent is withdrawn', async () => {
    const attempt = await createAttempt(server);
    await attempt.member.http.delete('/me/face-matching-consent');

    await runJob(attempt);

    assert.equal(attempt.detectFaces.mock.callCount(), 0);
  });

  it('leaves the selfie pending with comparison_failed when a model throws', async () => {
    const attempt = await createAttempt(server);

    await failJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['pending', null, ['comparison_failed']]);
  });

  it('clears comparison_failed on a successful retry', async () => {
    const attempt = await createAttempt(server);
    await failJob(attempt);

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['verified', 0.9, []]);
  });

  it('keeps a rejection that a moderator made while it ran', async () => {
    const attempt = await createAttempt(server);
    const decision = { selfieId: attempt.selfieId, isApproved: false, reason: 'underage' };

    await runJobWithConcurrentChange(attempt, () => decideSelfie(server, attempt.member, decision));

    assert.deepEqual(await getOutcome(attempt), ['rejected', null, []]);
  });

  it('does not verify when consent was withdrawn while it ran', async () => {
    const attempt = await createAttempt(server);

    await runJobWithConcurrentChange(attempt, () =>
      attempt.member.http.delete('/me/face-matching-consent'),
    );

    assert.deepEqual(await getOutcome(attempt), ['pending', null, []]);
  });

  it('does not verify when a photo was added while it ran', async () => {
    const attempt = await createAttempt(server);

    await runJobWithConcurrentChange(attempt, () => addPhoto(attempt));

    assert.deepEqual(await getOutcome(attempt), ['pending', null, []]);
  });

  it('enqueues itself again when a moderator rejected a photo while it ran', async () => {
    const attempt = await createAttempt(server, { photos: [{ moderation: 'pending' }] });

    await runJobWithConcurrentChange(attempt, () => rejectFirstPhoto(attempt));

    assert.equal(await countEnqueuedJobs(attempt), 2);
  });

  it('verifies a new selfie although a moderator has claimed the member', async () => {
    const attempt = await createAttempt(server);
    await claimMember(attempt);

    await runJob(attempt);

    assert.deepEqual(await getOutcome(attempt), ['verified', 0.9, []]);
  });
});
