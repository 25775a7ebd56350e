import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { readClearImage } from '../../images/imageFiles.js';
import { showsOnlyOtherPeople } from '../verification/faceComparison.js';
import { findComparableSelfie } from '../verification/queries.js';
import { findPhotoToScreen, updatePhotoLabels } from './screeningQueries.js';

export const SCREEN_PHOTO_JOB = 'screen-photo';

const NUDITY_SCORE_THRESHOLD = 0.5;

async function getNudityLabels({ imageModels }, image) {
  return (await imageModels.scoreNudity(image)) > NUDITY_SCORE_THRESHOLD ? ['nudity'] : [];
}

async function getFaceLabels({ database, imageModels, storage }, image, userId) {
  const selfie = await findComparableSelfie(database, { userId, status: 'verified' });
  if (!selfie) {
    // A descriptor is biometric data, so none is computed without the member's consent.
    return (await imageModels.countFaces(image)) === 0 ? ['no_face'] : [];
  }
  const photoFaces = await imageModels.detectFaces(image);
  if (photoFaces.length === 0) {
    return ['no_face'];
  }
  const selfieImage = await readClearImage(storage, selfie.frontStorageKey);
  // A moderator may have verified a selfie in which the detector finds no face, or several.
  const selfieFaces = await imageModels.detectFaces(selfieImage);
  const isMismatch = selfieFaces.length === 1 && showsOnlyOtherPeople(photoFaces, selfieFaces[0]);
  return isMismatch ? ['face_mismatch'] : [];
}

/** Labels a pending photo for the moderators' queue. It never approves or rejects the photo. */
export async function screenPhoto(context, { photoId }) {
  const { database, storage } = context;
  const photo = await findPhotoToScreen(database, photoId);
  if (!photo) {
    return;
  }
  const image = await readClearImage(storage, photo.storageKey);
  const labels = [
    ...(await getNudityLabels(context, image)),
    ...(await getFaceLabels(context, image, photo.userId)),
  ];
  await runWithUserLocks(database, [photo.userId], transaction =>
    updatePhotoLabels(transaction, photoId, labels),
  );
}
