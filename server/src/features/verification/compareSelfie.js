import { isDeepStrictEqual } from 'node:util';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { readClearImage } from '../../images/imageFiles.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { createNotification } from '../notifications/service.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { assessSelfie, createFailedAssessment } from './assessSelfie.js';
import { applySelfieDecision } from './decisions.js';
import {
  findActiveLease,
  findComparablePhotos,
  findComparableSelfie,
  updateSelfieAssessment,
} from './queries.js';

export const COMPARE_SELFIE_JOB = 'compare-selfie';

// Any other failed check may indicate fraud, so a change of photos must not clear it.
const RECOVERABLE_CHECKS = ['no_photo_face', 'comparison_failed'];

/** Resolves to `{selfie, photos}` if a comparison could verify the member now, or to null. */
async function findDueComparison(client, userId) {
  const selfie = await findComparableSelfie(client, { userId, status: 'pending' });
  if (!selfie || selfie.failedChecks.some(check => !RECOVERABLE_CHECKS.includes(check))) {
    return null;
  }
  const photos = await findComparablePhotos(client, userId);
  const { comparedPhotoIds } = selfie;
  const isDue = !comparedPhotoIds || photos.some(({ id }) => !comparedPhotoIds.includes(id));
  return isDue ? { selfie, photos } : null;
}

async function assessStoredSelfie({ database, imageModels, storage }, { selfie, photos }) {
  try {
    const [frontFaces, poseFaces] = await imageModels.detectFacesInCloseUps([
      await readClearImage(storage, selfie.frontStorageKey),
      await readClearImage(storage, selfie.poseStorageKey),
    ]);
    const facesByPhoto = [];
    for (const { storageKey } of photos) {
      facesByPhoto.push(await imageModels.detectFaces(await readClearImage(storage, storageKey)));
    }
    return assessSelfie({ pose: selfie.pose, frontFaces, poseFaces, facesByPhoto });
  } catch (error) {
    // Moderators see the failure at once. A successful retry of the job overwrites it.
    const assessment = createFailedAssessment(['comparison_failed']);
    await updateSelfieAssessment(database, selfie.id, { ...assessment, comparedPhotoIds: null });
    throw error;
  }
}

/**
 * Resolves to the seconds until a match may verify `selfie`. A moderator who has claimed the member
 * is judging its earlier assessment, and a verification would pre-empt their rejection.
 */
async function getVerificationDelay({ clock }, transaction, selfie) {
  const now = clock.now();
  const wasAssessed = selfie.faceMatchScore !== null || selfie.failedChecks.length > 0;
  const lease = wasAssessed && (await findActiveLease(transaction, { userId: selfie.userId, now }));
  return lease ? differenceInSeconds(lease.expiresAt, now, { roundingMethod: 'ceil' }) : 0;
}

async function applyAssessment(context, transaction, { selfie, photos }, assessment) {
  const { id: selfieId, userId } = selfie;
  const delaySeconds = await getVerificationDelay(context, transaction, selfie);
  const isDeferred = assessment.isVerified && delaySeconds > 0;
  const comparedPhotoIds = isDeferred ? null : photos.map(photo => photo.id);
  await updateSelfieAssessment(transaction, selfieId, { ...assessment, comparedPhotoIds });
  if (isDeferred) {
    await context.jobQueue.enqueueJob(
      transaction,
      COMPARE_SELFIE_JOB,
      { userId },
      { delaySeconds },
    );
  } else if (assessment.isVerified) {
    await applySelfieDecision(transaction, { selfieId, isApproved: true });
    await createNotification(context, transaction, userId, { type: 'selfie_verified' });
    await runFeatureHooks(context, transaction, 'onVisibilityChanged', userId);
  }
  emitAccountChanged(context, transaction, userId);
}

/** Enqueues the job if the member has a selfie, or a new photo, that it could verify them with. */
export async function enqueueDueComparison({ jobQueue }, transaction, userId) {
  if (await findDueComparison(transaction, userId)) {
    await jobQueue.enqueueJob(transaction, COMPARE_SELFIE_JOB, { userId });
  }
}

/**
 * Compares the member's pending selfie with their photos, and verifies the member on a match.
 * Otherwise the selfie stays pending, which keeps it in the moderators' queue.
 */
export async function compareSelfie(context, { userId }) {
  const comparison = await findDueComparison(context.database, userId);
  if (!comparison) {
    return;
  }
  const assessment = await assessStoredSelfie(context, comparison);

  // The models ran without the member's lock, so the selfie, its consent or the photos may have changed.
  await runWithUserLocks(context.database, [userId], async transaction => {
    if (isDeepStrictEqual(await findDueComparison(transaction, userId), comparison)) {
      await applyAssessment(context, transaction, comparison, assessment);
    } else {
      await enqueueDueComparison(context, transaction, userId);
    }
  });
}
