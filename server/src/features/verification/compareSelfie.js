import { isDeepStrictEqual } from 'node:util';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { readClearImage } from '../../images/imageFiles.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { createNotification } from '../notifications/service.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { analyzeFrame } from './analyzeFrame.js';
import { assessSelfie, createFailedAssessment } from './assessSelfie.js';
import { applySelfieDecision } from './decisions.js';
import {
  findComparablePhotoKeys,
  findComparableSelfie,
  updateSelfieAssessment,
} from './queries.js';

export const COMPARE_SELFIE_JOB = 'compare-selfie';

async function assessStoredSelfie({ database, imageModels, storage }, selfie, photoKeys) {
  try {
    const frontImage = await readClearImage(storage, selfie.frontStorageKey);
    const poseImage = await readClearImage(storage, selfie.poseStorageKey);
    const frontFrame = await analyzeFrame(imageModels, frontImage);
    const poseFrame = await analyzeFrame(imageModels, poseImage);
    const facesByPhoto = [];
    for (const photoKey of photoKeys) {
      facesByPhoto.push(await imageModels.detectFaces(await readClearImage(storage, photoKey)));
    }
    return assessSelfie({ pose: selfie.pose, frontFrame, poseFrame, facesByPhoto });
  } catch (error) {
    // Moderators see the failure at once. A successful retry of the job overwrites it.
    const assessment = createFailedAssessment(['comparison_failed']);
    await updateSelfieAssessment(database, selfie.id, assessment);
    throw error;
  }
}

/**
 * Compares the member's pending selfie with their photos, and verifies the member on a match.
 * Otherwise the selfie stays pending, which keeps it in the moderators' queue.
 */
export async function compareSelfie(context, { userId }) {
  const { database, jobQueue } = context;
  const selfie = await findComparableSelfie(database, { userId, status: 'pending' });
  if (!selfie) {
    return;
  }
  const photoKeys = await findComparablePhotoKeys(database, userId);
  const assessment = await assessStoredSelfie(context, selfie, photoKeys);

  // The models ran without the member's lock, so the selfie or the photos may have changed.
  await runWithUserLocks(database, [userId], async transaction => {
    const currentSelfie = await findComparableSelfie(transaction, { userId, status: 'pending' });
    if (currentSelfie?.id !== selfie.id) {
      return;
    }
    if (!isDeepStrictEqual(await findComparablePhotoKeys(transaction, userId), photoKeys)) {
      await jobQueue.enqueueJob(transaction, COMPARE_SELFIE_JOB, { userId });
      return;
    }
    await updateSelfieAssessment(transaction, selfie.id, assessment);
    if (assessment.isVerified) {
      await applySelfieDecision(transaction, { selfieId: selfie.id, isApproved: true });
      await createNotification(context, transaction, userId, { type: 'selfie_verified' });
      await runFeatureHooks(context, transaction, 'onVisibilityChanged', userId);
      emitAccountChanged(context, transaction, userId);
    }
  });
}
