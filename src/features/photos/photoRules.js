/** Other members see only approved photos, so the main photo is the first approved one. */
export function findMainPhoto(photos) {
  return photos.find(photo => photo.moderation === 'approved');
}

/** Returns 'main', 'approved', 'pending' or 'rejected' for `photo`, one of `photos`. */
export function getPhotoStatus(photo, photos) {
  return photo === findMainPhoto(photos) ? 'main' : photo.moderation;
}

export function areAllPhotosRejected(photos) {
  return photos.every(photo => photo.moderation === 'rejected');
}

export function isOnlyApprovedPhoto(photos, photoId) {
  const approvedPhotos = photos.filter(photo => photo.moderation === 'approved');
  return approvedPhotos.length === 1 && approvedPhotos[0].id === photoId;
}

/** Returns the ids of `photos`, with `photoId` moved to `targetIndex`. */
export function movePhotoId(photos, photoId, targetIndex) {
  const otherIds = photos.map(photo => photo.id).filter(id => id !== photoId);
  return [...otherIds.slice(0, targetIndex), photoId, ...otherIds.slice(targetIndex)];
}
