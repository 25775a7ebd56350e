import { ApiError } from '../../http/ApiError.js';
import { readRendition } from '../../images/imageFiles.js';
import { canViewImages, findMediaFile } from './queries.js';

/** `mediaId` is the id of a photo, of a report's copy of one, or of a selfie (its front frame). */
export function formatMedia(mediaId) {
  return { id: mediaId, url: `/moderation/media/${mediaId}`, isClear: true };
}

export function formatPoseFrame(selfieId) {
  return { id: selfieId, url: `/moderation/media/${selfieId}/pose`, isClear: true };
}

export async function readMedia({ database, storage }, mediaRequest) {
  const { moderatorId, mediaId, rendition } = mediaRequest;
  const file = await findMediaFile(database, mediaRequest);
  if (!file || !(await canViewImages(database, { moderatorId, userId: file.userId }))) {
    throw new ApiError('not_found', `Media ${mediaId} is not under review`);
  }
  return readRendition(storage, file.storageKey, rendition);
}
