import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_COUNT } from '@wiama/common/limits.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { createRenditions } from '../../images/createRenditions.js';
import { readRendition, writeRenditions } from '../../images/imageFiles.js';
import { runFeatureHooks } from '../../runFeatureHooks.js';
import { discardFiles, discardFilesOnError } from '../../storage/fileDeletion.js';
import { deleteRejectionNotifications } from '../notifications/queries.js';
import { discardUnreferencedPhotos } from '../reports/evidence.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { findUser } from '../users/queries.js';
import { formatPhoto } from './formatPhoto.js';
import {
  deletePhoto,
  findOwnPhotos,
  findPhotoByClientId,
  findPhotoWithAccess,
  insertCancelledUpload,
  insertPhoto,
  isUploadCancelled,
  updatePhotoPositions,
} from './queries.js';
import { readThumbnail } from './readThumbnail.js';
import { SCREEN_PHOTO_JOB } from './screenPhoto.js';

function formatOwnPhoto(photo) {
  return { ...photo, ...formatPhoto(photo) };
}

export async function getOwnPhotos({ database }, userId) {
  return (await findOwnPhotos(database, userId)).map(formatOwnPhoto);
}

function isPhotoVisible({ accessLevel, moderation }) {
  return accessLevel === 'owner' || (accessLevel !== null && moderation === 'approved');
}

/**
 * Reads the rendition that `viewerId` may see, or the blurred one if `forcesBlur`. The `size`
 * 'thumbnail' reduces only a clear photo, since the blurred one is already that small.
 */
export async function readPhoto(context, { photoId, viewerId, forcesBlur, size }) {
  const photo = await findPhotoWithAccess(context.database, { photoId, viewerId });
  if (!photo || !isPhotoVisible(photo)) {
    throw new ApiError('not_found', `Photo ${photoId} does not exist`);
  }
  const { storageKey } = photo;
  const rendition = photo.isClear && !forcesBlur ? 'clear' : 'blurred';
  return rendition === 'clear' && size === 'thumbnail'
    ? readThumbnail(context, { photoId, storageKey })
    : readRendition(context.storage, storageKey, rendition);
}

function appendPhotoRow(context, newPhoto) {
  const { userId, photoId } = newPhoto;
  return runWithUserLocks(context.database, [userId], async transaction => {
    const existingPhoto = await findPhotoByClientId(transaction, newPhoto);
    if (existingPhoto) {
      return existingPhoto;
    }
    if (await isUploadCancelled(transaction, newPhoto)) {
      throw new ApiError('validation_failed', 'The upload with this clientId was cancelled', {
        clientId: 'invalid',
      });
    }
    const photoCount = (await findOwnPhotos(transaction, userId)).length;
    if (photoCount >= MAX_PHOTO_COUNT) {
      throw new ApiError('photo_limit_reached', `A member has at most ${MAX_PHOTO_COUNT} photos`);
    }
    await context.jobQueue.enqueueJob(transaction, SCREEN_PHOTO_JOB, { userId, photoId });
    emitAccountChanged(context, transaction, userId);
    const photo = await insertPhoto(transaction, {
      ...newPhoto,
      position: photoCount,
      now: context.clock.now(),
    });
    await runFeatureHooks(context, transaction, 'onPhotosChanged', userId);
    return photo;
  });
}

/**
 * Adds the `file` buffer as the member's last photo, pending review. A repeated `clientId` resolves
 * to the photo that it added the first time.
 */
export async function addPhoto(context, userId, { file, clientId }) {
  const renditions = await createRenditions(file);
  const photoId = randomUUID();
  const storageKey = `${userId}/photos/${photoId}/`;
  const photo = await discardFilesOnError(context, storageKey, async () => {
    // The files come first, so that no row ever refers to a missing file.
    await writeRenditions(context.storage, storageKey, renditions);
    return appendPhotoRow(context, { photoId, userId, clientId, storageKey });
  });
  if (photo.id !== photoId) {
    await discardFiles(context, storageKey);
  }
  return formatOwnPhoto(photo);
}

export async function reorderPhotos(context, userId, photoIds) {
  await runWithUserLocks(context.database, [userId], async transaction => {
    const photos = await findOwnPhotos(transaction, userId);
    if (photos.length !== photoIds.length || !photos.every(({ id }) => photoIds.includes(id))) {
      throw new ApiError('validation_failed', "photoIds must list each of the member's photos", {
        photoIds: 'invalid',
      });
    }
    await updatePhotoPositions(transaction, photoIds);
    emitAccountChanged(context, transaction, userId);
  });
}

/** Deletes each unseen rejection whose reason applies to none of the member's photos. */
async function deleteOutdatedRejections(transaction, userId) {
  const photos = await findOwnPhotos(transaction, userId);
  const keptReasons = photos.map(photo => photo.rejectReason).filter(Boolean);
  await deleteRejectionNotifications(transaction, { userId, type: 'photo_rejected', keptReasons });
}

/**
 * Deletes a photo, and its files unless an open report shows them. After onboarding, a member keeps
 * at least one photo.
 */
async function deleteOwnPhoto(context, transaction, userId, photoId) {
  const photoIds = (await findOwnPhotos(transaction, userId)).map(photo => photo.id);
  if (!photoIds.includes(photoId)) {
    throw new ApiError('not_found', `Photo ${photoId} does not exist`);
  }
  const remainingPhotoIds = photoIds.filter(id => id !== photoId);
  const user = await findUser(transaction, userId);
  if (remainingPhotoIds.length === 0 && user.status !== 'onboarding') {
    throw new ApiError('last_photo_required', `Photo ${photoId} is the member's only photo`);
  }
  const deletedPhoto = await deletePhoto(transaction, photoId);
  await updatePhotoPositions(transaction, remainingPhotoIds);
  await deleteOutdatedRejections(transaction, userId);
  await runFeatureHooks(context, transaction, 'onPhotosChanged', userId);
  emitAccountChanged(context, transaction, userId);
  await discardUnreferencedPhotos(context, transaction, userId, [deletedPhoto]);
}

export async function removePhoto(context, userId, photoId) {
  await runWithUserLocks(context.database, [userId], transaction =>
    deleteOwnPhoto(context, transaction, userId, photoId),
  );
}

/** Undoes the upload of `clientId`: deletes its photo, or refuses it if it arrives later. */
export async function cancelUpload(context, userId, clientId) {
  await runWithUserLocks(context.database, [userId], async transaction => {
    await insertCancelledUpload(transaction, { userId, clientId, now: context.clock.now() });
    const photo = await findPhotoByClientId(transaction, { userId, clientId });
    if (photo) {
      await deleteOwnPhoto(context, transaction, userId, photo.id);
    }
  });
}
