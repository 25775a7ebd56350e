import { useMutation, useQueryClient } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { postMedia } from '../../services/http/postMedia.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { updateCachedAccount, useAccountMutation } from '../account/api.js';

function addPhotoIfMissing(account, photo) {
  const isMissing = account.photos.every(({ id }) => id !== photo.id);
  return isMissing ? { ...account, photos: [...account.photos, photo] } : account;
}

/**
 * The mutation of POST /media for an upload, `{clientId, file, abortController}`. Uploads run one
 * at a time, so photos keep the order in which they were picked.
 */
export function useUploadPhoto({ onProgress, onSuccess, onError }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn(upload) {
      const fields = {
        mediaType: 'photo',
        clientId: upload.clientId,
        file: upload.file.uploadPart,
      };
      return postMedia(httpClient, fields, {
        signal: upload.abortController.signal,
        onProgress: progress => onProgress(upload, progress),
      });
    },
    scope: { id: 'photo-upload' },
    onSuccess(photo, upload) {
      updateCachedAccount(queryClient, account => addPhotoIfMissing(account, photo));
      onSuccess(upload);
    },
    onError: (error, upload) => onError(upload, error),
  });
}

function listPhotoIds({ photos }) {
  return photos.map(photo => photo.id);
}

export function useReorderPhotos() {
  return useAccountMutation(
    (httpClient, photoIds) => httpClient.put('/me/photos/order', { photoIds }),
    { isStored: (account, photoIds) => isEqual(listPhotoIds(account), photoIds) },
  );
}

export function useRemovePhoto() {
  return useAccountMutation((httpClient, photoId) => httpClient.delete(`/me/photos/${photoId}`), {
    isStored: (account, photoId) => !listPhotoIds(account).includes(photoId),
  });
}
