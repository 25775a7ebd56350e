import { randomInt, randomUUID } from 'node:crypto';
import { SELFIE_POSES } from '@wiama/common/enums.js';
import { selfieFieldsSchema } from '@wiama/common/schemas/verification.js';
import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { validateInput } from '../../http/validateInput.js';
import { discardFiles, discardFilesOnError } from '../../storage/fileDeletion.js';
import { deleteRejectionNotifications } from '../notifications/queries.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import {
  consumeChallenge,
  countUsedChallenges,
  deleteStaleChallenges,
  insertChallenge,
} from './challengeQueries.js';
import { enqueueDueComparison } from './compareSelfie.js';
import {
  clearFaceMatchingConsent,
  deleteRejectedSelfies,
  findVerificationState,
  insertSelfie,
  updateProfileVerification,
} from './queries.js';
import { getSelfiePrefix, writeSelfieFrames } from './selfieFrames.js';

const CHALLENGE_LIFETIME_SECONDS = 300;
const ATTEMPT_WINDOW_HOURS = 24;
const MAX_ATTEMPT_COUNT = 3;

async function assertSelfieIsNeeded(transaction, userId) {
  const { userStatus, verification, hasComparablePhoto } = await findVerificationState(
    transaction,
    userId,
  );
  if (userStatus !== 'active') {
    throw new ApiError('onboarding_required', `user.status must be active, received ${userStatus}`);
  }
  if (verification === 'verified') {
    throw new ApiError('already_verified', 'profile.verification is already verified');
  }
  if (verification === 'pending') {
    throw new ApiError('selfie_pending', 'profile.verification is already pending');
  }
  if (!hasComparablePhoto) {
    throw new ApiError('photo_required', 'A selfie needs a pending or approved photo to compare');
  }
}

/** Issues a single-use pose challenge, which replaces the member's unused one. */
export function createChallenge({ database, clock }, userId) {
  return runWithUserLocks(database, [userId], async transaction => {
    const now = clock.now();
    await assertSelfieIsNeeded(transaction, userId);
    await deleteStaleChallenges(transaction, {
      userId,
      usedBefore: subHours(now, ATTEMPT_WINDOW_HOURS),
    });
    if ((await countUsedChallenges(transaction, userId)) >= MAX_ATTEMPT_COUNT) {
      throw new ApiError(
        'selfie_attempts_exceeded',
        `The limit is ${MAX_ATTEMPT_COUNT} selfies in ${ATTEMPT_WINDOW_HOURS} hours`,
      );
    }
    const challenge = await insertChallenge(transaction, {
      userId,
      pose: SELFIE_POSES[randomInt(SELFIE_POSES.length)],
      expiresAt: addSeconds(now, CHALLENGE_LIFETIME_SECONDS),
    });
    // A duration, unlike a time, does not depend on the phone's clock being right.
    return { ...challenge, expiresInSeconds: CHALLENGE_LIFETIME_SECONDS };
  });
}

async function removeRejectedSelfies(context, transaction, userId) {
  for (const { id: selfieId } of await deleteRejectedSelfies(transaction, userId)) {
    transaction.runAfterCommit(() => discardFiles(context, getSelfiePrefix(userId, selfieId)));
  }
  await deleteRejectionNotifications(transaction, { userId, type: 'selfie_rejected' });
}

async function recordSelfie(context, transaction, { challengeId, ...selfie }) {
  const { userId } = selfie;
  const now = context.clock.now();
  await assertSelfieIsNeeded(transaction, userId);
  const challenge = await consumeChallenge(transaction, { challengeId, userId, now });
  if (!challenge) {
    throw new ApiError('challenge_expired', `Challenge ${challengeId} is unknown, used or expired`);
  }
  await removeRejectedSelfies(context, transaction, userId);
  await updateProfileVerification(transaction, userId, 'pending');
  const storedSelfie = await insertSelfie(transaction, {
    ...selfie,
    pose: challenge.pose,
    createdAt: now,
  });
  await enqueueDueComparison(context, transaction, userId);
  emitAccountChanged(context, transaction, userId);
  return storedSelfie;
}

/**
 * Stores a pending selfie in place of any rejected one, and resolves to `{id, status}`.
 * `fields` is the raw form body, and `frontFile` and `poseFile` are Buffers.
 */
export function submitSelfie(context, userId, { fields, frontFile, poseFile }) {
  const { challengeId, isMirrored, allowFaceMatching } = validateInput(selfieFieldsSchema, fields);
  const selfie = { id: randomUUID(), userId, challengeId, allowsFaceMatching: allowFaceMatching };
  const prefix = getSelfiePrefix(userId, selfie.id);
  return discardFilesOnError(context, prefix, async () => {
    const frames = { frontFile, poseFile, isMirrored };
    const storageKeys = await writeSelfieFrames(context.storage, prefix, frames);
    return runWithUserLocks(context.database, [userId], transaction =>
      recordSelfie(context, transaction, { ...selfie, ...storageKeys }),
    );
  });
}

/** Stops every later comparison with the member's selfie. The verification status is kept. */
export async function withdrawFaceMatchingConsent(context, userId) {
  await runWithUserLocks(context.database, [userId], async transaction => {
    await clearFaceMatchingConsent(transaction, userId);
    emitAccountChanged(context, transaction, userId);
  });
}
