import { ApiError } from '../../http/ApiError.js';
import { readRendition } from '../../images/imageFiles.js';
import { formatPhoto } from './formatPhoto.js';
import { findOwnPhotos, findPhotoWithAccessLevel } from './queries.js';

export async function getOwnPhotos({ database }, userId) {
  const photos = await findOwnPhotos(database, userId);
  return photos.map(photo => ({ ...photo, ...formatPhoto(photo.id, { isClear: true }) }));
}

function isPhotoVisible({ accessLevel, moderation }) {
  return accessLevel === 'owner' || (accessLevel !== null && moderation === 'approved');
}

/** Reads the best rendition that the viewer may see, or the blurred one if `forcesBlur`. */
export async function readPhoto({ database, storage }, { photoId, viewerId, forcesBlur }) {
  const photo = await findPhotoWithAccessLevel(database, { photoId, viewerId });
  if (!photo || !isPhotoVisible(photo)) {
    throw new ApiError('not_found', `Photo ${photoId} does not exist`);
  }
  const isBlurred = forcesBlur || photo.accessLevel === 'listed';
  return readRendition(storage, photo.storageKey, isBlurred ? 'blurred' : 'clear');
}
