import { mock } from 'node:test';
import { compareSelfie } from '../../../src/features/verification/compareSelfie.js';
import { createModerator, FIXTURE_RENDITIONS } from '../../support/factories.js';
import { uploadPhoto } from '../../support/media.js';
import { claimItems, postDecision } from '../../support/moderation.js';
import { createPendingSelfie, createUnverifiedMember, findSelfie } from '../../support/selfies.js';
import { createFace, createGenuineFrames } from './createFace.js';

export const FRONT_FACE = createFace(0);

/**
 * Creates a pending selfie with two genuine frames. The models find `photoFaces` in each photo, until
 * a test changes the mock `detectFaces`.
 */
export async function createAttempt(server, options = {}) {
  const { photos, photoFaces = [createFace(0.4)], allowFaceMatching = true } = options;
  const member = await createUnverifiedMember(server, { photos });
  const { selfieId, pose } = await createPendingSelfie(member, { allowFaceMatching });
  const facesByFrame = createGenuineFrames(pose, FRONT_FACE);
  return { server, member, selfieId, facesByFrame, detectFaces: mock.fn(async () => photoFaces) };
}

export function runJob({ server, member, facesByFrame, detectFaces }) {
  const imageModels = { detectFaces, detectFacesInCloseUps: async () => facesByFrame };
  return compareSelfie({ ...server.context, imageModels }, { userId: member.userId });
}

/** Uploads a photo, and makes the models find `photoFaces` in each photo. */
export async function addPhoto({ member, detectFaces }, photoFaces = [createFace(0.4)]) {
  await uploadPhoto(member, FIXTURE_RENDITIONS.clear);
  detectFaces.mock.mockImplementation(async () => photoFaces);
}

export async function rejectFirstPhoto({ server, member }) {
  const decision = { decision: 'reject', reason: 'low_quality' };
  await postDecision(await createModerator(server), 'photos', member.photoIds[0], decision);
}

export async function claimMember({ server, member }) {
  const moderator = await createModerator(server);
  await claimItems(moderator, 'selfies', { currentUserId: member.userId });
  return moderator;
}

export async function getOutcome({ server, selfieId }) {
  const { status, faceMatchScore, failedChecks } = await findSelfie(server, selfieId);
  return [status, faceMatchScore, failedChecks];
}

/** Resolves to the delay, in minutes, of each job that was ever enqueued for the member. */
export async function getJobDelays({ server, member }) {
  const jobs = await server.database.queryRows(
    `SELECT round(extract(epoch FROM start_after - created_on) / 60)::integer AS delay_minutes
     FROM pgboss.job
     WHERE name = 'compare-selfie' AND data->>'userId' = $1
     ORDER BY created_on`,
    [member.userId],
  );
  return jobs.map(job => job.delayMinutes);
}

export async function countEnqueuedJobs(attempt) {
  return (await getJobDelays(attempt)).length;
}
